import fc from 'fast-check';
import { MAJOR_KEYS, MINOR_KEYS } from '../../src/constants/music';
import { buildChart } from '../../src/lib/chart/buildChart';
import { BLANK_DRAFT } from '../../src/lib/library/songs';

/** Builds the chart of ChordPro `lines`. `fields` override those of a blank song in C. */
export const buildTestChart = (lines, fields) =>
  buildChart({ ...BLANK_DRAFT, chordPro: lines.join('\n'), ...fields });

export const getLyricLines = (chart) => chart.lines.filter((line) => line.type === 'lyric');

export const keyArbitrary = fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS);

const noteArbitrary = fc.constantFrom(...'C C# Db D D# Eb E F F# Gb G G# Ab A A# Bb B'.split(' '));

export const chordArbitrary = fc
  .tuple(
    noteArbitrary,
    fc.constantFrom('', 'm', '7', 'maj7', 'm7b5', 'sus', 'dim', '6/9', '(add9)'),
    fc.option(noteArbitrary),
  )
  .map(([root, suffix, bass]) => root + suffix + (bass ? `/${bass}` : ''));

const SYNTAX_FRAGMENTS = [
  ...'[ ] { } | |: :| || |1 :|2 % / \\ # ( ) : x2 x3 N.C. - . * G Am D7/F# H A la é 歌 <b> %{key}'.split(
    ' ',
  ),
  ...[
    '{soc}',
    '{eoc}',
    '{chorus}',
    '{sot}',
    '{eot}',
    '{sog}',
    '{eog}',
    '{key: Eb}',
    '{transpose: 2}',
    '{transpose}',
    '{x_bars: 3}',
    '{x_bars: 0}',
  ].map((text) => `\n${text}\n`),
  ...[
    '[G]',
    '[C D]',
    '[*rit]',
    '[]',
    'Chorus',
    '[Verse 1]',
    'Intro: ',
    'Capo: 2',
    'Flow: V1 C',
    'e|--3--|',
    ' ',
    '   ',
    '\t',
    '\n',
    '\n',
    '\n\n',
  ],
];

/** Text dense in chart syntax, most of it malformed. */
export const chartTextArbitrary = fc
  .array(fc.constantFrom(...SYNTAX_FRAGMENTS), { maxLength: 60, size: 'max' })
  .map((parts) => parts.join(''));
