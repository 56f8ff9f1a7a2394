import { createTestSong } from '../../../tests/support/songFixtures';
import { buildChart } from '../chart/buildChart';
import { formatChartsHtml } from './formatChartsHtml';
import { splitPrintedWords } from './splitPrintedWords';

const MARKUP = '<script>';

const formatSong = (fields) => formatChartsHtml([createTestSong(fields)]);
const listChords = (html) =>
  Array.from(html.matchAll(/class="chord">([^<]*)/g), ([, chord]) => chord);
const splitLine = (chordPro) =>
  splitPrintedWords(buildChart(createTestSong({ chordPro })).lines[0]).map((word) =>
    word.map(({ labels, text }) => [labels.map((label) => label.text).join(' '), text]),
  );

it('prints F shapes for key G with capo 2', () => {
  expect(
    listChords(formatSong({ originalKey: 'G', capo: 2, chordPro: '[G]La [C]la [D/F#]la' })),
  ).toEqual(['F', 'B♭', 'C/E']);
});

it('names the sounding key, the capo and the shapes', () => {
  expect(formatSong({ originalKey: 'G', transpose: 2, capo: 2, bpm: 84 })).toContain(
    'Sounds in A · Capo 2 · G shapes · 84 BPM · 4/4',
  );
});

it.each([
  ['title', { title: MARKUP }],
  ['artist', { artist: MARKUP }],
  ['notes', { notes: MARKUP }],
  ['lyric', { chordPro: `[G]La ${MARKUP}` }],
  ['annotation', { chordPro: `[*${MARKUP}]La [G]la` }],
  ['tablature', { chordPro: `{start_of_tab}\n${MARKUP}\n{end_of_tab}` }],
  ['section label', { chordPro: '{start_of_verse: A <script>}\n[G]La\n{end_of_verse}' }],
  ['comment', { chordPro: '{comment: a <script> b}\n[G]La' }],
])('keeps markup in the %s as text', (_, fields) => {
  const html = formatSong(fields);
  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain(MARKUP);
});

it('prints each song as its own article', () => {
  const html = formatChartsHtml([
    createTestSong({ title: 'A & B' }),
    createTestSong({ title: 'C' }),
  ]);
  expect(html.match(/<article><header><h1>[^<]*/g)).toEqual([
    '<article><header><h1>A &amp; B',
    '<article><header><h1>C',
  ]);
});

it('keeps a word whole when a chord starts inside it', () => {
  expect(splitLine('A[G]mazing [C]grace')).toEqual([
    [
      ['', 'A'],
      ['G', 'mazing '],
    ],
    [['C', 'grace']],
  ]);
});

it('makes each chord of a line without lyrics a word', () => {
  expect(splitLine('[G] [C]')).toEqual([[['G', '']], [['C', '']]]);
});

it('opens no gap in a word for a bar line', () => {
  expect(splitLine('A|[G]mazing')).toEqual([
    [
      ['', 'A'],
      ['| G', 'mazing'],
    ],
  ]);
});

it('puts several short words under a long chord', () => {
  expect(splitLine('[Gmaj7]I am a poor man')).toEqual([[['Gmaj7', 'I am a poor ']], [['', 'man']]]);
});
