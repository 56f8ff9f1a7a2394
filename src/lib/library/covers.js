import { coverGradients } from '../../constants/tokens';
import { computeFnvHash } from '../computeFnvHash';

const COVER_MOTIFS = ['rings', 'sunset', 'petals', 'peaks', 'moon', 'waves', 'strings'];

/** Returns the `{ gradientIndex, motif }` of a cover, determined by `title` alone. */
export function getCoverDesign(title) {
  const hash = computeFnvHash(title.trim().toLowerCase());
  return {
    gradientIndex: (hash >>> 8) % coverGradients.length,
    motif: COVER_MOTIFS[hash % COVER_MOTIFS.length],
  };
}
