import { memo } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { fontFamilies, sizes, spacingScale, textStyles } from '../../../constants/tokens';
import { Icon } from '../../ui/Icon';
import { ChartCell } from './ChartCell';
import { getCellStyle, getRowStyle } from './rowStyles';

const BAR_LINE_HEIGHT_EM = 0.8;
const BAR_LINE_INSET_EM = { besideChord: 0.28, betweenWords: 0.15 };

function describeCell(cell, line) {
  const labels = cell.chunks.map(({ label }) => label).filter(Boolean);
  const text = cell.chunks
    .map((chunk) => chunk.text)
    .join('')
    .trim();
  return [`Bar ${line.firstBarIndex + cell.cellIndex + 1}`, ...labels, text]
    .filter(Boolean)
    .join(', ');
}

function LabelLine({ block, palette, labelStyle, onPressSection }) {
  return (
    <View style={[styles.label, { top: block.top, height: block.height }]}>
      <Text
        role="heading"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.labelText, { color: palette.label }, labelStyle]}
      >
        {block.line.text}
      </Text>
      {onPressSection && (
        <Pressable
          role="button"
          aria-label={`Repeat ${block.line.text}`}
          onPress={() => onPressSection(block.line.sectionIndex)}
          style={({ pressed }) => [styles.repeatButton, pressed && styles.pressed]}
        >
          <Icon name="repeat" color="textMuted" />
        </Pressable>
      )}
      <View style={[styles.rule, { backgroundColor: palette.rule }]} />
    </View>
  );
}

function TabBlock({ block, palette, marginWidth }) {
  const { top, height, fontSize, lineHeight, tabTexts } = block;
  if (tabTexts.length === 0) return null;
  return (
    <ScrollView horizontal style={[styles.tab, { top, height, left: marginWidth }]}>
      <Text
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight,
          fontFamily: fontFamilies.mono,
          fontVariant: textStyles.mono.fontVariant,
          color: palette.comment,
        }}
      >
        {tabTexts.join('\n')}
      </Text>
    </ScrollView>
  );
}

function TextRow({ row, block, palette, marginWidth, isBold, showsBarNumbers, onPressCell }) {
  const { line, lineIndex, fontSize, lineHeight } = block;
  const firstBar = row.cells.find((cell) => cell.isBarStart);
  const barLineColor = line.text ? palette.barLineInLyrics : palette.barLine;
  const contentTop = (row.height - lineHeight * (row.hasLabels && row.hasText ? 2 : 1)) / 2;

  function renderCell(cell, index) {
    const content = (
      <ChartCell cell={cell} row={row} block={block} colors={palette} isBold={isBold} />
    );
    const barLine = barLineColor && cell.isBarStart && (row.hasLabels || cell.isWordStart) && (
      <View
        testID="bar-line"
        style={[
          styles.barLine,
          {
            left:
              -fontSize *
              (row.hasLabels ? BAR_LINE_INSET_EM.besideChord : BAR_LINE_INSET_EM.betweenWords),
            top: contentTop + (lineHeight - fontSize * BAR_LINE_HEIGHT_EM) / 2,
            height: fontSize * BAR_LINE_HEIGHT_EM,
            backgroundColor: barLineColor,
          },
        ]}
      />
    );
    const cellStyle = getCellStyle(cell, fontSize);
    if (!onPressCell || cell.cellIndex === null) {
      return (
        <View key={index} style={cellStyle}>
          {barLine}
          {content}
        </View>
      );
    }
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={describeCell(cell, line)}
        onPress={() => onPressCell(lineIndex, cell.cellIndex)}
        style={cellStyle}
      >
        {barLine}
        {content}
      </Pressable>
    );
  }

  return (
    <View testID="chart-row" style={getRowStyle(row, marginWidth)}>
      {firstBar && showsBarNumbers && (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[
            styles.barNumber,
            {
              left: -marginWidth,
              width: marginWidth - spacingScale.md,
              bottom: contentTop,
              lineHeight,
              color: palette.barNumber,
            },
          ]}
        >
          {line.firstBarIndex + firstBar.cellIndex + 1}
        </Text>
      )}
      {row.cells.map(renderCell)}
    </View>
  );
}

/** One line of a chart, positioned absolutely. It does not depend on the playback position. */
export const ChartLine = memo(function ChartLine(props) {
  const { line, rows } = props.block;
  if (line.type === 'label') return <LabelLine {...props} />;
  if (line.type === 'tab') return <TabBlock {...props} />;
  return rows.map((row) => <TextRow key={row.top} row={row} {...props} />);
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: spacingScale.lg,
    right: spacingScale.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  labelText: { ...textStyles.overline, flexShrink: 1 },
  repeatButton: {
    width: sizes.touchTarget,
    marginHorizontal: -spacingScale.md,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  rule: { flex: 1, height: sizes.outline },
  tab: { position: 'absolute', right: 0 },
  barLine: { position: 'absolute', width: sizes.outline, opacity: 0.55 },
  barNumber: {
    ...textStyles.micro,
    position: 'absolute',
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
  },
});
