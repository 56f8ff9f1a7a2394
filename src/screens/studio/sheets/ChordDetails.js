import { useEffect, useRef, useState } from 'react';
import { FingeringDiagram } from '../../../components/music/FingeringDiagram';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column, Row } from '../../../components/ui/Stack';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useSetting } from '../../../hooks/useSetting';
import { useStyles } from '../../../hooks/useStyles';
import { getChordTones } from '../../../lib/music/chordTones';
import { getFingeringNotes } from '../../../lib/music/fingeringMetrics';
import { describeFingering, getChartFingerings } from '../../../lib/music/fingerings';
import { formatAccidentals } from '../../../lib/music/notes';

const DIAGRAM_WIDTH = 112;
const STRUM_INTERVAL_MS = 35;
const ARPEGGIO_INTERVAL_MS = 320;
const DEGREE_LABELS = { 1: 'Root', bass: 'Bass' };

// Returns `playNotes(midiNotes, intervalMs)`. A new chord, or unmounting, stops the previous one.
function useChordPlayer() {
  const { synthesizer } = useServices();
  const stopRef = useRef(null);
  useEffect(() => () => stopRef.current?.(), []);
  return (midiNotes, intervalMs) => {
    stopRef.current?.();
    stopRef.current = synthesizer.playNotes(midiNotes, { intervalMs });
  };
}

function ChordTones({ symbol }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="sm" style={styles.grid}>
      {getChordTones(symbol).map(({ note, degree }) => (
        <Column key={degree} testID="chord-tone" accessible align="center" style={styles.tone}>
          <AppText variant="heading" color="accentSecondaryText">
            {formatAccidentals(note)}
          </AppText>
          <AppText variant="micro" color="textSecondary">
            {DEGREE_LABELS[degree] ?? degree.replaceAll('b', '♭').replaceAll('#', '♯')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** The notes and fingerings of the shape `symbol`. It is heard with a capo on fret `capo`. */
export function ChordDetails({ chart, symbol, capo }) {
  const styles = useStyles(createStyles);
  const [isLeftHanded] = useSetting('isLeftHanded');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const playNotes = useChordPlayer();
  const fingerings = getChartFingerings(chart, symbol);
  const playFingering = (index, intervalMs) =>
    playNotes(getFingeringNotes(fingerings[index], capo), intervalMs);

  function handleSelect(index) {
    setSelectedIndex(index);
    playFingering(index, STRUM_INTERVAL_MS);
  }

  return (
    <>
      <SectionLabel label={capo > 0 ? 'Notes of the shape' : 'Notes'} />
      <ChordTones symbol={symbol} />
      <SectionLabel
        label="Fingerings"
        value={capo > 0 ? 'Frets from the capo' : undefined}
        valueColor="textSecondary"
      />
      {fingerings.length === 0 ? (
        <Notice message="No fingering reaches all of these notes. Add your own with a {define} line in the song’s text." />
      ) : (
        <>
          <Row role="radiogroup" gap="sm" justify="center" style={styles.grid}>
            {fingerings.map((fingering, index) => (
              <Card
                key={index}
                role="radio"
                aria-checked={index === selectedIndex}
                accessibilityLabel={describeFingering(fingering)}
                isSelected={index === selectedIndex}
                onPress={() => handleSelect(index)}
                style={styles.fingering}
              >
                <FingeringDiagram
                  fingering={fingering}
                  width={DIAGRAM_WIDTH}
                  isHighlighted={index === selectedIndex}
                  isMirrored={isLeftHanded}
                />
              </Card>
            ))}
          </Row>
          <Row gap="sm" align="stretch">
            <Button
              label="Note by note"
              variant="raised"
              style={styles.button}
              onPress={() => playFingering(selectedIndex, ARPEGGIO_INTERVAL_MS)}
            />
            <Button
              label="Strum"
              icon="volume-high"
              style={styles.button}
              onPress={() => playFingering(selectedIndex, STRUM_INTERVAL_MS)}
            />
          </Row>
        </>
      )}
    </>
  );
}

const createStyles = ({ colors, isTablet }) => ({
  grid: { flexWrap: 'wrap' },
  tone: {
    minWidth: sizes.button,
    padding: spacingScale.sm,
    borderRadius: radii.field,
    backgroundColor: colors.accentSecondaryText + alphaSuffixes.tint,
  },
  fingering: {
    flexGrow: 1,
    flexBasis: isTablet ? '22%' : '45%',
    maxWidth: '50%',
    alignItems: 'center',
    padding: isTablet ? spacingScale.xs : spacingScale.md,
  },
  button: { flex: 1 },
});
