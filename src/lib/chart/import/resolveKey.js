import { createKeyScorer, inferKey } from '../../music/inferKey';
import { transposeKey } from '../../music/keys';

// Chords that fit both readings about equally follow the documented meaning of {key}.
const STATED_KEY_BONUS = 0.2;

/**
 * Returns `{ originalKey, writtenCapo }` for the written chord `symbols`. The chords are shapes for
 * `capo` unless `areChordsSounding`. If `statedKey` fits the chords only after adding the capo, it
 * is the sounding key and the chords are shapes in either case.
 */
export function resolveKey({ symbols, statedKey, capo, areChordsSounding }) {
  const writtenCapo = areChordsSounding ? 0 : capo;
  if (!statedKey) return { originalKey: inferKey(symbols), writtenCapo };
  if (capo > 0) {
    const scoreKey = createKeyScorer(symbols);
    const shapeKey = transposeKey(statedKey, -capo);
    if (scoreKey(shapeKey) > scoreKey(statedKey) + STATED_KEY_BONUS)
      return { originalKey: shapeKey, writtenCapo: capo };
  }
  return { originalKey: statedKey, writtenCapo };
}
