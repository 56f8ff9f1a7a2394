import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ProgressRing } from '../../../components/ui/ProgressRing';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatNumber } from '../../../lib/format';
import { formatCompletion, formatScore } from '../../../lib/teaching/results';

const RING_THICKNESS = 3;
const LOW_SCORE_LIMIT = 80;

export const FIGURE_COLUMN_WIDTH = 46;

export function CompletionRing({ ratio }) {
  return (
    <ProgressRing
      ratio={ratio ?? 0}
      diameter={FIGURE_COLUMN_WIDTH}
      thickness={RING_THICKNESS}
      color={ratio === 1 ? 'success' : 'accent'}
    >
      <AppText variant="micro" allowFontScaling={false}>
        {formatCompletion(ratio)}
      </AppText>
    </ProgressRing>
  );
}

function getScoreColor(score) {
  if (score === null) return 'textSecondary';
  return score < LOW_SCORE_LIMIT ? 'warning' : 'text';
}

export function ScoreText({ score }) {
  return (
    <AppText
      variant="bodyStrong"
      color={getScoreColor(score)}
      align="center"
      maxFontSizeMultiplier={1.2}
      style={styles.score}
    >
      {formatScore(score)}
    </AppText>
  );
}

function Statistic({ label, value, color }) {
  return (
    <Column accessible role="group" aria-label={`${label} ${value}`} align="center" isFlexible>
      <AppText variant="title" color={color} maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText
        variant="overline"
        color="textSecondary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    </Column>
  );
}

/** The three totals of `results` (summarizeResults). */
export function ResultStatistics({ results: { completionRatio, averageScore, overdueCount } }) {
  const { colors } = useAppearance();
  const separator = (
    <View style={[styles.separator, { backgroundColor: colors.featuredOutline }]} />
  );
  return (
    <Row align="stretch">
      <Statistic label="Completed" value={formatCompletion(completionRatio)} />
      {separator}
      <Statistic label="Avg score" value={formatScore(averageScore)} />
      {separator}
      <Statistic
        label="Overdue"
        value={formatNumber(overdueCount)}
        color={overdueCount > 0 ? 'error' : 'text'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  score: { minWidth: FIGURE_COLUMN_WIDTH },
  label: { letterSpacing: 0.6 },
  separator: { width: sizes.outline },
});
