import { createScaleAudio } from '../audio';
import { createSequenceInput, pickDistractorNotes } from '../inputs';
import { listCombinations } from '../lists';
import { formatDegree } from '../theory/intervals';
import { formatScaleName, getScaleNotes, SCALE_TYPES } from '../theory/scales';
import { formatNote, hasDoubleAccidental } from '../theory/spelling';
import { ROOTS_FIELD, SCALES_FIELD } from './fields';

const DISTRACTOR_COUNT = 3;

function describeFormula(scale) {
  if (scale === 'major') return 'The steps are whole, whole, half, whole, whole, whole, half';
  return `The degrees are ${SCALE_TYPES[scale].intervals.map(formatDegree).join(' ')}`;
}

function createQuestion({ root, scale, notes }, exercise, random) {
  const labels = notes.map(formatNote);
  const distractorLabels = pickDistractorNotes(notes, DISTRACTOR_COUNT, random).map(formatNote);
  return {
    prompt: `Build the **${formatScaleName(root, scale)}** scale: ${notes.length} notes, going up`,
    input: createSequenceInput(labels, distractorLabels, random),
    explanation: `${describeFormula(scale)}, which gives **${labels.join(' ')}**.`,
    answerAudio: createScaleAudio(root, SCALE_TYPES[scale].intervals),
  };
}

export const buildScale = {
  label: 'Build the scale',
  description: 'Put the notes of a scale in order.',
  fields: [SCALES_FIELD, ROOTS_FIELD],
  defaults: { scales: ['major'], roots: ['C', 'G', 'D', 'A', 'F'] },
  listVariants: ({ scales, roots }) =>
    listCombinations({ scale: scales, root: roots })
      .map(({ scale, root }) => ({ scale, root, notes: getScaleNotes(root, scale) }))
      .filter(({ notes }) => !notes.some(hasDoubleAccidental)),
  createQuestion,
};
