import { getBarSymbols } from '../chart/barChords';
import { splitBars } from '../chart/layout/splitBars';
import { parseChord } from '../music/chordSymbols';
import { getFingeringNotes, OPEN_STRING_NOTES } from '../music/fingeringMetrics';
import { getChartFingerings } from '../music/fingerings';
import { getPitchClass, wrapSemitones } from '../music/notes';

const TRIAD_INTERVALS = {
  major: [0, 7, 12, 16],
  minor: [0, 7, 12, 15],
  diminished: [0, 6, 12, 15],
  suspended: [0, 7, 12, 19],
};
const LIGHT_STRUM_STRING_COUNT = 4;
const FULL_STRUM_GAIN = 0.9;
const LIGHT_STRUM_GAIN = 0.5;

function getShapeNotes(chart, symbol) {
  const [fingering] = getChartFingerings(chart, symbol);
  if (fingering) return getFingeringNotes(fingering);
  const { root, quality } = parseChord(symbol);
  const [lowestNote] = OPEN_STRING_NOTES;
  const rootNote = lowestNote + wrapSemitones(getPitchClass(root) - lowestNote);
  return TRIAD_INTERVALS[quality].map((interval) => rootNote + interval);
}

function isTacetBar(chart, { lineIndex, cellIndex }) {
  const cell = splitBars(chart.lines[lineIndex]).find((item) => item.cellIndex === cellIndex);
  const kinds = cell.marks.map(({ token }) => token.kind);
  return kinds.includes('noChord') && !kinds.includes('chord');
}

// Many charts write the chords over the first verse only.
function getPlayedSymbols(chart, barIndex) {
  const bar = chart.bars[barIndex];
  if (isTacetBar(chart, bar)) return [];
  const symbols = getBarSymbols(chart, barIndex);
  if (symbols.length > 0) return symbols;
  const section = chart.sections[chart.lines[bar.lineIndex].sectionIndex];
  const template = chart.sections.find(
    ({ type, barCount }) => type === section.type && barCount === section.barCount,
  );
  return getBarSymbols(chart, template.firstBarIndex + barIndex - section.firstBarIndex);
}

/**
 * Returns the strums of a bar, each `{ midiNotes, gain }`, which divide the bar evenly. The notes
 * are those of the displayed shape behind `capo`, so they are in the sounding key.
 */
export function listBarStrums({ chart, capo }, barIndex) {
  const symbols = getPlayedSymbols(chart, barIndex);
  if (symbols.length === 0) return [];
  const strumCount = Math.max(chart.bars[barIndex].beatsPerBar, symbols.length);
  const getSymbolIndex = (strumIndex) => Math.floor((strumIndex * symbols.length) / strumCount);
  return Array.from({ length: strumCount }, (_, strumIndex) => {
    const symbolIndex = getSymbolIndex(strumIndex);
    const midiNotes = getShapeNotes(chart, symbols[symbolIndex]).map((note) => note + capo);
    const isChordStart = symbolIndex !== getSymbolIndex(strumIndex - 1);
    return isChordStart
      ? { midiNotes, gain: FULL_STRUM_GAIN }
      : { midiNotes: midiNotes.slice(-LIGHT_STRUM_STRING_COUNT), gain: LIGHT_STRUM_GAIN };
  });
}
