import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Fretboard } from '../../../../components/music/fretboard/Fretboard';
import { Button } from '../../../../components/ui/Button';
import { IconButton } from '../../../../components/ui/IconButton';
import { Column, FLEXIBLE, Row } from '../../../../components/ui/Stack';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { TextField } from '../../../../components/ui/TextField';
import { getMidiNote, getPositionName } from '../../../../lib/learning/fretboard';
import { isSamePosition, listFrets, createBoardMarkers } from '../../figures/figureMarkers';
import { useLessonAudio } from '../../hooks/useLessonAudio';
import { FieldFrame } from './FieldFrame';

const MAX_LABEL_LENGTH = 3;

function MarkerEditor({ marker, onChange, onRemove }) {
  return (
    <Row gap="sm" align="flex-end">
      <TextField
        label="Label"
        value={marker.label}
        maxLength={MAX_LABEL_LENGTH}
        autoCorrect={false}
        onChangeText={(label) => onChange({ ...marker, label })}
        style={FLEXIBLE}
      />
      <Button
        label="Root"
        role="checkbox"
        aria-checked={Boolean(marker.isRoot)}
        icon={marker.isRoot ? 'checkmark-circle' : 'ellipse-outline'}
        variant={marker.isRoot ? 'active' : 'raised'}
        isCompact
        onPress={() => onChange({ ...marker, isRoot: !marker.isRoot })}
      />
      <IconButton
        icon="close"
        variant="destructive"
        accessibilityLabel="Remove this note"
        onPress={onRemove}
      />
    </Row>
  );
}

/** Edits the fretboard figure at the form field `name`, which is null for a page without one. */
export function DiagramField({ name }) {
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const { value: figure, onChange } = field;
  const player = useLessonAudio();
  const [position, setPosition] = useState(null);
  // Switching the diagram off and on again restores its notes.
  const [hiddenMarkers, setHiddenMarkers] = useState([]);
  const markers = figure?.markers ?? [];
  const [initialFrets] = useState(listFrets(markers));
  const selectedMarker = position && markers.find((marker) => isSamePosition(marker, position));
  const otherMarkers = markers.filter((marker) => marker !== selectedMarker);
  const setMarkers = (nextMarkers) => onChange({ kind: 'fretboard', markers: nextMarkers });

  function toggleDiagram(isOn) {
    setHiddenMarkers(markers);
    if (isOn) setMarkers(hiddenMarkers);
    else onChange(null);
  }

  function selectPosition(nextPosition) {
    player.playNotes([getMidiNote(nextPosition)]);
    setPosition(nextPosition);
    if (markers.some((marker) => isSamePosition(marker, nextPosition))) return;
    // Of the two names of an accidental, only one fits a label.
    const [label] = getPositionName(nextPosition).split(' / ');
    setMarkers([...markers, { ...nextPosition, label }]);
  }

  return (
    <Column gap="sm">
      <SwitchRow title="Fretboard diagram" isOn={Boolean(figure)} onChange={toggleDiagram} />
      {figure && (
        <FieldFrame
          label="Tap to add a note, or tap one to change it"
          errorMessage={error?.message ?? error?.markers?.message}
        >
          <Fretboard
            markers={[
              ...createBoardMarkers(otherMarkers),
              ...(selectedMarker ? [{ ...selectedMarker, tone: 'selected' }] : []),
            ]}
            focusedFrets={initialFrets}
            onPressPosition={selectPosition}
          />
        </FieldFrame>
      )}
      {selectedMarker && (
        <MarkerEditor
          marker={selectedMarker}
          onChange={(marker) => setMarkers([...otherMarkers, marker])}
          onRemove={() => setMarkers(otherMarkers)}
        />
      )}
    </Column>
  );
}
