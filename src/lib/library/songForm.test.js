import { getKeyChords, hasUnconvertedLines, insertSnippet } from './editText';
import { convertFormText, getSongFormValues, replaceDefaultKey, songFormSchema } from './songForm';
import { BLANK_DRAFT } from './songs';

const createValues = (changes) => ({
  ...getSongFormValues(BLANK_DRAFT),
  title: 'Gate',
  ...changes,
});

it.each([
  ['title', '  ', 'Give the song a title.'],
  ['bpm', '401', 'Enter a tempo from 20 to 400.'],
  ['bpm', '90x', 'Enter a tempo from 20 to 400.'],
  ['chordPro', '[G]La x40', 'up to 32 times'],
  ['chordPro', 'One\n{new_song}\nTwo', 'more than one song'],
])('rejects the %s "%s"', (name, value, expectedMessage) => {
  expect(songFormSchema.safeParse(createValues({ [name]: value })).error.issues).toMatchObject([
    { path: [name], message: expect.stringContaining(expectedMessage) },
  ]);
});

it('stores an empty artist and tempo as null', () => {
  expect(songFormSchema.parse(createValues())).toMatchObject({ artist: null, bpm: null });
});

it('converts pasted text and keeps the fields that its header does not name', () => {
  const values = createValues({ chordPro: 'Capo 2\nG  D  G\nLa la la', bpm: '100' });
  expect(convertFormText(values)).toMatchObject({
    title: 'Gate',
    bpm: '100',
    capo: 2,
    originalKey: 'G',
    chordPro: '[G]La [D]la [G]la',
  });
});

describe('editing', () => {
  it('offers the chords of a minor key with its major dominant', () => {
    expect(getKeyChords('Dm')).toEqual(['Dm', 'Gm', 'A', 'F', 'Bb', 'C', 'Am']);
  });

  it('puts a heading on its own line', () => {
    expect(insertSnippet('La', 2, { snippet: 'Verse:', isOwnLine: true })).toEqual({
      text: 'La\nVerse:\n',
      cursor: 10,
    });
  });

  it.each([
    ['G  C\nLa la', true],
    ['{title: Gate}', true],
    ['[G]La\nA', false],
  ])('reports whether %j needs conversion', (text, expectedResult) => {
    expect(hasUnconvertedLines(text)).toBe(expectedResult);
  });
});

it.each([
  ['E', { chordPro: '[E]Open [A]up [B7]the [E]gate' }],
  ['C', { chordPro: 'No chords yet' }],
  ['C', { chordPro: '' }],
  ['A', { chordPro: '[E]Open [A]up [B7]the [E]gate', originalKey: 'A' }],
])('replaceDefaultKey returns the key %s for %j', (expectedKey, changes) => {
  expect(replaceDefaultKey(createValues(changes)).originalKey).toBe(expectedKey);
});
