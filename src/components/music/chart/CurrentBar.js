import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChartCell } from './ChartCell';
import { getCellStyle, getRowStyle } from './rowStyles';

const CORNER_RADIUS_EM = 0.42;
const MAX_SCRIM_HEIGHT = 1400;
// How far the highlight extends to the left of its text: most of a space, or almost nothing.
const INSET_EM = { atWordStart: 0.32, insideWord: 0.06 };

/**
 * Draws the current bar and dims the played lines, above the chart, so that no line renders when
 * the bar changes. Invisible copies of the preceding cells give the highlight its exact position.
 */
export const CurrentBar = memo(function CurrentBar({
  player,
  chart,
  layout,
  palette,
  marginWidth,
  isBold,
}) {
  const bar = chart.bars[useStore(player, (state) => state.barIndex)];
  if (!bar) return null;
  const block = layout.getBlock(bar.lineIndex);
  const { fontSize } = block;
  const textColor = palette.currentBarText;
  const colors = { lyric: textColor, chord: textColor, annotation: textColor };

  function renderRow(row) {
    const currentIndex = row.cells.findIndex((cell) => cell.cellIndex === bar.cellIndex);
    const inset =
      fontSize * INSET_EM[row.cells[currentIndex].isWordStart ? 'atWordStart' : 'insideWord'];
    const endsRow = currentIndex === row.cells.length - 1;
    const fillStyle = {
      left: -inset,
      right: -fontSize * (endsRow ? INSET_EM.atWordStart : INSET_EM.insideWord),
      borderRadius: fontSize * CORNER_RADIUS_EM,
      backgroundColor: palette.currentBar,
    };
    return (
      <View key={row.top} style={getRowStyle(row, marginWidth)}>
        {row.cells.slice(0, currentIndex + 1).map((cell, index) => (
          <View
            key={index}
            testID={index === currentIndex ? 'current-bar' : undefined}
            style={[getCellStyle(cell, fontSize), index < currentIndex && styles.hidden]}
          >
            {index === currentIndex && <View style={[styles.fill, fillStyle]} />}
            <ChartCell cell={cell} row={row} block={block} colors={colors} isBold={isBold} />
          </View>
        ))}
      </View>
    );
  }

  // The scrim covers only the lines that can be on screen, since a very tall view is expensive.
  const scrimTop = Math.max(block.top - MAX_SCRIM_HEIGHT, 0);
  const scrimStyle = {
    top: scrimTop,
    height: block.top - scrimTop,
    backgroundColor: palette.background,
    opacity: palette.pastScrimOpacity,
  };
  return (
    <View aria-hidden style={styles.overlay}>
      {bar.startMs > 0 && <View style={[styles.scrim, scrimStyle]} />}
      {layout.getBarRows(bar).map(renderRow)}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  scrim: { position: 'absolute', left: 0, right: 0 },
  fill: { position: 'absolute', top: 0, bottom: 0 },
  hidden: { opacity: 0 },
});
