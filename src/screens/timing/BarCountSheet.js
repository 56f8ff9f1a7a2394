import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ChoiceGrid } from '../../components/ui/ChoiceGrid';
import { formatCount } from '../../lib/format';
import { findCommonBarCount } from '../../lib/timing/timedSections';

const OPTIONS = [1, 2, 3, 4, 5, 6, 8, 16].map((barCount) => ({
  value: barCount,
  label: String(barCount),
  accessibilityLabel: formatCount(barCount, 'bar'),
}));

/** Gives every line of `scope`, which is `{ name, lineIndexes }`, the same number of bars. */
export function BarCountSheet({
  chart,
  scope: { name, lineIndexes },
  onChoose,
  onReset,
  ...sheetProps
}) {
  const hasSavedTiming = lineIndexes.some(
    (lineIndex) => chart.lines[lineIndex].timingSource === 'saved',
  );
  return (
    <BottomSheet title={name} subtitle="How many bars does each line last?" {...sheetProps}>
      <ChoiceGrid
        accessibilityLabel="Bars per line"
        options={OPTIONS}
        columnCount={4}
        value={findCommonBarCount(chart, lineIndexes)}
        onChange={onChoose}
      />
      {hasSavedTiming && (
        <Button label="Clear my timing" icon="refresh" variant="raised" onPress={onReset} />
      )}
    </BottomSheet>
  );
}
