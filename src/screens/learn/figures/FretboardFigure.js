import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Fretboard } from '../../../components/music/fretboard/Fretboard';
import { NoteMarker } from '../../../components/music/fretboard/NoteMarker';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Column, FLEXIBLE } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import {
  describePosition,
  getMidiNote,
  getPositionName,
  MAX_FRET,
} from '../../../lib/learning/fretboard';
import { capitalizeText } from '../../../lib/learning/text';
import { isSamePosition, listFrets, createBoardMarkers } from './figureMarkers';

const SHORT_NECK_LAST_FRET = 5;
const NOTE_LABEL_PATTERN = /^[A-G][♭♯]*$/;

/** A fretboard on which every position sounds. Outside a question it also names the tapped note. */
export function FretboardFigure({ figure, player, isInQuestion }) {
  const [position, setPosition] = useState(null);
  const markers = createBoardMarkers(figure.markers);
  // A page offers the whole neck to explore, unless it is only about open strings.
  const maxMarkedFret = isInQuestion ? SHORT_NECK_LAST_FRET : 0;
  const fitsShortNeck = markers.every(({ fret }) => fret <= maxMarkedFret);
  const markerLabel = position && markers.find((marker) => isSamePosition(marker, position))?.label;
  // A marker's own spelling is preferred, because it follows the key of the figure.
  const noteName =
    position && (NOTE_LABEL_PATTERN.test(markerLabel) ? markerLabel : getPositionName(position));

  function playPosition(nextPosition) {
    player.playNotes([getMidiNote(nextPosition)]);
    if (!isInQuestion) setPosition(nextPosition);
  }

  return (
    <Column gap="md">
      <Fretboard
        lastFret={fitsShortNeck ? SHORT_NECK_LAST_FRET : MAX_FRET}
        markers={
          position
            ? [...markers, { ...position, label: markerLabel || noteName, tone: 'selected' }]
            : markers
        }
        focusedFrets={listFrets(markers)}
        hidesStringNames={figure.hidesStringNames}
        onPressPosition={playPosition}
      />
      {!isInQuestion && (
        <Card style={styles.readout}>
          {position ? (
            <>
              <NoteMarker label={noteName} tone="selected" />
              <AppText aria-live="polite" variant="bodyStrong" style={FLEXIBLE}>
                {capitalizeText(describePosition(position))}
              </AppText>
              <IconButton
                icon="volume-high"
                variant="raised"
                accessibilityLabel={`Hear ${noteName} again`}
                onPress={() => playPosition(position)}
              />
            </>
          ) : (
            <>
              <IconCircle name="hand-left-outline" color="accentSecondaryText" />
              <AppText color="textSecondary" style={FLEXIBLE}>
                Tap any note to hear it.
              </AppText>
            </>
          )}
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row + spacingScale.sm,
    paddingVertical: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
  },
});
