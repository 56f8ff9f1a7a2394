import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Column, FLEXIBLE } from '../../components/ui/Stack';
import { maxFontScales } from '../../constants/tokens';

/** A large figure over its label. Several share a Row. */
export function Statistic({ value, label }) {
  return (
    <Card accessible style={FLEXIBLE}>
      <Column align="center">
        <AppText
          variant="display"
          color="accentText"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}
