import { AppText } from '../../../../components/ui/AppText';
import { Column } from '../../../../components/ui/Stack';
import { getOptionState, toggleValue } from '../../../../lib/learning/progress/revealAnswer';
import { getMaxColumnCount, TileGrid } from '../../common/TileGrid';
import { OptionTile } from './OptionTile';

const COLUMN_COUNTS = [4, 3, 2];

// Prefers two or more full rows. An odd number of long labels becomes a list.
function getColumnCount(optionCount, fittingCount) {
  const evenCount = COLUMN_COUNTS.find(
    (count) => count <= fittingCount && optionCount % count === 0 && optionCount > count,
  );
  return evenCount ?? (fittingCount > 2 || optionCount === 2 ? fittingCount : 1);
}

function OptionGrid({ options, getOptionProps }) {
  const fittingCount = getMaxColumnCount(options.map(({ label }) => label));
  return (
    <TileGrid maxColumnCount={getColumnCount(options.length, fittingCount)}>
      {options.map(({ id, label }) => (
        <OptionTile
          key={id}
          testID="option"
          label={label}
          isLarge={fittingCount > 2}
          {...getOptionProps(id)}
        />
      ))}
    </TileGrid>
  );
}

export function ChoiceInput({ question: { input }, outcome, onAnswer }) {
  const getOptionProps = (optionId) =>
    outcome
      ? { state: getOptionState(optionId, [outcome.answer.optionId], [input.correctId]) }
      : { onPress: () => onAnswer({ optionId }) };
  return <OptionGrid options={input.options} getOptionProps={getOptionProps} />;
}

export function MultiSelectInput({
  question: { input },
  outcome,
  selectedIds,
  onChangeSelectedIds,
}) {
  function getOptionProps(optionId) {
    if (outcome) return { state: getOptionState(optionId, selectedIds, input.correctIds) };
    const isSelected = selectedIds.includes(optionId);
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      state: isSelected ? 'selected' : 'idle',
      onPress: () => onChangeSelectedIds(toggleValue(selectedIds, optionId)),
    };
  }
  return (
    <Column gap="sm">
      <AppText variant="overline" color="textMuted">
        Choose all that belong
      </AppText>
      <OptionGrid options={input.options} getOptionProps={getOptionProps} />
    </Column>
  );
}
