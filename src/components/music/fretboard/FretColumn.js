import { StyleSheet, View } from 'react-native';
import { maxFontScales, spacingScale } from '../../../constants/tokens';
import { getPositionName, STRING_NUMBERS } from '../../../lib/learning/fretboard';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { STRING_SPACING } from './fretboardLayout';
import { NoteMarker } from './NoteMarker';

const SPOKEN_TONES = { root: 'root', correct: 'right answer', wrong: 'wrong answer' };

// The note's name is left out unless a marker displays it, because it may be a question's answer.
function getCellLabel({ string, fret }, marker) {
  const parts = [`String ${string}`, fret === 0 ? 'open' : `fret ${fret}`];
  if (marker) parts.push(marker.label || 'marked', SPOKEN_TONES[marker.tone]);
  return parts.filter(Boolean).join(', ');
}

/** The six touch targets of one `fret` above its number. Fret 0 displays the string names. */
export function FretColumn({
  fret,
  width,
  markers,
  highlightedString,
  hidesStringNames,
  onPressPosition,
}) {
  function renderCell(string) {
    const position = { string, fret };
    const marker = markers.findLast((item) => item.string === string && item.fret === fret);
    return (
      <Touchable
        key={string}
        accessibilityLabel={getCellLabel(position, marker)}
        onPress={() => onPressPosition(position)}
        style={styles.cell}
      >
        {marker && <NoteMarker label={marker.label} tone={marker.tone} />}
        {!marker && fret === 0 && (
          <AppText
            variant="bodyStrong"
            color={string === highlightedString ? 'accentText' : 'textMuted'}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {hidesStringNames ? '○' : getPositionName(position)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={{ width }}>
      {STRING_NUMBERS.map(renderCell)}
      <AppText
        aria-hidden
        variant="micro"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.number}
      >
        {fret === 0 ? 'OPEN' : fret}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: STRING_SPACING, alignItems: 'center', justifyContent: 'center' },
  number: { paddingTop: spacingScale.sm },
});
