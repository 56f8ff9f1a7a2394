import { parseChord } from '../../music/chordSymbols';
import { formatAccidentals, getPitchClass, wrapSemitones } from '../../music/notes';
import { createMelodyAudio } from '../audio';
import { getMidiNote, getStringName, listPositions } from '../fretboard';
import { createFretboardInput } from '../inputs';
import { listCombinations } from '../lists';
import { joinSentences, splitWords } from '../text';
import { describeKeyNotes, formatKeyName, getKeyNotes } from '../theory/degrees';
import { formatNote, hasDoubleAccidental, spellNotes } from '../theory/spelling';
import { explainPosition } from './explainPosition';
import {
  CHORDS_FIELD,
  createClueField,
  DEGREES_FIELD,
  MAJOR_KEYS_FIELD,
  MAX_FRET_FIELD,
  NOTES_FIELD,
  ROOTS_FIELD,
  STRINGS_FIELD,
} from './fields';

const UNISON_MAX_FRET = 7;

// A target is `{ note, description, reason }`: what to find, its wording, and why it is that note.
const TARGET_LISTERS = {
  name: ({ notes }) => notes.map((note) => ({ note, description: `**${formatNote(note)}**` })),
  degree: ({ keys, degrees }) =>
    listCombinations({ key: keys, degree: degrees }).map(({ key, degree }) => ({
      note: getKeyNotes(key)[degree - 1],
      description: `degree **${degree}** of **${formatKeyName(key)}**`,
      reason: describeKeyNotes(key),
    })),
  blueNote: ({ roots }) =>
    roots.map((root) => {
      const [fifth, note] = spellNotes(root, ['5P', '5d']);
      return {
        note,
        description: `the blue note of **${formatNote(root)} blues**`,
        reason: `The fifth is ${formatNote(fifth)}, so the flat fifth is ${formatNote(note)}.`,
      };
    }),
  root: ({ chords }) =>
    splitWords(chords).map((symbol) => ({
      note: parseChord(symbol).root,
      description: `the root of **${formatAccidentals(symbol)}**`,
      reason: 'The root is the note that a chord is named after.',
    })),
  bass: ({ chords }) =>
    splitWords(chords).map((symbol) => {
      const { root, bass } = parseChord(symbol);
      return {
        note: bass ?? root,
        description: `the bass note of **${formatAccidentals(symbol)}**`,
        reason: bass
          ? 'The bass note comes after the slash.'
          : 'With no slash, the bass note is the root.',
      };
    }),
};

const findPositions = (note, strings, maxFret) =>
  listPositions(strings, maxFret).filter(
    (position) => wrapSemitones(getMidiNote(position)) === getPitchClass(note),
  );

function listTargetVariants(exercise) {
  const { clue, strings, maxFret } = exercise;
  const targets = TARGET_LISTERS[clue](exercise).filter(({ note }) => !hasDoubleAccidental(note));
  return listCombinations({ target: targets, string: strings }).map(({ target, string }) => ({
    prompt: `Tap ${target.description} on the ${getStringName(string)} string`,
    positions: findPositions(target.note, [string], maxFret),
    highlightedString: string,
    maxFret,
    note: target.note,
    reason: target.reason,
  }));
}

const listAnywhereVariants = ({ notes, maxFret }) =>
  notes.map((note) => ({
    prompt: `Tap any **${formatNote(note)}** ${maxFret === 0 ? 'on an open string' : `up to fret ${maxFret}`}`,
    positions: findPositions(note, undefined, maxFret).reverse(),
    maxFret,
    note,
    reason: 'It counts on any string. Here is one way to find it.',
  }));

const listOpenStringVariants = ({ strings }) =>
  strings.flatMap((string) =>
    [`Tap the open **${getStringName(string)}** string`, `Tap open string **${string}**`].map(
      (prompt) => ({
        prompt,
        positions: [{ string, fret: 0 }],
        maxFret: 0,
      }),
    ),
  );

const listUnisonVariants = ({ strings }) =>
  strings
    .filter((string) => string > 1)
    .map((string) => {
      const openMidiNote = getMidiNote({ string: string - 1, fret: 0 });
      return {
        prompt: `On the ${getStringName(string)} string, tap the note that matches the open **${getStringName(string - 1)}** string`,
        positions: listPositions([string]).filter(
          (position) => getMidiNote(position) === openMidiNote,
        ),
        highlightedString: string,
        maxFret: UNISON_MAX_FRET,
      };
    });

const VARIANT_LISTERS = {
  anywhere: listAnywhereVariants,
  openString: listOpenStringVariants,
  unison: listUnisonVariants,
};

function listVariants(exercise) {
  const listClueVariants = VARIANT_LISTERS[exercise.clue] ?? listTargetVariants;
  return listClueVariants(exercise).filter(({ positions }) => positions.length > 0);
}

const createQuestion = ({ prompt, positions, highlightedString, maxFret, note, reason }) => ({
  prompt,
  input: createFretboardInput(positions, { maxFret, highlightedString }),
  explanation: joinSentences(reason, explainPosition(positions[0], note)),
  answerAudio: createMelodyAudio([getMidiNote(positions[0])]),
});

export const tapNote = {
  label: 'Find the note',
  description: 'Tap a note on the fretboard, or play it on the guitar.',
  fields: [
    createClueField({
      name: 'A note on one string',
      anywhere: 'A note on any string',
      openString: 'An open string',
      unison: 'A tuning note',
      degree: 'A scale degree',
      blueNote: 'The blue note',
      root: 'The root of a chord',
      bass: 'The bass note of a chord',
    }),
    { ...NOTES_FIELD, clues: ['name', 'anywhere'] },
    { ...MAJOR_KEYS_FIELD, clues: ['degree'] },
    { ...DEGREES_FIELD, clues: ['degree'] },
    { ...ROOTS_FIELD, clues: ['blueNote'] },
    { ...CHORDS_FIELD, clues: ['root', 'bass'] },
    { ...STRINGS_FIELD, clues: [...Object.keys(TARGET_LISTERS), 'openString', 'unison'] },
    { ...MAX_FRET_FIELD, clues: [...Object.keys(TARGET_LISTERS), 'anywhere'] },
  ],
  defaults: {
    clue: 'name',
    notes: ['C', 'D', 'E', 'F', 'G', 'A', 'B'],
    keys: ['C', 'G'],
    degrees: [1, 3, 5],
    roots: ['A', 'E'],
    chords: 'G/B D/F# C/E',
    strings: [6, 5],
    maxFret: 12,
  },
  listVariants,
  createQuestion,
};
