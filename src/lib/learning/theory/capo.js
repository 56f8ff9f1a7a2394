import { getKeyInfo } from '../../music/keys';
import { wrapSemitones } from '../../music/notes';
import { listCombinations } from '../lists';

export const MAX_PRACTICAL_CAPO = 7;

/** Returns the semitones, 0-11, from the tonic of `lowerKey` up to the tonic of `upperKey`. */
export const getKeyDistance = (lowerKey, upperKey) =>
  wrapSemitones(getKeyInfo(upperKey).pitchClass - getKeyInfo(lowerKey).pitchClass);

/** Returns every `{ key, shapeKey, capo }` where the shapes sound in `key` with a practical capo. */
export const listCapoPositions = (keys, shapeKeys) =>
  listCombinations({ key: keys, shapeKey: shapeKeys })
    .map(({ key, shapeKey }) => ({ key, shapeKey, capo: getKeyDistance(shapeKey, key) }))
    .filter(({ capo }) => capo >= 1 && capo <= MAX_PRACTICAL_CAPO);
