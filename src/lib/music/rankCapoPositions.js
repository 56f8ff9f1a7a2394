import { listChordSymbols } from '../chart/chartChords';
import { createRange } from '../numbers';
import { countSymbols } from './countSymbols';
import { getFingeringDifficulty } from './fingeringMetrics';
import { getFingerings } from './fingerings';
import { transposeKey } from './keys';
import { createChordTransposer } from './transposeChord';

// Above this fret the frets are cramped and the tone is thin.
const MAX_SUGGESTED_CAPO = 9;
const DIFFICULTY_PER_CAPO_FRET = 0.15;
const UNPLAYABLE_DIFFICULTY = 15;
// Bounds the work for a chart with very many distinct chords; the most frequent ones decide.
const MAX_SCORED_CHORD_COUNT = 24;

// Returns `{ symbol, weight }` in order of appearance. A chord that occurs once must still be
// learned, so the weight grows only with the square root of its count.
function weighChords(chart) {
  const chords = Array.from(countSymbols(listChordSymbols(chart)), ([symbol, count]) => ({
    symbol,
    weight: Math.sqrt(count),
  }));
  const frequentChords = [...chords]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_SCORED_CHORD_COUNT);
  return chords.filter((chord) => frequentChords.includes(chord));
}

/**
 * Ranks the capo positions that keep the sounding key of `chart`, which is displayed for
 * `currentCapo`, from the easiest. Each is `{ capo, shapeKey, symbols, barreCount, difficulty }`.
 */
export function rankCapoPositions(chart, currentCapo) {
  const chords = weighChords(chart);
  if (chords.length === 0) return [];
  const totalWeight = chords.reduce((sum, { weight }) => sum + weight, 0);

  function scorePosition(capo) {
    const transposeSymbol = createChordTransposer(chart.shapeKey, currentCapo - capo);
    const symbols = chords.map(({ symbol }) => transposeSymbol(symbol));
    const fingerings = symbols.map((symbol) => getFingerings(symbol)[0]);
    const weightedDifficulty = fingerings.reduce(
      (sum, fingering, index) =>
        sum +
        chords[index].weight *
          (fingering ? getFingeringDifficulty(fingering) : UNPLAYABLE_DIFFICULTY),
      0,
    );
    return {
      capo,
      shapeKey: transposeKey(chart.shapeKey, currentCapo - capo),
      symbols,
      barreCount: fingerings.filter((fingering) => fingering?.barres.length > 0).length,
      difficulty: weightedDifficulty / totalWeight + capo * DIFFICULTY_PER_CAPO_FRET,
    };
  }

  return createRange(0, MAX_SUGGESTED_CAPO)
    .map(scorePosition)
    .sort((a, b) => a.difficulty - b.difficulty);
}
