import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies } from '../../../constants/tokens';
import { CHART_METRICS } from '../../../lib/chart/layout/buildRow';
import { renderAccidentals } from '../../ui/AppText';

const NO_BREAK_SPACE = '\u00a0';

/** The chunks of one bar within a row. Each label is in the same column view as its syllable. */
export function ChartCell({ cell, row, block, colors, isBold }) {
  const { fontSize, lineHeight, line } = block;
  const lyricStyle = {
    fontSize,
    lineHeight,
    fontFamily: isBold ? fontFamilies.bold : fontFamilies.medium,
    color: line.type === 'comment' ? colors.comment : colors.lyric,
  };
  const getLabelStyle = ({ isChord, label }) => ({
    fontSize: fontSize * (isChord ? 1 : CHART_METRICS.annotationScale),
    lineHeight,
    height: lineHeight,
    fontFamily: fontFamilies.extraBold,
    color: isChord ? colors.chord : colors.annotation,
    paddingRight: label ? fontSize * CHART_METRICS.labelGap : 0,
  });

  return cell.chunks.map((chunk, index) => (
    <View
      key={index}
      style={[
        styles.chunk,
        !chunk.label && !chunk.text.trim() && { minWidth: fontSize * CHART_METRICS.emptyBarWidth },
      ]}
    >
      {row.hasLabels && (
        <Text
          testID={chunk.isChord ? 'chord' : undefined}
          allowFontScaling={false}
          numberOfLines={1}
          style={getLabelStyle(chunk)}
        >
          {renderAccidentals(chunk.label)}
        </Text>
      )}
      {row.hasText && (
        // Platforms differ in whether a trailing space is measured; a no-break space always is.
        <Text
          testID="lyric"
          allowFontScaling={false}
          numberOfLines={1}
          style={[lyricStyle, { height: lineHeight }]}
        >
          {chunk.text.replaceAll(' ', NO_BREAK_SPACE)}
          {chunk.hasHyphen && '-'}
        </Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({ chunk: { alignItems: 'flex-start' } });
