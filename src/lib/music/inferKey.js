import { DEFAULT_KEY, MAJOR_KEYS, MINOR_KEYS } from '../../constants/music';
import { parseChord } from './chordSymbols';
import { countSymbols } from './countSymbols';
import { getKeyInfo } from './keys';
import { getPitchClass, wrapSemitones } from './notes';

// How typical a triad is in a key, by quality and by semitones from the tonic to the root.
const MAJOR_KEY_WEIGHTS = {
  major: { 0: 3, 5: 2.4, 7: 2.5, 2: 0.8, 10: 0.8, 4: 0.6, 9: 0.5 },
  minor: { 2: 2, 4: 1.9, 9: 2.1, 5: 0.5 },
  diminished: { 11: 1.5, 6: 0.5 },
  suspended: { 0: 2.5, 2: 1.5, 4: 1, 5: 2, 7: 2.5, 9: 1.5 },
};
const MINOR_KEY_WEIGHTS = {
  major: { 3: 2, 7: 2.4, 8: 2, 10: 2.1, 5: 1 },
  minor: { 0: 3, 5: 2.3, 7: 1.9, 2: 0.5 },
  diminished: { 2: 1.5, 11: 1 },
  suspended: { 0: 2.4, 3: 1.5, 5: 2, 7: 2.4, 8: 1.5, 10: 2 },
};
const FIRST_CHORD_TONIC_BONUS = 0.35;
const LAST_CHORD_TONIC_BONUS = 0.35;
const ALL_KEYS = [...MAJOR_KEYS, ...MINOR_KEYS];

function isTonicChord(chord, { pitchClass, isMinor }) {
  return getPitchClass(chord.root) === pitchClass && (chord.quality === 'minor') === isMinor;
}

/** Returns a function that scores how well a key fits `symbols`, which are in played order. */
export function createKeyScorer(symbols) {
  if (symbols.length === 0) return () => 0;
  const chordShares = Array.from(countSymbols(symbols), ([symbol, count]) => {
    const { root, quality } = parseChord(symbol);
    return { pitchClass: getPitchClass(root), quality, share: count / symbols.length };
  });
  const firstChord = parseChord(symbols[0]);
  const lastChord = parseChord(symbols.at(-1));

  return (key) => {
    const keyInfo = getKeyInfo(key);
    const weights = keyInfo.isMinor ? MINOR_KEY_WEIGHTS : MAJOR_KEY_WEIGHTS;
    let score = 0;
    for (const { pitchClass, quality, share } of chordShares) {
      score += share * (weights[quality][wrapSemitones(pitchClass - keyInfo.pitchClass)] ?? 0);
    }
    if (isTonicChord(firstChord, keyInfo)) score += FIRST_CHORD_TONIC_BONUS;
    if (isTonicChord(lastChord, keyInfo)) score += LAST_CHORD_TONIC_BONUS;
    return score;
  };
}

/** Returns the key that best fits `symbols`, or DEFAULT_KEY if there are none. */
export function inferKey(symbols) {
  const scoreKey = createKeyScorer(symbols);
  let best = { key: DEFAULT_KEY, score: 0 };
  for (const key of ALL_KEYS) {
    const score = scoreKey(key);
    if (score > best.score) best = { key, score };
  }
  return best.key;
}
