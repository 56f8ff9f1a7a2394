import { sizes } from '../../../constants/tokens';
import { STRING_NUMBERS } from '../../../lib/learning/fretboard';
import { clampNumber, createRange } from '../../../lib/numbers';

const FIRST_FRET = 1;

export const STRING_SPACING = sizes.touchTarget;
export const OPEN_COLUMN_WIDTH = sizes.touchTarget;
export const NECK_HEIGHT = STRING_NUMBERS.length * STRING_SPACING;

/**
 * Lays out frets 1 to `lastFret` in `viewportWidth`. No fret is narrower than a touch
 * target, so the neck may scroll. `pages` are overlapping fret ranges that each fill the viewport.
 */
export function createNeckLayout({ lastFret, viewportWidth, isMirrored }) {
  const frets = createRange(FIRST_FRET, lastFret);
  const visibleCount = clampNumber(Math.floor(viewportWidth / sizes.touchTarget), 1, frets.length);
  const fretWidth = viewportWidth / visibleCount;
  const hiddenCount = frets.length - visibleCount;
  const pageCount = Math.ceil(frets.length / visibleCount);

  /** Returns the scroll offset at which `fret` is the lowest visible fret, as far as possible. */
  function getScrollOffset(fret) {
    const skippedCount = clampNumber(fret - FIRST_FRET, 0, hiddenCount);
    return (isMirrored ? hiddenCount - skippedCount : skippedCount) * fretWidth;
  }

  const pages = createRange(0, pageCount - 1).map((pageIndex) => {
    const lowFret = FIRST_FRET + Math.round((hiddenCount * pageIndex) / Math.max(1, pageCount - 1));
    return { lowFret, highFret: lowFret + visibleCount - 1, offset: getScrollOffset(lowFret) };
  });

  return {
    frets: isMirrored ? frets.reverse() : frets,
    fretWidth,
    pages: isMirrored ? pages.reverse() : pages,
    /** Returns the offset that centres `targetFrets`. If they do not all fit, the first one stays in view. */
    getOffsetForFrets(targetFrets) {
      if (targetFrets.length === 0) return getScrollOffset(FIRST_FRET);
      const stoppedFrets = targetFrets.map((fret) => Math.max(fret, FIRST_FRET));
      const middleFret = (Math.min(...stoppedFrets) + Math.max(...stoppedFrets)) / 2;
      const lowFret = Math.floor(middleFret - (visibleCount - 1) / 2);
      return getScrollOffset(
        clampNumber(lowFret, stoppedFrets[0] - visibleCount + 1, stoppedFrets[0]),
      );
    },
  };
}

export function findNearestPage(pages, offset) {
  const getDistance = (page) => Math.abs(page.offset - offset);
  return pages.reduce((nearest, page) =>
    getDistance(page) < getDistance(nearest) ? page : nearest,
  );
}
