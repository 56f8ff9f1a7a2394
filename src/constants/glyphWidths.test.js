import { loadSync } from 'opentype.js';
import { FIRST_GLYPH_CODE, GLYPH_WIDTHS } from './glyphWidths';

const loadInter = (weightName) =>
  loadSync(require.resolve(`@expo-google-fonts/inter/${weightName}/Inter_${weightName}.ttf`));

it.each([
  ['medium', '500Medium'],
  ['bold', '700Bold'],
  ['extraBold', '800ExtraBold'],
])('matches the bundled %s font', (weight, weightName) => {
  const font = loadInter(weightName);
  const getWidth = (code) =>
    Math.ceil((font.charToGlyph(String.fromCharCode(code)).advanceWidth / font.unitsPerEm) * 100);
  expect(GLYPH_WIDTHS[weight]).toEqual(
    GLYPH_WIDTHS[weight].map((_, index) => getWidth(FIRST_GLYPH_CODE + index)),
  );
});

it('has glyphs for ♭ and ♯ in the accidental font', () => {
  const font = loadSync(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'));
  expect([...'♭♯'].map((character) => font.charToGlyphIndex(character))).not.toContain(0);
});
