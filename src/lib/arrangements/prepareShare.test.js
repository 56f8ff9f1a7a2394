import fc from 'fast-check';
import { createSampleSongs, createTestSong } from '../../../tests/support/songFixtures';
import { getLineBarSymbols } from '../chart/barChords';
import { buildChart } from '../chart/buildChart';
import { listChordSymbols } from '../chart/chartChords';
import { prepareShare } from './prepareShare';

const WITH_LYRICS = { includesLyrics: true };
const CHORDS_ONLY = { includesLyrics: false };
const LYRIC_WORD = 'moonlight';
const HIDDEN_WORD = 'private';

const chordArbitrary = fc.constantFrom('[G]', '[Am7]', '[D/F#]', '[(Bb)]', '[C]', '[N.C.]');
const lyricLineArbitrary = fc
  .array(
    fc.oneof(
      chordArbitrary,
      fc.constantFrom(
        `${LYRIC_WORD} `,
        ' | ',
        ' |: ',
        ' :| ',
        `[*${LYRIC_WORD}]`,
        `<b>${LYRIC_WORD}</b>`,
      ),
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map((pieces) => pieces.join(''));
const otherLineArbitrary = fc.constantFrom(
  '',
  '[Verse 1]',
  '[Verse 2]',
  'Chorus x2',
  '{chorus}',
  '{soc}',
  '{eoc}',
  '{flow: V2 C V1}',
  '{x_bars: 3}',
  '{tempo: 132.5}',
  '{time: 6/8}',
  '{key: Eb}',
  '{transpose: 2}',
  '{transpose}',
  `[G]${LYRIC_WORD} x3`,
  `[${LYRIC_WORD}]`,
  `Chorus (${LYRIC_WORD})`,
  `{start_of_verse: ${LYRIC_WORD}}`,
  `{comment: ${LYRIC_WORD} [G]}`,
  `{sot}\ne|--3--| ${LYRIC_WORD}\n{eot}`,
  '{sog}\n| G . | C . |\n{eog}',
  `{start_of_textblock}\nChorus\n[${LYRIC_WORD}]\n{end_of_textblock}`,
  `# ${HIDDEN_WORD}`,
  `{x_track: ${HIDDEN_WORD}.mp3}`,
  `{comment-piano: ${HIDDEN_WORD}}`,
  `{start_of_abc}\n${HIDDEN_WORD}\n{end_of_abc}`,
  `{start_of_${HIDDEN_WORD}: Ending}`,
  `<span note="${HIDDEN_WORD}">[C]${LYRIC_WORD}</span>`,
  `{define: G frets 3 2 0 0 0 3 ${HIDDEN_WORD}}`,
);
const songArbitrary = fc
  .record({
    chordPro: fc
      .array(fc.oneof(lyricLineArbitrary, otherLineArbitrary), { maxLength: 20, size: 'max' })
      .map((lines) => [`[G]${LYRIC_WORD}`, ...lines].join('\n')),
    originalKey: fc.constantFrom('G', 'Em', 'Bb'),
    bpm: fc.constantFrom(null, 72),
    capo: fc.integer({ min: 0, max: 11 }),
    writtenCapo: fc.integer({ min: 0, max: 4 }),
    transpose: fc.integer({ min: -6, max: 6 }),
  })
  .map(createTestSong);

const assertForSongs = (assertSong) =>
  fc.assert(fc.property(songArbitrary, assertSong), { numRuns: 300 });
const listBarTimes = ({ bars }) => bars.map(({ startMs, beatsPerBar }) => [startMs, beatsPerBar]);
const listLineTexts = ({ lines }) => lines.map(({ type, text }) => [type, text.trim()]);
const listBarSymbols = ({ bars, lines }) =>
  bars.map(({ lineIndex, cellIndex }) => getLineBarSymbols(lines[lineIndex])[cellIndex]);
const getSharedText = (chordPro, options) =>
  prepareShare(createTestSong({ chordPro }), options).fields.chordPro;

describe.each([
  ['with lyrics', WITH_LYRICS],
  ['chords only', CHORDS_ONLY],
])('%s', (_, options) => {
  it('uploads no text that the chart hides', () => {
    assertForSongs((song) => {
      expect(JSON.stringify(prepareShare(song, options).fields)).not.toContain(HIDDEN_WORD);
    });
  });

  it('keeps the time of every bar', () => {
    assertForSongs((song) => {
      expect(listBarTimes(prepareShare(song, options).chart)).toEqual(
        listBarTimes(buildChart(song)),
      );
    });
  });

  it('keeps the displayed chords of every bar', () => {
    assertForSongs((song) => {
      expect(listBarSymbols(prepareShare(song, options).chart)).toEqual(
        listBarSymbols(buildChart(song)),
      );
    });
  });

  it('keeps the key and the capo', () => {
    const song = createTestSong({ chordPro: '[G]one', originalKey: 'G', transpose: 2, capo: 4 });
    const { chart, fields } = prepareShare(song, options);
    expect([chart.soundingKey, fields.capo, listChordSymbols(chart)]).toEqual(['A', 4, ['F']]);
  });

  it('refuses a song without chords', () => {
    expect(() => getSharedText('only words', options)).toThrow('no chords');
  });

  it('refuses a song that exceeds the size limit once its repeats are written out', () => {
    const chordPro = `Chorus x32\n${'[G]one [C]two [D]three [Em]four\n'.repeat(400)}`;
    expect(() => getSharedText(chordPro, options)).toThrow('200 KB');
  });
});

it('uploads no lyric, comment, annotation or free label without lyrics', () => {
  assertForSongs((song) => {
    expect(JSON.stringify(prepareShare(song, CHORDS_ONLY).fields)).not.toContain(LYRIC_WORD);
  });
});

it('keeps every displayed line with lyrics', () => {
  assertForSongs((song) => {
    expect(listLineTexts(prepareShare(song, WITH_LYRICS).chart)).toEqual(
      listLineTexts(buildChart(song)),
    );
  });
});

it('writes chords only as bars under the section’s name', () => {
  expect(getSharedText('[Verse 2]\nA|[G]mazing |grace, how |[C]sweet [D]the', CHORDS_ONLY)).toBe(
    '{start_of_verse: Verse 2}\n| [G] | [/] | [C] [D] |\n{end_of_verse}',
  );
});

it('leaves a plain chart’s text as it is', () => {
  const [song] = createSampleSongs();
  expect(prepareShare(song, WITH_LYRICS).fields.chordPro).toBe(song.chordPro);
});

it('keeps estimated timing marked as estimated with lyrics', () => {
  expect(prepareShare(createTestSong(), WITH_LYRICS).chart.isTimingEstimated).toBe(true);
});

it('keeps a lyric that starts with a remark sign visible', () => {
  const song = createTestSong({ chordPro: ' #1 [G]song' });
  expect(prepareShare(song, WITH_LYRICS).chart.lines[0].text).toBe('#1 song');
});

it('removes control characters from the names', () => {
  const song = createTestSong({ title: 'One\u202Etwo', artist: '\n' });
  expect(prepareShare(song, WITH_LYRICS).fields).toMatchObject({ title: 'One two', artist: null });
});

it('refuses a blank title', () => {
  expect(() => prepareShare(createTestSong({ title: '\u202E' }), WITH_LYRICS)).toThrow('title');
});
