import { normalizeSuffix } from './suffixes';

describe('normalizeSuffix', () => {
  it.each([
    ['', ['', 'M', 'maj']],
    ['m', ['m', 'min', 'mi', '-']],
    ['maj7', ['maj7', 'M7', 'Maj7', 'ma7', 'Δ', 'Δ7', '^7', '7M']],
    ['mmaj7', ['mM7', 'm(maj7)', 'mMaj7', 'm+7', 'm#7']],
    ['m7b5', ['m7♭5', 'm7-5', 'm7(b5)', 'ø', 'ø7']],
    ['dim7', ['°7', 'o7', 'Dim7']],
    ['aug', ['+', 'aug']],
    ['aug7', ['7+', '+7', 'aug7']],
    ['7#9', ['7+9', '7(♯9)']],
    ['sus4', ['sus', '4', 'Sus4']],
    ['7sus4', ['7sus', 'sus7', '7/4']],
    ['sus2', ['2', '2(no3)']],
    ['add9', ['(9)', '(add9)', 'Add9']],
    ['madd9', ['m2', 'm(add9)']],
    ['69', ['6/9', '6add9']],
    ['5', ['5', '(no3)']],
  ])('returns "%s" for %j', (expectedSuffix, writtenSuffixes) => {
    expect(writtenSuffixes.map(normalizeSuffix)).toEqual(writtenSuffixes.map(() => expectedSuffix));
  });
});
