import fc from 'fast-check';
import { formatAge, summarizeArrangement } from './summarizeArrangement';

const summarizeText = (chordPro, fields) =>
  summarizeArrangement({
    title: 'A',
    artist: null,
    key: 'G',
    capo: 0,
    bpm: null,
    timeSig: '4/4',
    chordPro,
    ...fields,
  });

it('names the sounding key, the capo and the distinct chords', () => {
  expect(summarizeText('[G]a [C]b [G]c', { capo: 3 }).details).toBe(
    'Key B♭ · Capo 3 · 4/4 · 2 chords',
  );
});

it('excerpts the first line that has both chords and lyrics', () => {
  expect(summarizeText('[C] [D]\nA[G]mazing grace').segments).toEqual([
    { symbol: '', text: 'A' },
    { symbol: 'G', text: 'mazing ' },
    { symbol: '', text: 'grace' },
  ]);
});

it('states no chord count for a chart that it reads only in part', () => {
  expect(summarizeText('[G]one [C]two\n'.repeat(14000)).details).toBe('Key G · 4/4');
});

it('bounds the excerpt of any text', () => {
  const pieceArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom('[G]', '[/F]', '|', '\n', '{soc}', ' x9999'),
  );
  fc.assert(
    fc.property(fc.array(pieceArbitrary, { maxLength: 100, size: 'max' }), (pieces) => {
      expect(summarizeText(pieces.join('')).segments.length).toBeLessThanOrEqual(16);
    }),
  );
});

it.each([
  ['2027-03-10T12:05', 'just now'],
  ['2027-03-10T11:59', '1 minute ago'],
  ['2027-03-10T10:00', '2 hours ago'],
  ['2027-03-09T08:00', 'yesterday'],
  ['2027-03-08T23:00', '2 days ago'],
  ['2027-01-03T12:00', '3 Jan 2027'],
])('formats %s as "%s"', (localTime, expectedText) => {
  expect(formatAge(Date.parse(localTime), Date.parse('2027-03-10T12:00'))).toBe(expectedText);
});
