import fc from 'fast-check';
import { CODE_PAGE_LABELS, getAccentedSample, switchCodePage } from './codePages';

const codePageArbitrary = fc.constantFrom(...Object.keys(CODE_PAGE_LABELS));

it('returns the text that the target code page decodes from the same bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), codePageArbitrary, codePageArbitrary, (bytes, source, target) => {
      expect(switchCodePage(new TextDecoder(source).decode(bytes), source, target)).toBe(
        new TextDecoder(target).decode(bytes),
      );
    }),
  );
});

it('keeps a character that the source code page lacks', () => {
  expect(switchCodePage('lŕ ♭ 🎸', 'windows-1250', 'windows-1252')).toBe('là ♭ 🎸');
});

it('samples each word with an accented letter once', () => {
  expect(getAccentedSample('[G]déjà vu, déjà là')).toBe('déjà, là');
});

it('samples nothing if only punctuation is outside ASCII', () => {
  expect(getAccentedSample('It’s “late”…')).toBe('');
});
