import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FingeringDiagram } from '../../../components/music/FingeringDiagram';
import { Fretboard } from '../../../components/music/fretboard/Fretboard';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useSetting } from '../../../hooks/useSetting';
import { getMidiNote } from '../../../lib/learning/fretboard';
import { getFingeringNotes } from '../../../lib/music/fingeringMetrics';
import { describeFingering, getFingerings } from '../../../lib/music/fingerings';
import { EmphasizedText } from '../common/RichText';
import { Tile } from '../common/Tile';
import { createBoardMarkers } from '../figures/figureMarkers';
import { useLessonAudio } from '../hooks/useLessonAudio';

const DIAGRAM_WIDTH = 92;
const STRUM_INTERVAL_MS = 30;
const LABEL_FIELDS = [
  { value: 'label', label: 'Note names' },
  { value: 'degree', label: 'Degrees' },
];

function ChordShapes({ fingerings, player }) {
  const [isLeftHanded] = useSetting('isLeftHanded');
  return (
    <Column gap="sm">
      <SectionLabel label="Shapes" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.shapes}
      >
        {fingerings.map((fingering, index) => (
          <Tile
            key={index}
            accessibilityLabel={`Shape ${index + 1}. ${describeFingering(fingering)}`}
            onPress={() => player.playNotes(getFingeringNotes(fingering), STRUM_INTERVAL_MS)}
          >
            <FingeringDiagram
              fingering={fingering}
              width={DIAGRAM_WIDTH}
              isMirrored={isLeftHanded}
            />
          </Tile>
        ))}
      </ScrollView>
    </Column>
  );
}

export function ReferenceDetails({
  reference: { title, description, symbol, notes, markers, audio },
}) {
  const player = useLessonAudio();
  const [labelField, setLabelField] = useState(LABEL_FIELDS[0].value);
  const isPlaying = player.playingKey === title;
  const fingerings = symbol ? getFingerings(symbol) : [];
  return (
    <Column gap="md">
      <Row gap="md">
        <Column isFlexible>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          <EmphasizedText text={description} variant="caption" emphasisVariant="captionStrong" />
        </Column>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          variant="filled"
          diameter={sizes.button}
          accessibilityLabel={isPlaying ? 'Stop' : `Hear ${title}`}
          onPress={() => player.toggleAudio(audio, title)}
        />
      </Row>
      <Row gap="xs">
        {notes.map(({ name, degree }, index) => (
          <Tile
            key={degree}
            testID="reference-note"
            tint={index === 0 && 'accentSecondaryText'}
            style={styles.note}
          >
            <AppText variant="button" maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
            <AppText variant="micro" color="textSecondary">
              {degree}
            </AppText>
          </Tile>
        ))}
      </Row>
      <Fretboard
        markers={createBoardMarkers(markers).map((marker) => ({
          ...marker,
          label: marker[labelField],
        }))}
        onPressPosition={(position) => player.playNotes([getMidiNote(position)])}
      />
      <SegmentedControl
        accessibilityLabel="Label notes with"
        options={LABEL_FIELDS}
        value={labelField}
        onChange={setLabelField}
      />
      {fingerings.length > 0 && <ChordShapes fingerings={fingerings} player={player} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, minWidth: 0, paddingHorizontal: 0, paddingVertical: spacingScale.xs },
  shapes: { gap: spacingScale.sm },
});
