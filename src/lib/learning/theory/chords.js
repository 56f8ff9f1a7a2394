import { ChordType } from 'tonal';
import { memoize } from '../../memoize';
import { parseChord } from '../../music/chordSymbols';
import { getPitchClass } from '../../music/notes';
import { normalizeSuffix } from '../../music/suffixes';
import { joinWords, splitWords } from '../text';
import { getIntervalName } from './intervals';
import { formatNote, spellNotes } from './spelling';

const defineChordType = (suffix, name, tonalName) => ({
  suffix,
  name,
  intervals: ChordType.get(tonalName).intervals,
});

export const CHORD_TYPES = {
  major: defineChordType('', 'major', 'M'),
  minor: defineChordType('m', 'minor', 'm'),
  power: defineChordType('5', 'power chord', '5'),
  dominantSeventh: defineChordType('7', 'dominant seventh', '7'),
  majorSeventh: defineChordType('maj7', 'major seventh', 'maj7'),
  minorSeventh: defineChordType('m7', 'minor seventh', 'm7'),
  sus2: defineChordType('sus2', 'sus2', 'sus2'),
  sus4: defineChordType('sus4', 'sus4', 'sus4'),
  add9: defineChordType('add9', 'add9', 'add9'),
  sixth: defineChordType('6', 'sixth', '6'),
  minorSixth: defineChordType('m6', 'minor sixth', 'm6'),
  ninth: defineChordType('9', 'dominant ninth', '9'),
  seventhSus4: defineChordType('7sus4', 'seventh sus4', '7sus4'),
  diminished: defineChordType('dim', 'diminished', 'dim'),
  augmented: defineChordType('aug', 'augmented', 'aug'),
  halfDiminished: defineChordType('m7b5', 'half-diminished', 'm7b5'),
  diminishedSeventh: defineChordType('dim7', 'diminished seventh', 'dim7'),
};

/**
 * Returns `{ root, suffix, symbol, intervals, notes }` without the bass of a slash chord, or null if
 * `symbol` is invalid or its suffix is not in CHORD_TYPES.
 */
export const getChord = memoize((symbol) => {
  const parsedChord = parseChord(symbol);
  if (!parsedChord) return null;
  const { root } = parsedChord;
  const suffix = normalizeSuffix(parsedChord.suffix);
  const chordType = Object.values(CHORD_TYPES).find((type) => type.suffix === suffix);
  if (!chordType) return null;
  const { intervals } = chordType;
  return { root, suffix, symbol: root + suffix, intervals, notes: spellNotes(root, intervals) };
});

/** Returns the chords of a validated list such as "G C Em". */
export const listChords = (text) => splitWords(text).map(getChord);

/** Returns a key that is equal for chords with the same pitch classes, such as Csus2 and Gsus4. */
export const getPitchSetKey = (chord) => chord.notes.map(getPitchClass).sort().join();

/** Returns "C, E♭ and G" for Cm. */
export const formatChordNotes = (chord) => joinWords(chord.notes.map(formatNote));

/** Returns "C (root), E♭ (minor third) and G (perfect fifth)" for Cm. */
export const describeChordTones = ({ notes, intervals }) =>
  joinWords(
    notes.map((note, index) => `${formatNote(note)} (${getIntervalName(intervals[index])})`),
  );
