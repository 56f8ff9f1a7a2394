import { StyleSheet } from 'react-native';
import { Note } from 'tonal';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Column, Row } from '../../components/ui/Stack';
import { spacingScale } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails } from '../../lib/format';
import { describeOffset, formatNoteLetter, getAdvice } from '../../lib/tuner/readings';
import { TunerGauge } from './TunerGauge';

const ADVICE_STYLES = {
  play: { icon: 'musical-note', color: 'textSecondary' },
  up: { icon: 'arrow-up', color: 'warning' },
  down: { icon: 'arrow-down', color: 'warning' },
  inTune: { icon: 'checkmark', color: 'success' },
};
const TONE_ADVICE = {
  icon: 'volume-high',
  color: 'accentSecondaryText',
  label: 'Listen, then play it',
};
// The note sits inside the arc by this fraction of the gauge's width.
const NOTE_OVERLAP_RATIO = 0.14;

function getCaption({ status, reading, tunedIndexes, isToneSounding }, notes) {
  if (reading)
    return joinDetails(`${reading.frequencyHz.toFixed(1)} Hz`, describeOffset(reading.cents));
  if (isToneSounding) return 'Reference tone';
  if (status !== 'listening') return 'Starting the microphone…';
  return tunedIndexes.length === notes.length
    ? 'All six strings are in tune'
    : 'One string at a time, and let it ring';
}

/** The gauge, the note heard and what to do about it. */
export function TunerReadout({ tuner, notes, width }) {
  const { reading, chosenIndex, isToneSounding } = tuner;
  const { kind, label } = getAdvice(reading, notes, chosenIndex);
  const advice = isToneSounding ? TONE_ADVICE : { ...ADVICE_STYLES[kind], label };
  useAnnouncement(advice.label);
  const note = reading?.note ?? notes[chosenIndex];
  const heardColor = reading?.isInTune ? 'success' : 'text';
  return (
    <Column align="center" gap="sm">
      <TunerGauge width={width} cents={reading?.cents} color={advice.color} />
      <Row
        testID="tuner-note"
        accessible
        align="baseline"
        style={{ marginTop: -width * NOTE_OVERLAP_RATIO - spacingScale.sm }}
      >
        <AppText
          variant="giant"
          color={reading ? heardColor : 'textMuted'}
          allowFontScaling={false}
        >
          {note ? formatNoteLetter(note) : '–'}
        </AppText>
        {note && (
          <AppText variant="largeTitle" color="textSecondary" allowFontScaling={false}>
            {Note.octave(note)}
          </AppText>
        )}
      </Row>
      <AppText color="textSecondary" align="center" isTabular>
        {getCaption(tuner, notes)}
      </AppText>
      <Column aria-live="polite">
        <Badge {...advice} style={styles.advice} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ advice: { paddingHorizontal: spacingScale.md } });
