import { importCharts } from '../chart/importCharts';
import { analyzePdfPage, convertPdfPages } from './convertPdfPages';

const MARGIN = 50;
const RIGHT_COLUMN = 320;
const PITCH = 12;
const VERSE = [
  '[G]Walking down the [C]old road',
  'Never [D]looking back at all',
  'Singing as the [Em]night comes on',
];
const CHORUS = [
  '[C]Carry me home to the hill',
  'Where the [G]water is still',
  'And the [D]lanterns are lit',
];

// A proportional font with narrow and wide letters.
const getGlyphWidth = (character, fontSize) => fontSize * (/[il ]/.test(character) ? 0.25 : 0.6);
const measureText = (text, fontSize = 10) =>
  Array.from(text).reduce((sum, character) => sum + getGlyphWidth(character, fontSize), 0);

function createRun(text, x, y, fontSize = 10, fontName = 'body') {
  const glyphWidths = Array.from(text, (character) => getGlyphWidth(character, fontSize));
  return { text, x, y, fontSize, fontName, glyphWidths, width: measureText(text, fontSize) };
}
const createBoldRun = (text, x, y, fontSize = 10) => createRun(text, x, y, fontSize, 'bold');
const createTitle = (text, x = MARGIN, y = 60) => createBoldRun(text, x, y, 18);

// Prints ChordPro `lines` as chords over lyrics.
function printLines(lines, x = MARGIN, topY = 120) {
  return lines.flatMap((line, lineIndex) => {
    const y = topY + 2 * PITCH * lineIndex;
    const chordRuns = Array.from(line.matchAll(/\[(.*?)\]/g), (match) =>
      createBoldRun(
        match[1],
        x + measureText(line.slice(0, match.index).replace(/\[.*?\]/g, '')),
        y,
      ),
    );
    return [...chordRuns, createRun(line.replace(/\[.*?\]/g, ''), x, y + PITCH)];
  });
}

function importPages(...runsByPage) {
  const pages = runsByPage.map((runs) => analyzePdfPage({ width: 612, height: 792, runs }));
  return importCharts(convertPdfPages(pages, 'file name'));
}
const importLines = (...runsByPage) => importPages(...runsByPage)[0].chordPro.split('\n');

describe('lines', () => {
  it('places chords by glyph width', () => {
    const lines = ['little lilies [G]wave, [C]mown [D]low'];
    expect(importLines(printLines(lines))).toEqual(lines);
  });

  it('does not depend on the drawing order', () => {
    expect(importLines(printLines(VERSE).reverse())).toEqual(VERSE);
  });

  it('moves a chord over the second letter to the start of its syllable', () => {
    expect(
      importLines([createBoldRun('G', MARGIN + 6, 120), createRun('moving on', MARGIN, 132)]),
    ).toEqual(['[G]moving on']);
  });

  it('joins a superscript to its chord', () => {
    const runs = [
      createBoldRun('G', MARGIN, 120),
      createBoldRun('7', MARGIN + 6, 116, 7),
      createRun('Walking down', MARGIN, 132),
    ];
    expect(importLines(runs)).toEqual(['[G7]Walking down']);
  });

  it('reads text that is printed twice for boldness once', () => {
    expect(importLines([...printLines(VERSE), ...printLines(VERSE, MARGIN + 0.3)])).toEqual(VERSE);
  });

  it('keeps a gap between paragraphs', () => {
    expect(importLines([...printLines(VERSE), ...printLines(CHORUS, MARGIN, 210)])).toEqual([
      ...VERSE,
      '',
      ...CHORUS,
    ]);
  });

  it('joins chords to their lyric across a page break', () => {
    const firstPage = [...printLines(VERSE), createBoldRun('Am', MARGIN, 192)];
    expect(importLines(firstPage, [createRun('Over the page', MARGIN, 60)]).at(-1)).toBe(
      '[Am]Over the page',
    );
  });

  it.each([
    ['left', 0],
    ['right', 450],
  ])('puts a label in the %s margin above its line', (_, x) => {
    expect(importLines([...printLines(VERSE, 100), createBoldRun('[Verse 1]', x, 132)])).toEqual([
      '[Verse 1]',
      ...VERSE,
    ]);
  });
});

describe('columns', () => {
  it('reads the left column before the right', () => {
    expect(importLines([...printLines(CHORUS, RIGHT_COLUMN), ...printLines(VERSE)])).toEqual([
      ...VERSE,
      ...CHORUS,
    ]);
  });

  it('reads a line that spans both columns after them', () => {
    const note = 'Repeat the whole song as often as the audience keeps singing along with you';
    const runs = [
      ...printLines(VERSE),
      ...printLines(CHORUS, RIGHT_COLUMN),
      createRun(note, MARGIN, 300),
    ];
    expect(importLines(runs)).toEqual([...VERSE, ...CHORUS, note]);
  });

  it('does not take chords past the end of the lyrics for a column', () => {
    const trailingChords = VERSE.map((_, index) =>
      createBoldRun('A', RIGHT_COLUMN, 120 + 2 * PITCH * index),
    );
    expect(importLines([...printLines(VERSE), ...trailingChords])).toEqual(
      VERSE.map((line) => `${line} [A]`),
    );
  });
});

describe('text that is not part of the song', () => {
  it('drops repeated headers, footers and page numbers', () => {
    const printPage = (lines, number) => [
      createRun('Folk club songbook', 400, 25, 8),
      ...(number === 1 ? [createTitle('Old Road')] : []),
      ...printLines(lines),
      createRun('For rehearsal only', MARGIN, 770, 8),
      createRun(`Page ${number} of 2`, 500, 770, 8),
    ];
    expect(importLines(printPage(VERSE, 1), printPage(CHORUS, 2))).toEqual([...VERSE, ...CHORUS]);
  });

  it('keeps a lyric that recurs at the top of two pages', () => {
    const runs = printLines(VERSE, MARGIN, 40);
    expect(importLines(runs, runs)).toEqual([...VERSE, ...VERSE]);
  });

  it('keeps two lyrics that recur at the bottom of two pages', () => {
    const printPage = (firstLine) =>
      [firstLine, 'Carry me home to the hill', 'Where the water is still'].map((text, index) =>
        createRun(text, MARGIN, 690 + PITCH * index),
      );
    const lines = importLines(
      [createTitle('Road'), ...printPage('Walking down the old road')],
      printPage('Never looking back at all'),
    );
    expect(lines.filter((line) => line === 'Where the water is still')).toHaveLength(2);
  });

  it('keeps evenly spaced chords that are alone on the last page', () => {
    const outro = ['A', 'B', 'E'].map((symbol, index) =>
      createBoldRun(symbol, MARGIN + 40 * index, 120),
    );
    expect(importLines([createTitle('Road'), ...printLines(VERSE)], outro).at(-1)).toMatch(
      /\[A\].*\[B\].*\[E\]/,
    );
  });

  it('drops the captions and finger numbers of diagrams', () => {
    const diagrams = ['G', 'C'].flatMap((name, index) => [
      createBoldRun(name, 70 + 60 * index, 300),
      createRun('2 1 3', 62 + 60 * index, 340, 6),
    ]);
    expect(importLines([...printLines(VERSE), ...diagrams])).toEqual(VERSE);
  });

  it('drops the evenly spaced captions of drawn diagrams', () => {
    const captions = ['G', 'C', 'D'].map((name, index) =>
      createBoldRun(name, 70 + 60 * index, 300),
    );
    expect(importLines([...printLines(VERSE), ...captions])).toEqual(VERSE);
  });

  it('keeps evenly spaced chords that start at the margin', () => {
    const chords = ['G', 'C', 'D'].map((name, index) =>
      createBoldRun(name, MARGIN + 60 * index, 300),
    );
    expect(importLines([...printLines(VERSE), ...chords]).at(-1)).toBe('[G] [C] [D]');
  });
});

describe('songs', () => {
  it('reads the fields of a header that is spread over the page', () => {
    const header = [
      createTitle('Old Road', 270),
      createRun('72 bpm, 3/4', MARGIN, 75, 8),
      createRun('G Major', MARGIN, 86, 8),
      createRun('Jane Doe', 500, 75, 8),
    ];
    expect(importPages([...header, ...printLines(VERSE)])).toMatchObject([
      { title: 'Old Road', artist: 'Jane Doe', bpm: 72, timeSig: '3/4', originalKey: 'G' },
    ]);
  });

  it('uses the file name for a song without a title', () => {
    expect(importPages(printLines(VERSE))).toMatchObject([{ title: 'file name' }]);
  });

  it('starts a song at each new title, with its own capo', () => {
    const printSong = (title, capo) => [
      createTitle(title),
      createRun(`Capo ${capo}`, MARGIN, 80, 8),
      ...printLines(VERSE),
    ];
    expect(importPages(printSong('One', 2), printSong('Two', 3))).toMatchObject([
      { title: 'One', capo: 2 },
      { title: 'Two', capo: 3 },
    ]);
  });

  it('starts a song in the middle of a page', () => {
    const runs = [
      createTitle('One'),
      ...printLines(VERSE),
      createTitle('Two', MARGIN, 260),
      ...printLines(CHORUS, MARGIN, 290),
    ];
    expect(importPages(runs)).toMatchObject([
      { chordPro: VERSE.join('\n') },
      { title: 'Two', chordPro: CHORUS.join('\n') },
    ]);
  });

  it('continues a song on a page that repeats its title', () => {
    const songs = importPages(
      [createTitle('One'), ...printLines(VERSE)],
      [createTitle('One (continued)'), ...printLines(CHORUS)],
    );
    expect(songs).toMatchObject([{ chordPro: [...VERSE, ...CHORUS].join('\n') }]);
  });

  it('leaves out a cover and a table of contents', () => {
    const contents = [createTitle('Contents'), createRun('Old Road ...... 3', MARGIN, 120)];
    expect(
      importPages([createTitle('Club songs')], contents, [
        createTitle('Old Road'),
        ...printLines(VERSE),
      ]),
    ).toMatchObject([{ title: 'Old Road' }]);
  });

  it.each([
    ['no text', []],
    ['only unmapped glyphs', [createRun('\u0001\u0002\ue003', MARGIN, 120)]],
    ['only a footer', [createRun('Page 1 of 1', MARGIN, 770)]],
  ])('refuses a page with %s', (_, runs) => {
    expect(() => importPages(runs)).toThrow('This PDF has no readable text');
  });
});
