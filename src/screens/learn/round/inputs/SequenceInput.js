import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Column } from '../../../../components/ui/Stack';
import { toggleValue } from '../../../../lib/learning/progress/revealAnswer';
import { Tile } from '../../common/Tile';
import { getMaxColumnCount, TileGrid } from '../../common/TileGrid';
import { OptionTile } from './OptionTile';
import { useOptionHeight } from './useOptionHeight';

function TileGroup({ label, maxColumnCount, children }) {
  return (
    <Column gap="sm">
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <TileGrid maxColumnCount={maxColumnCount}>{children}</TileGrid>
    </Column>
  );
}

/** A tap appends an option to the answer, and a tap on it in the answer takes it out again. */
export function SequenceInput({ question: { input }, outcome, selectedIds, onChangeSelectedIds }) {
  const { options, correctIds } = input;
  const maxColumnCount = getMaxColumnCount(options.map(({ label }) => label));
  const isLarge = maxColumnCount > 3;
  const minHeight = useOptionHeight(isLarge);
  const getLabel = (optionId) => options.find(({ id }) => id === optionId).label;
  const toggleOption = (optionId) => onChangeSelectedIds(toggleValue(selectedIds, optionId));

  function renderSlot(correctId, index) {
    const optionId = selectedIds[index];
    if (optionId === undefined) {
      return (
        <Tile
          key={index}
          accessibilityLabel={`Position ${index + 1}, empty`}
          style={[styles.emptySlot, { minHeight }]}
        >
          <AppText variant="caption" color="textMuted">
            {index + 1}
          </AppText>
        </Tile>
      );
    }
    const label = getLabel(optionId);
    const gradedState = label === getLabel(correctId) ? 'correct' : 'wrong';
    const stateProps = outcome
      ? { state: gradedState }
      : {
          state: 'selected',
          accessibilityLabel: `Remove ${label}`,
          onPress: () => toggleOption(optionId),
        };
    return <OptionTile isLarge={isLarge} key={index} label={label} {...stateProps} />;
  }

  return (
    <Column gap="xl">
      <TileGroup maxColumnCount={maxColumnCount} label="Your answer">
        {correctIds.map(renderSlot)}
      </TileGroup>
      {!outcome && (
        <TileGroup maxColumnCount={maxColumnCount} label="Tap in order">
          {options.map(({ id, label }) => (
            <OptionTile
              isLarge={isLarge}
              key={id}
              testID="option"
              label={label}
              isDisabled={selectedIds.includes(id) || selectedIds.length === correctIds.length}
              onPress={() => toggleOption(id)}
            />
          ))}
        </TileGroup>
      )}
      {outcome && !outcome.isCorrect && (
        <TileGroup maxColumnCount={maxColumnCount} label="Right order">
          {correctIds.map((id) => (
            <OptionTile isLarge={isLarge} key={id} label={getLabel(id)} />
          ))}
        </TileGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptySlot: { flexGrow: 1, borderStyle: 'dashed' },
});
