import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale, textStyles } from '../../../constants/tokens';

const NO_BREAK_SPACE = '\u00a0';
const { lineHeight: LINE_HEIGHT } = textStyles.body;

// Text drops a trailing space and the height of an empty line, and both keep a chord over its syllable.
const keepSpaces = (text) => text.replace(/\s+/g, NO_BREAK_SPACE) || NO_BREAK_SPACE;

function Chord({ symbol, style }) {
  return (
    <AppText variant="bodyStrong" color="accentText" allowFontScaling={false} style={style}>
      {keepSpaces(symbol)}
    </AppText>
  );
}

/**
 * One line of a chart (summarizeArrangement). It is decoration of a fixed height, so the segments that
 * do not fit wrap out of sight.
 */
export function ChartExcerpt({ segments }) {
  if (!segments.some(({ text }) => text.trim())) {
    return (
      <Column aria-hidden>
        <Row style={[styles.line, styles.chordLine]}>
          {segments.map(({ symbol }, index) => (
            <Chord key={index} symbol={symbol} />
          ))}
        </Row>
        <AppText color="textSecondary" allowFontScaling={false}>
          Chords only
        </AppText>
      </Column>
    );
  }
  return (
    <Row aria-hidden style={[styles.line, styles.lyricLine]}>
      {segments.map(({ symbol, text }, index) => (
        <Column key={index} style={styles.segment}>
          <Chord symbol={symbol} style={styles.chord} />
          <AppText numberOfLines={1} allowFontScaling={false}>
            {keepSpaces(text)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', overflow: 'hidden' },
  chordLine: { height: LINE_HEIGHT, columnGap: spacingScale.xl },
  lyricLine: { height: 2 * LINE_HEIGHT },
  segment: { maxWidth: '100%' },
  chord: { paddingRight: spacingScale.xs },
});
