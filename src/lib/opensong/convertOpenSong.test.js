import { buildChart } from '../chart/buildChart';
import { listChordSymbols } from '../chart/chartChords';
import { importCharts } from '../chart/importCharts';

const importXml = (lyrics, elements = '') =>
  importCharts(`<?xml version="1.0"?>\n<song>${elements}<lyrics>${lyrics}</lyrics></song>`)[0];
const listLyrics = (song) =>
  buildChart(song)
    .lines.filter(({ type }) => type === 'lyric')
    .map(({ text }) => text);

it('reads the fields and decodes entities', () => {
  const elements =
    '<title>1999</title><author>Ren&#233; &amp; Co</author><key>D</key><tempo>80</tempo><time_sig>3/4</time_sig>';
  expect(importXml('.D\n Hello', elements)).toMatchObject({
    title: '1999',
    artist: 'René & Co',
    originalKey: 'D',
    bpm: 80,
    timeSig: '3/4',
  });
});

it('places chords by column, then removes padding and slide breaks', () => {
  expect(importXml('.G     C   D\n Amaz__ing|grace').chordPro).toBe('[G]Amaz[C]ing [D]grace');
});

it('gives each numbered verse the shared chords', () => {
  const { chordPro } = importXml('[V]\n.G   C\n1One two\n2Six ten');
  expect(chordPro).toContain('{start_of_verse: Verse 2}\n[G]Six [C]ten');
});

it('keeps a chord line without a lyric, and a comment', () => {
  expect(importXml('.G C\n;Slowly').chordPro).toBe('[G] [C]\n{comment: Slowly}');
});

it('plays the sections in presentation order, skipping an unknown one', () => {
  const song = importXml(
    '[V1]\n First\n[C]\n Refrain line\n[Solo part]\n Other\n[V2]\n Second',
    '<presentation>c V1 X V2 C</presentation>',
  );
  expect(listLyrics(song)).toEqual(['Refrain line', 'First', 'Second', 'Refrain line']);
});

it('reads the chords as sounding chords under a capo', () => {
  const song = importXml('.Bb  Eb  F   Bb\n One two six ten', '<capo print="true">3</capo>');
  expect([song.originalKey, listChordSymbols(buildChart(song))[0]]).toEqual(['Bb', 'G']);
});

it('ignores an embedded background larger than the song limit', () => {
  expect(
    importXml(
      ' Hello',
      `<backgrounds resize="screen"><image>${'A'.repeat(300000)}</image></backgrounds>`,
    ).chordPro,
  ).toBe('Hello');
});

it.each([
  ['<song><lyrics>cut', 'damaged or incomplete'],
  ['<?xml version="1.0"?><set name="Sunday"/>', 'not an OpenSong song'],
  ['<song><lyrics><verse>OpenLyrics</verse></lyrics></song>', 'not an OpenSong song'],
])('refuses %s', (xml, expectedMessage) => {
  expect(() => importCharts(xml)).toThrow(expectedMessage);
});
