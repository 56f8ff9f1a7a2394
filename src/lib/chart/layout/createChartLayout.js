import { findFloorIndex } from '../../numbers';
import { wrapLine } from './wrapLine';

const LINE_HEIGHT_EM = 1.3;
const ROW_PADDING_EM = 0.2;
const LINE_GAP_EM = 0.25;
const PARAGRAPH_GAP_EM = 0.8;
const COMMENT_SCALE = 0.8;
const TAB_SCALE = 0.72;
const LABEL_HEIGHT = 36;
const MIN_BAR_HEIGHT = 44;
// Leaves room for differences between platforms in rounding and font fallback.
const USABLE_WIDTH_RATIO = 0.98;

// A label cannot wrap, so a line whose label is wider than the chart takes a smaller font.
function wrapToFit(line, options) {
  const usableWidth = options.width * USABLE_WIDTH_RATIO;
  const fontSize = options.fontSize * (line.type === 'comment' ? COMMENT_SCALE : 1);
  const rows = wrapLine(line, usableWidth / fontSize, options);
  const widestRowEm = rows.reduce((widest, row) => Math.max(widest, row.width), 0);
  if (widestRowEm <= usableWidth / fontSize) return { fontSize, rows };
  const fittedSize = Math.floor(usableWidth / widestRowEm);
  return { fontSize: fittedSize, rows: wrapLine(line, usableWidth / fittedSize, options) };
}

function layOutTextLine(line, top, options) {
  const { fontSize, rows: wrappedRows } = wrapToFit(line, options);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  let bottom = top;
  const rows = wrappedRows.map((row) => {
    const contentHeight = lineHeight * (row.hasLabels && row.hasText ? 2 : 1);
    const paddedHeight = contentHeight + 2 * Math.round(fontSize * ROW_PADDING_EM);
    const height = line.barCount > 0 ? Math.max(paddedHeight, MIN_BAR_HEIGHT) : paddedHeight;
    bottom += height;
    return { ...row, top: bottom - height, height };
  });
  return { fontSize, lineHeight, rows, height: bottom - top };
}

// Consecutive tablature lines are one block that scrolls sideways, held by the first of them.
function layOutTabLine(lines, lineIndex, options) {
  if (lines[lineIndex - 1]?.type === 'tab') return { rows: [], height: 0, tabTexts: [] };
  const tabTexts = [];
  for (let index = lineIndex; lines[index]?.type === 'tab'; index += 1)
    tabTexts.push(lines[index].text);
  const fontSize = Math.round(options.fontSize * TAB_SCALE);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  return { fontSize, lineHeight, rows: [], tabTexts, height: lineHeight * (tabTexts.length + 1) };
}

function layOutLine(lines, lineIndex, previousBottom, options) {
  const line = lines[lineIndex];
  const previous = lines[lineIndex - 1];
  const startsParagraph =
    previous && previous.sectionIndex !== line.sectionIndex && line.type !== 'label';
  const gapEm = startsParagraph ? PARAGRAPH_GAP_EM : LINE_GAP_EM;
  const top =
    previousBottom + (previous?.type === 'tab' ? 0 : Math.round(options.fontSize * gapEm));
  if (line.type === 'label') return { line, lineIndex, top, rows: [], height: LABEL_HEIGHT };
  const body =
    line.type === 'tab'
      ? layOutTabLine(lines, lineIndex, options)
      : layOutTextLine(line, top, options);
  return { line, lineIndex, top, ...body };
}

/**
 * Positions the lines of `chart` from font metrics, so nothing is measured on screen. Lines are
 * laid out on demand, in order. `options` is `{ width, fontSize, isBold, formatChord }`.
 */
export function createChartLayout(chart, options) {
  const { lines } = chart;
  const blocks = [];
  let bottom = 0;

  function getBlock(lineIndex) {
    while (blocks.length <= lineIndex) {
      const block = layOutLine(lines, blocks.length, bottom, options);
      blocks.push(block);
      bottom = block.top + block.height;
    }
    return blocks[lineIndex];
  }

  return {
    /** Returns `{ line, lineIndex, top, height, rows }`; `top` is relative to the chart. */
    getBlock,

    /** Returns the index of the line at the vertical offset `y`. */
    findLineIndex(y) {
      while (bottom <= y && blocks.length < lines.length) getBlock(blocks.length);
      return findFloorIndex(blocks, y, (block) => block.top);
    },

    /** Returns the rows that show `bar`; there are several if the bar wraps. */
    getBarRows(bar) {
      return getBlock(bar.lineIndex).rows.filter(({ cells }) =>
        cells.some(({ cellIndex }) => cellIndex === bar.cellIndex),
      );
    },

    /** Returns the chart's height, extrapolated from the lines that are laid out so far. */
    estimateHeight() {
      return blocks.length === 0 ? 0 : Math.round((bottom / blocks.length) * lines.length);
    },
  };
}
