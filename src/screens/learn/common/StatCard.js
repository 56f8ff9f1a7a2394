import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** A row of `stats`, each `{ label, value, color }`. Falsy entries are skipped. */
export function StatCard({ stats }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {stats.filter(Boolean).map(({ label, value, color }, index) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          isFlexible
          style={index > 0 && styles.divided}
        >
          <AppText variant="title" color={color} align="center" isTabular>
            {value}
          </AppText>
          <AppText variant="overline" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacingScale.md },
  divided: { borderLeftWidth: sizes.outline, borderColor: colors.outline },
});
