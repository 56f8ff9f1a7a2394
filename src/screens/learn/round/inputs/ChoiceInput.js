import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Column, Row } from '../../../../components/ui/Stack';
import { getOptionState, toggleValue } from '../../../../lib/learning/progress/revealAnswer';
import { WRAPPING } from '../../common/Tile';
import { OptionTile } from './OptionTile';

const MAX_GRID_LABEL_LENGTH = 14;

function OptionGrid({ options, getOptionProps, ...rowProps }) {
  const isGrid = options.every(({ label }) => label.length <= MAX_GRID_LABEL_LENGTH);
  return (
    <Row gap="sm" align="stretch" style={WRAPPING} {...rowProps}>
      {options.map(({ id, label }) => (
        <OptionTile
          key={id}
          testID="option"
          label={label}
          isLarge={isGrid}
          style={isGrid ? styles.half : styles.full}
          {...getOptionProps(id)}
        />
      ))}
    </Row>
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

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  full: { width: '100%' },
});
