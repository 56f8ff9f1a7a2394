import { createUntimedSong } from '../../../tests/support/timingFixtures';
import { buildChart } from '../chart/buildChart';
import { listTimedSections } from './timedSections';

const listSections = (fields) => listTimedSections(buildChart(createUntimedSong(fields)));

describe('listTimedSections', () => {
  it('lists a recalled chorus once', () => {
    expect(listSections().map(({ name, playCount }) => [name, playCount])).toEqual([
      ['Verse 1', 1],
      ['Chorus', 2],
      ['Verse 2', 1],
    ]);
  });

  it('omits comments', () => {
    expect(listSections({ chordPro: '{c: Softly}\n[C]One' })[0].lineIndexes).toEqual([1]);
  });

  it('lists a line that was set to 0 bars', () => {
    expect(listSections({ chordPro: '{x_bars: 0}\n[C]One' })[0].lineIndexes).toEqual([0]);
  });
});
