import { createTestSong } from './songFixtures';

/** Two verses and a chorus that is played twice, with no bar lines: every line is estimated. */
export const UNTIMED_CHART = `Verse 1:
[G]Lanterns on the [C]water
[Em]Rowing [C]slowly [D]home

Chorus:
[C]Carry me [G]over
[D]Over the [G]tide

Verse 2:
[G]Morning on the [C]harbour
[Em]Nets are [C]coming [D]in

Chorus:`;

export const createUntimedSong = (fields) =>
  createTestSong({
    title: 'Lanterns',
    originalKey: 'G',
    bpm: 120,
    chordPro: UNTIMED_CHART,
    ...fields,
  });
