import { createTestChart } from '../../../tests/support/playerFixtures';
import { listSectionLoops } from './loops';

it('returns a loop for each section of at least two bars', () => {
  const chordPro = 'Intro:\n| [G] |\n\nChorus:\n| [D] | [G] | [C] |';
  expect(listSectionLoops(createTestChart({ chordPro }))).toEqual([
    { label: 'Chorus', loop: { startBar: 2, endBar: 4 } },
  ]);
});

it('returns [] for a song of one section', () => {
  expect(listSectionLoops(createTestChart())).toEqual([]);
});
