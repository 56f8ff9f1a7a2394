import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { chartFontSizes, maxFontScales, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { createChartLayout } from '../../../lib/chart/layout/createChartLayout';
import { createRange } from '../../../lib/numbers';
import { FLEXIBLE } from '../../ui/Stack';
import { ChartLine } from './ChartLine';
import { createChartPalette } from './chartPalette';
import { ChartViewport } from './ChartViewport';
import { CurrentBar } from './CurrentBar';
import { LoopHighlight } from './LoopHighlight';
import { useChartWindow } from './useChartWindow';

// System text scaling stops at the largest step, above which one word outgrows a phone's line.
const MAX_FONT_SIZE = chartFontSizes.at(-1);
const BAR_NUMBER_DIGIT_WIDTH = 7;
const MIN_BAR_NUMBER_DIGIT_COUNT = 2;

const keepSymbol = (symbol) => symbol;

function getMarginWidth(chart, showsBarNumbers) {
  if (!showsBarNumbers) return spacingScale.lg;
  const digitCount = Math.max(String(chart.bars.length).length, MIN_BAR_NUMBER_DIGIT_COUNT);
  return spacingScale.xl + digitCount * BAR_NUMBER_DIGIT_WIDTH;
}

/**
 * Shows a chart, rendering only the lines near the viewport. With a `player` (createPlayer) it
 * highlights the current bar and holds it at 30% of the screen height. `formatChord`,
 * `onPressCell(lineIndex, cellIndex)` and `onPressSection(sectionIndex)` must keep their identity
 * between renders.
 */
export function ChartView(props) {
  return (
    <ChartViewport
      renderContent={(viewport) =>
        props.chart.lines.length > 0 && <ChartContent {...props} {...viewport} />
      }
    />
  );
}

function ChartContent({
  chart,
  player,
  loop,
  fontSize,
  showsBarNumbers = true,
  formatChord = keepSymbol,
  onPressCell,
  onPressSection,
  size,
  anchorY,
}) {
  const appearance = useAppearance();
  const palette = useMemo(() => createChartPalette(appearance), [appearance]);
  const { fontScale } = useWindowDimensions();
  const scaledFontSize = Math.min(
    Math.round(fontSize * Math.min(fontScale, maxFontScales.body)),
    MAX_FONT_SIZE,
  );
  const marginWidth = getMarginWidth(chart, showsBarNumbers);
  const width = size.width - marginWidth - spacingScale.sm;
  const layout = useMemo(
    () => createChartLayout(chart, { width, fontSize: scaledFontSize, formatChord }),
    [chart, width, scaledFontSize, formatChord],
  );

  const isFollowing = Boolean(player) && chart.bars.length > 0;
  const topInset = isFollowing ? Math.max(anchorY - layout.getBarRows(chart.bars[0])[0].top, 0) : 0;
  const { range, scrollRef, handleScroll } = useChartWindow({
    chart,
    layout,
    player,
    viewportHeight: size.height,
    anchorY,
    topInset,
  });

  // After the chart shrinks, `range` is stale for one render.
  const lastIndex = chart.lines.length - 1;
  const blocks = range
    ? createRange(Math.min(range.first, lastIndex), Math.min(range.last, lastIndex)).map(
        layout.getBlock,
      )
    : [];
  const height = layout.estimateHeight() + (isFollowing ? size.height - anchorY : spacingScale.lg);
  const sharedProps = { palette, marginWidth };
  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
    >
      <View style={{ marginTop: topInset, height }}>
        {loop && <LoopHighlight chart={chart} layout={layout} loop={loop} palette={palette} />}
        <View testID="chart-lines" style={FLEXIBLE}>
          {blocks.map((block) => (
            <ChartLine
              key={block.lineIndex}
              block={block}
              showsBarNumbers={showsBarNumbers}
              onPressCell={onPressCell}
              onPressSection={onPressSection}
              {...sharedProps}
            />
          ))}
        </View>
        {isFollowing && (
          <CurrentBar player={player} chart={chart} layout={layout} {...sharedProps} />
        )}
      </View>
    </Animated.ScrollView>
  );
}
