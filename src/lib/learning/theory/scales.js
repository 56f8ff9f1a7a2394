import { ScaleType } from 'tonal';
import { formatNote, spellNotes } from './spelling';

const defineScaleType = (name, tonalName, description) => ({
  name,
  description,
  intervals: ScaleType.get(tonalName).intervals,
});

export const SCALE_TYPES = {
  major: defineScaleType(
    'major',
    'major',
    'The do-re-mi scale that the others are measured against.',
  ),
  minor: defineScaleType(
    'natural minor',
    'minor',
    'The major scale with a lowered third, sixth and seventh.',
  ),
  majorPentatonic: defineScaleType(
    'major pentatonic',
    'major pentatonic',
    'The major scale without its fourth and seventh.',
  ),
  minorPentatonic: defineScaleType(
    'minor pentatonic',
    'minor pentatonic',
    'Natural minor without its second and sixth.',
  ),
  blues: defineScaleType('blues', 'minor blues', 'The minor pentatonic with the flat fifth added.'),
  harmonicMinor: defineScaleType(
    'harmonic minor',
    'harmonic minor',
    'Natural minor with a raised seventh, which makes the V chord major.',
  ),
  dorian: defineScaleType(
    'Dorian',
    'dorian',
    'Natural minor with a raised sixth, common in folk and funk.',
  ),
  mixolydian: defineScaleType(
    'Mixolydian',
    'mixolydian',
    'The major scale with a lowered seventh, common in rock.',
  ),
};

export const getScaleNotes = (root, scaleType) =>
  spellNotes(root, SCALE_TYPES[scaleType].intervals);

/** formatScaleName('Bb', 'minor') returns "B♭ natural minor". */
export const formatScaleName = (root, scaleType) =>
  `${formatNote(root)} ${SCALE_TYPES[scaleType].name}`;
