import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CardRow } from '../../components/ui/CardRow';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Stepper } from '../../components/ui/Stepper';
import { MAX_BARS_PER_LINE } from '../../constants/limits';
import { alphaSuffixes, radii, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { getLineBarSymbols } from '../../lib/chart/barChords';
import { formatAccidentals } from '../../lib/music/notes';
import { getLineTitle } from '../../lib/timing/timedSections';

const MIN_BAR_WIDTH = 32;

/** One line with a tile for each of its bars. Consecutive rows join into one card. */
export function LineTimingRow({ line, isFirst, isLast, onChange }) {
  const styles = useStyles(createStyles);
  const title = getLineTitle(line);
  const isEstimated = line.timingSource === 'estimated';
  return (
    <CardRow gap="sm" isFirst={isFirst} isLast={isLast}>
      <Column isFlexible gap="xs">
        <AppText variant="captionStrong" numberOfLines={1}>
          {title}
        </AppText>
        <Row gap="xs" style={styles.bars}>
          {line.barCount === 0 && (
            <AppText variant="micro" color="textSecondary">
              Takes no time
            </AppText>
          )}
          {getLineBarSymbols(line).map((symbols, index) => (
            <View key={index} style={styles.bar}>
              <AppText variant="micro" color="accentText" align="center">
                {symbols.map(formatAccidentals).join(' ') || '·'}
              </AppText>
            </View>
          ))}
          {isEstimated && <Icon name="help-circle-outline" size="sm" color="warning" />}
        </Row>
      </Column>
      <Stepper
        label={`bars of ${title}`}
        value={line.barCount}
        minimum={0}
        maximum={MAX_BARS_PER_LINE}
        onChange={onChange}
        style={styles.stepper}
      >
        <AppText
          testID="line-bar-count"
          variant="heading"
          color={isEstimated ? 'warning' : 'text'}
          align="center"
          isTabular
          aria-live="polite"
          style={styles.count}
        >
          {line.barCount}
        </AppText>
      </Stepper>
    </CardRow>
  );
}

const createStyles = ({ colors }) => ({
  bars: { flexWrap: 'wrap' },
  bar: {
    minWidth: MIN_BAR_WIDTH,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.xs,
    paddingVertical: 2,
    borderRadius: radii.badge / 2,
    backgroundColor: colors.accent + alphaSuffixes.tint,
  },
  stepper: { gap: spacingScale.xs },
  count: { minWidth: spacingScale.xl },
});
