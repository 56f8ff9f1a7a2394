import { coverGradients } from '../../constants/tokens';

const COVER_MOTIFS = ['rings', 'sunset', 'petals', 'peaks', 'moon', 'waves', 'strings'];

// FNV-1a, 32 bits.
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns the `{ gradientIndex, motif }` of a cover, determined by `title` alone. */
export function getCoverDesign(title) {
  const hash = hashText(title.trim().toLowerCase());
  return {
    gradientIndex: (hash >>> 8) % coverGradients.length,
    motif: COVER_MOTIFS[hash % COVER_MOTIFS.length],
  };
}
