import { SEMITONES_PER_OCTAVE } from '../../../constants/music';
import { wrapSemitones } from '../../music/notes';
import { createMelodyAudio } from '../audio';
import { getMidiNote, getPositionName, listPositions } from '../fretboard';
import { createChoiceInput } from '../inputs';
import { shuffleItems } from '../random';
import { isNaturalPitch } from '../theory/spelling';
import { explainPosition } from './explainPosition';
import { createSelectField, MAX_FRET_FIELD, STRINGS_FIELD } from './fields';

const NEARBY_SEMITONE_OFFSETS = [-5, -4, -3, -2, -1, 1, 2, 3, 4, 5];

const NOTE_FILTERS = {
  naturals: isNaturalPitch,
  accidentals: (midiNote) => !isNaturalPitch(midiNote),
  all: () => true,
};

const listOpenStringDistractors = () =>
  listPositions(undefined, 0).map((position) => {
    const label = getPositionName(position);
    return {
      label,
      feedback:
        label === 'E' ? 'E is string 6 or string 1.' : `${label} is string ${position.string}.`,
    };
  });

// Distractors come from the same `noteSet`, or an accidental would stand out by its double name.
const listNearbyDistractors = ({ string, fret }, noteSet) =>
  NEARBY_SEMITONE_OFFSETS.map((offset) => ({
    string,
    fret:
      fret + offset === SEMITONES_PER_OCTAVE ? SEMITONES_PER_OCTAVE : wrapSemitones(fret + offset),
  }))
    .filter((position) => NOTE_FILTERS[noteSet](getMidiNote(position)))
    .map((position) => ({
      label: getPositionName(position),
      feedback:
        position.fret === 0
          ? 'That is this string played open.'
          : `On this string, that is at fret ${position.fret}.`,
    }));

function createQuestion(position, { maxFret, noteSet }, random) {
  const isOpenStringExercise = maxFret === 0;
  const distractors = isOpenStringExercise
    ? listOpenStringDistractors()
    : listNearbyDistractors(position, noteSet);
  return {
    prompt: isOpenStringExercise
      ? 'Which note is the marked open string?'
      : 'Which note is marked?',
    figure: {
      kind: 'fretboard',
      markers: [{ ...position, label: '?' }],
      hidesStringNames: position.fret === 0,
    },
    input: createChoiceInput(getPositionName(position), shuffleItems(distractors, random), random),
    explanation: explainPosition(position),
    answerAudio: createMelodyAudio([getMidiNote(position)]),
  };
}

export const nameNote = {
  label: 'Name the note',
  description: 'Name a note that is marked on the fretboard.',
  fields: [
    createSelectField('noteSet', 'Notes', {
      naturals: 'Natural notes',
      accidentals: 'Sharps and flats',
      all: 'All notes',
    }),
    STRINGS_FIELD,
    MAX_FRET_FIELD,
  ],
  defaults: { noteSet: 'naturals', strings: [6, 5], maxFret: 12 },
  listVariants: ({ noteSet, strings, maxFret }) =>
    listPositions(strings, maxFret).filter((position) =>
      NOTE_FILTERS[noteSet](getMidiNote(position)),
    ),
  createQuestion,
};
