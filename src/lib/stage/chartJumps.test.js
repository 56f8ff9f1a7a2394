import { buildGigChart } from '../../../tests/support/gigFixtures';
import { getPedalCommand, listJumpSections } from './chartJumps';

// Two sections of two lines of two bars.
const CHART = buildGigChart();

const getCommand = (action, barIndex, context) =>
  getPedalCommand(action, { chart: CHART, barIndex, hasEnded: false, ...context });

it.each([
  ['nextLine', 1, 2],
  ['previousLine', 5, 2],
  ['previousLine', 1, 0],
  ['nextSection', 1, 4],
  ['nextSection', 4, 6],
  ['previousSection', 7, 4],
  ['previousSection', 5, 0],
])('%s from bar index %i seeks to %i', (action, barIndex, expectedIndex) => {
  expect(getCommand(action, barIndex)).toEqual({ type: 'seek', barIndex: expectedIndex });
});

it.each([
  ['nextLine', 6, 'next'],
  ['nextSection', 7, 'next'],
  ['nextSong', 3, 'next'],
  ['previousLine', 0, 'previous'],
  ['previousSection', 0, 'previous'],
])('%s from bar index %i asks for the %s song', (action, barIndex, direction) => {
  expect(getCommand(action, barIndex)).toEqual({ type: 'changeSong', direction });
});

it('treats each pass of a repeated line as a line', () => {
  const chart = buildGigChart({ chordPro: '[G]One [C]two x2\n[D]Three' });
  expect(getCommand('nextLine', 0, { chart })).toEqual({ type: 'seek', barIndex: 2 });
});

it('asks for the next song when play is pressed after the end', () => {
  expect(getCommand('togglePlayback', 7, { hasEnded: true })).toEqual({
    type: 'changeSong',
    direction: 'next',
  });
});

it('asks for the next song in a chart without bars', () => {
  expect(getCommand('nextSection', 0, { chart: buildGigChart({ chordPro: '' }) })).toEqual({
    type: 'changeSong',
    direction: 'next',
  });
});

it('names sections that have no label', () => {
  const chart = buildGigChart({ chordPro: '[G]One\n\n[C]Two' });
  expect(listJumpSections(chart).map(({ label }) => label)).toEqual(['Start', 'Part 2']);
});
