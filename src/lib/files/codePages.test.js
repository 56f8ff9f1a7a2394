import fc from 'fast-check';
import { CODE_PAGE_LABELS, getAmbiguousSample, switchCodePage } from './codePages';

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
  expect(getAmbiguousSample('[G]déjà vu, déjà là', 'windows-1252')).toBe('déjà, là');
});

it('samples a word whose letter was decoded as a symbol', () => {
  expect(getAmbiguousSample('ma³y dom', 'windows-1252')).toBe('ma³y');
});

it('samples nothing if every code page agrees', () => {
  expect(getAmbiguousSample('It’s “late”… ©', 'windows-1252')).toBe('');
});
