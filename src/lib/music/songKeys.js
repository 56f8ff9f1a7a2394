import { MAX_TRANSPOSE } from '../../constants/music';
import { clampNumber } from '../numbers';
import { transposeKey } from './keys';
import { wrapSemitones } from './notes';

/** Returns the semitones from a written chord to the displayed shape. */
export const getShapeShift = (song) => song.writtenCapo + song.transpose - song.capo;

/** Returns the key that listeners hear, disregarding directives in the text. */
export const getSoundingKey = (song) =>
  transposeKey(song.originalKey, song.writtenCapo + song.transpose);

/**
 * Returns `{ transpose, capo }` after a key change. With `keepsShapes` the capo moves with the key,
 * modulo 12, so the displayed chords are unchanged.
 */
export function changeTranspose({ transpose, capo }, requestedTranspose, keepsShapes) {
  const nextTranspose = clampNumber(requestedTranspose, -MAX_TRANSPOSE, MAX_TRANSPOSE);
  return {
    transpose: nextTranspose,
    capo: keepsShapes ? wrapSemitones(capo + nextTranspose - transpose) : capo,
  };
}
