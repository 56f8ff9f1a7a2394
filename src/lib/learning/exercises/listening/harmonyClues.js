import { formatAccidentals } from '../../../music/notes';
import { createArpeggioAudio, createChordsAudio, createScaleAudio } from '../../audio';
import { createChoiceInput } from '../../inputs';
import { listCombinations } from '../../lists';
import { shuffleItems } from '../../random';
import { capitalizeText } from '../../text';
import { CHORD_TYPES, describeChordTones, getChord } from '../../theory/chords';
import { formatKeyName, formatProgression, getProgressionChords } from '../../theory/degrees';
import { formatDegree } from '../../theory/intervals';
import { formatScaleName, getScaleNotes, SCALE_TYPES } from '../../theory/scales';
import { formatNote, hasDoubleAccidental } from '../../theory/spelling';
import { createProgressionInput, formatChords } from '../progressionChoices';

const createRow = (labels) => ({ kind: 'row', items: labels.map((label) => ({ label })) });

const formatFormula = ({ intervals }) => intervals.map(formatDegree).join(' ');

/** `correctType` and `types` are values of SCALE_TYPES or CHORD_TYPES. */
function createTypeInput(correctType, types, random) {
  const distractors = shuffleItems(types, random).map((type) => ({
    label: capitalizeText(type.name),
    feedback: `That would be ${formatFormula(type)}.`,
  }));
  return createChoiceInput(capitalizeText(correctType.name), distractors, random);
}

export const scale = {
  listVariants: ({ scales, roots }) =>
    listCombinations({ type: scales, root: roots }).filter(
      ({ type, root }) => !getScaleNotes(root, type).some(hasDoubleAccidental),
    ),
  createQuestion: ({ type, root }, { scales }, random) => ({
    prompt: 'Which kind of scale is this?',
    audio: createScaleAudio(root, SCALE_TYPES[type].intervals),
    audioAlternative: createRow([...getScaleNotes(root, type), root].map(formatNote)),
    input: createTypeInput(
      SCALE_TYPES[type],
      scales.map((other) => SCALE_TYPES[other]),
      random,
    ),
    explanation: `It is **${formatScaleName(root, type)}**, with the degrees ${formatFormula(SCALE_TYPES[type])}.`,
  }),
};

export const chord = {
  listVariants: ({ chordTypes, roots }) =>
    listCombinations({ type: chordTypes, root: roots })
      .map(({ type, root }) => ({ type, playedChord: getChord(root + CHORD_TYPES[type].suffix) }))
      .filter(({ playedChord }) => !playedChord.notes.some(hasDoubleAccidental)),
  createQuestion: ({ type, playedChord }, { chordTypes }, random) => ({
    prompt: 'Which kind of chord is this?',
    audio: createArpeggioAudio(playedChord),
    audioAlternative: createRow(playedChord.notes.map(formatNote)),
    input: createTypeInput(
      CHORD_TYPES[type],
      chordTypes.map((other) => CHORD_TYPES[other]),
      random,
    ),
    explanation: `It is **${formatNote(playedChord.root)} ${CHORD_TYPES[type].name}**: ${describeChordTones(playedChord)}.`,
  }),
};

export const progression = {
  listVariants: ({ keys, progressions }) =>
    listCombinations({ key: keys, progression: progressions }),
  createQuestion(variant, { progressions }, random) {
    const symbols = getProgressionChords(variant.key, variant.progression);
    return {
      prompt: `Which progression is this, in **${formatKeyName(variant.key)}**?`,
      audio: createChordsAudio(symbols),
      audioAlternative: createRow(symbols.map(formatAccidentals)),
      input: createProgressionInput(variant, progressions, 'roman', random),
      explanation: `The chords are ${formatChords(symbols)}: **${formatProgression(variant.key, variant.progression, 'roman')}**.`,
    };
  },
};
