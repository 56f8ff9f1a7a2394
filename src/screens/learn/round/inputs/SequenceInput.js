import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Column, Row } from '../../../../components/ui/Stack';
import { sizes } from '../../../../constants/tokens';
import { toggleValue } from '../../../../lib/learning/progress/revealAnswer';
import { Tile, WRAPPING } from '../../common/Tile';
import { OptionTile } from './OptionTile';

function TileGroup({ label, children }) {
  return (
    <Column gap="sm">
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <Row gap="sm" align="stretch" style={WRAPPING}>
        {children}
      </Row>
    </Column>
  );
}

/** A tap appends an option to the answer, and a tap on it in the answer takes it out again. */
export function SequenceInput({ question: { input }, outcome, selectedIds, onChangeSelectedIds }) {
  const { options, correctIds } = input;
  const getLabel = (optionId) => options.find(({ id }) => id === optionId).label;
  const toggleOption = (optionId) => onChangeSelectedIds(toggleValue(selectedIds, optionId));

  function renderSlot(correctId, index) {
    const optionId = selectedIds[index];
    if (optionId === undefined) {
      return (
        <Tile
          key={index}
          accessibilityLabel={`Position ${index + 1}, empty`}
          style={styles.emptySlot}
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
    return <OptionTile key={index} label={label} {...stateProps} />;
  }

  return (
    <Column gap="xl">
      <TileGroup label="Your answer">{correctIds.map(renderSlot)}</TileGroup>
      {!outcome && (
        <TileGroup label="Tap in order">
          {options.map(({ id, label }) => (
            <OptionTile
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
        <TileGroup label="Right order">
          {correctIds.map((id) => (
            <OptionTile key={id} label={getLabel(id)} />
          ))}
        </TileGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptySlot: { minWidth: sizes.row, minHeight: sizes.row, borderStyle: 'dashed' },
});
