import { FIRST_GLYPH_CODE, GLYPH_WIDTHS } from '../../../constants/glyphWidths';
import { memoize } from '../../memoize';

// Upper bounds in hundredths of an em for characters outside GLYPH_WIDTHS.
const WIDTHS_BY_PATTERN = [
  [/\p{M}/u, 0],
  [/[‘’‚·]/, 36],
  [/[♭♯“”„°]/, 55],
  [/[æœжмфшщыюω]/, 100],
  [/\p{Ll}/u, 70],
  [/\p{Extended_Pictographic}/u, 140],
];
const DEFAULT_WIDTH = 106;

function createMeasurer(widths) {
  const measureOtherCharacter = memoize(
    (character) =>
      widths[character.normalize('NFD').charCodeAt(0) - FIRST_GLYPH_CODE] ??
      WIDTHS_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ??
      DEFAULT_WIDTH,
  );
  return (text) => {
    let width = 0;
    for (const character of text) {
      width +=
        widths[character.charCodeAt(0) - FIRST_GLYPH_CODE] ?? measureOtherCharacter(character);
    }
    return width / 100;
  };
}

/** Each returns the width of a text in ems, disregarding kerning, in one weight of Inter. */
export const measureMediumText = createMeasurer(GLYPH_WIDTHS.medium);
export const measureBoldText = createMeasurer(GLYPH_WIDTHS.bold);
export const measureExtraBoldText = createMeasurer(GLYPH_WIDTHS.extraBold);
