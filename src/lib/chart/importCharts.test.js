import fc from 'fast-check';
import chartCases from '../../../tests/fixtures/chartCases.json';
import { chartTextArbitrary } from '../../../tests/support/chartHelpers';
import { captureUserError } from '../errors';
import { chartFieldsSchema } from '../library/songSchema';
import { transposeKey } from '../music/keys';
import { buildChart } from './buildChart';
import { getTokenText, listChordSymbols } from './chartChords';
import { importSong } from './import/importSong';
import { importCharts } from './importCharts';

const importLines = (...lines) => importCharts(lines.join('\n'))[0];
const normalizeSpaces = (text) => text.normalize('NFC').replace(/\s+/g, ' ').trim();
const createContainsMatchers = (texts) =>
  texts.map((text) => expect.stringContaining(normalizeSpaces(text)));

describe.each(chartCases)('case $id', (chartCase) => {
  const {
    input,
    transpose,
    capo,
    expectedChords,
    expectedLyrics = [],
    expectedVerbatim = [],
    expectedInline,
    expectedTitle,
    expectedKey,
  } = chartCase;
  const song = { ...importCharts(input)[0], transpose, capo };
  const chart = buildChart(song);

  it('displays the expected chords', () => {
    expect(listChordSymbols(chart)).toEqual(expectedChords);
  });

  it('keeps the expected text', () => {
    const texts = [
      song.title,
      ...chart.lines.flatMap((line) => [
        line.text,
        ...line.marks.map(({ token }) => getTokenText(token)),
      ]),
    ];
    expect(texts.map(normalizeSpaces)).toEqual(
      expect.arrayContaining(createContainsMatchers([...expectedLyrics, ...expectedVerbatim])),
    );
  });

  if (expectedInline) {
    it('merges the chords at their columns', () => {
      expect(song.chordPro.split('\n')).toEqual(
        expect.arrayContaining(createContainsMatchers(expectedInline)),
      );
    });
  }

  if (expectedTitle) it('reads the title', () => expect(song.title).toBe(expectedTitle));

  if (expectedKey)
    it('derives the sounding key', () =>
      expect(chart.soundingKey).toBe(transposeKey(expectedKey, transpose)));
});

describe('header', () => {
  it('reads the title and artist from the first two lines', () => {
    expect(importLines('Gate Song', 'by Nobody', '', 'G    C', 'Open up')).toMatchObject({
      title: 'Gate Song',
      artist: 'Nobody',
      chordPro: '[G]Open [C]up',
    });
  });

  it('reads tags that share a line', () => {
    expect(importLines('Key: D | Tempo: 84,5 BPM | Capo: No capo', '[D]La')).toMatchObject({
      originalKey: 'D',
      bpm: 84.5,
      capo: 0,
    });
  });

  it('keeps unknown front matter as metadata, not as chords', () => {
    expect(importLines('title: Gate', 'low: C#4', '---', 'G  C', 'La la').chordPro).toBe(
      '{meta: low C#4}\n\n[G]La [C]la',
    );
  });

  it.each([
    'Capo 3',
    'Capo: 3rd fret',
    'capo on III',
    '(Capo on the third fret)',
    '{comment: Capo 3}',
    '{meta: capo 3}',
  ])('reads the capo from "%s"', (line) => {
    expect(importLines(line, '', 'G  C  D', 'La la la')).toMatchObject({
      capo: 3,
      writtenCapo: 3,
      originalKey: 'G',
    });
  });

  it('treats OnSong chords as sounding chords', () => {
    expect(
      importLines('Title: Gate', 'Key: [A]', 'Capo: 2', '', 'Verse:', '[A]La [D]la [E]la'),
    ).toMatchObject({ originalKey: 'A', capo: 2, writtenCapo: 0 });
  });

  it('ignores a tempo and a time that hold a scroll speed and a duration', () => {
    expect(importLines('{tempo: 4}', '{time: 3:45}', '[G]La')).toMatchObject({
      bpm: null,
      timeSig: '4/4',
    });
  });

  it('reads directives that share a line', () => {
    expect(importLines('{title: Gate} {artist: Nobody}', '[G]La')).toMatchObject({
      title: 'Gate',
      artist: 'Nobody',
    });
  });

  it('keeps the stated key if the chords fit it and the shape key equally', () => {
    expect(importLines('{key: G}', '{capo: 7}', '[G]La [C]la [G]la [C]la').originalKey).toBe('G');
  });

  it('leaves a key change in the text', () => {
    expect(importLines('{key: G}', '[G]La', '{key: A}', '[A]La').chordPro).toBe(
      '[G]La\n{key: A}\n[A]La',
    );
  });

  it('reads a capitalized first line of over 80 characters as the title', () => {
    const title =
      'The Ballad of the Old Gate by the River (Live at the Town Hall, with the Winter Choir)';
    expect(importLines(title, '', 'G  C', 'La la').title).toBe(title);
  });

  it('keeps a first line of over 80 characters of prose in the chart', () => {
    const note =
      'Play this slowly, with the thumb on the bass strings, and let the last chord ring out';
    expect(importLines(note, '', 'G  C', 'La la').chordPro).toContain(note);
  });

  it('uses fileTitle if the text has no title', () => {
    expect(importCharts('[G]La', { fileTitle: 'gate song' })[0].title).toBe('gate song');
  });
});

describe('chord lines', () => {
  it('leaves an unknown token as a lyric', () => {
    expect(importLines('G C D riff').chordPro).toBe('[G] [C] [D] riff');
  });

  it('does not read Go, Do and Ah as chords', () => {
    expect(importLines('G', 'Go Do Ah').chordPro).toBe('[G]Go Do Ah');
  });

  it('moves a leading label to its own line', () => {
    expect(importLines('Intro: G C (let ring)').chordPro).toBe('Intro:\n[G] [C] [*(let ring)]');
  });

  it('removes [ch] and [tab] markup before counting columns', () => {
    expect(importLines('[tab][ch]G[/ch]    [ch]C[/ch]', 'Open up[/tab]').chordPro).toBe(
      '[G]Open [C]up',
    );
  });

  it('does not insert a chord inside a bracketed remark', () => {
    expect(importLines('G    C', 'La [softly] la').chordPro).toBe('[G]La [softly][C] la');
  });

  it('keeps a lyric that ends in a colon', () => {
    expect(importLines('G   C', 'She said:').chordPro).toBe('[G]She [C]said:');
  });

  it('keeps a lyric that looks like a header line', () => {
    expect(importLines('G     C', 'Time: it waits').chordPro).toBe('[G]Time: [C]it waits');
  });

  it('merges a double-spaced chart', () => {
    expect(importLines('G  C', '', 'La la', '', 'D', '', 'Lo').chordPro).toBe('[G]La [C]la\n[D]Lo');
  });

  it('reads a fingering as a definition, not as a repeat count', () => {
    expect(importLines('C  x32010').chordPro).toBe('{define: C base-fret 1 frets x 3 2 0 1 0}');
  });

  it.each(['Outro - G C', 'Outro G C', '[Outro] G C'])('separates the label in "%s"', (line) => {
    expect(importLines(line).chordPro).toMatch(/^\[?Outro]?\n\[G] \[C]$/);
  });

  it('moves a repeat count to the end of the lyric', () => {
    expect(importLines('G  x2', 'Once again').chordPro).toBe('[G]Once again [x2]');
  });

  it('keeps dense tablature as written', () => {
    expect(importLines('A|-3h5p3-|').chordPro).toBe('{start_of_tab}\nA|-3h5p3-|\n{end_of_tab}');
  });

  it('applies an override from lyrics to chords', () => {
    expect(importSong('Dm E7 slowly now', { lineOverrides: { 0: 'chords' } }).draft.chordPro).toBe(
      '[Dm] [E7] slowly now',
    );
  });

  it('applies an override from chords to lyrics', () => {
    expect(
      importSong('A B C\neasy as that', { lineOverrides: { 0: 'lyrics' } }).draft.chordPro,
    ).toBe('A B C\neasy as that');
  });
});

describe('refusals', () => {
  it.each([
    ['empty-chart', ' \n\t\ufeff'],
    ['binary-file', 'PK\u0003\u0004\u0000'],
    ['song-too-large', 'é'.repeat(110000)],
    ['too-many-songs', '[G]La\n{new_song}\n'.repeat(2001)],
    ['repeat-count-too-large', '[G]La x33'],
    ['too-many-lines', `{soc}\n${'[G]La\n'.repeat(200)}{eoc}\n${'{chorus}\n'.repeat(100)}`],
    ['too-many-bars', `${'|[G]'.repeat(7000)} x32`],
  ])('throws %s', (code, text) => {
    expect(() => importCharts(text)).toThrow(expect.objectContaining({ code }));
  });
});

it('returns valid drafts or a user-facing error for any text', () => {
  fc.assert(
    fc.property(fc.oneof(chartTextArbitrary, fc.string({ unit: 'binary' })), (text) => {
      const { value: drafts } = captureUserError(() => importCharts(text));
      for (const draft of drafts ?? [])
        expect(chartFieldsSchema.safeParse(draft).error).toBeUndefined();
    }),
    { numRuns: 1500 },
  );
});
