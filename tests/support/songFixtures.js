import { SAMPLE_SONGS } from '../../src/constants/sampleSongs';
import { importCharts } from '../../src/lib/chart/importCharts';
import { BLANK_DRAFT, createSong } from '../../src/lib/library/songs';

const CREATED_AT_MS = Date.UTC(2027, 0, 1);

/** Returns a stored song. Its id is its title unless `fields` has one. */
export function createTestSong(fields = {}) {
  const draft = { ...BLANK_DRAFT, title: 'Test song', chordPro: '[C]Hello [G]there', ...fields };
  return { ...createSong(draft, draft.id ?? draft.title, CREATED_AT_MS), ...fields };
}

/** The sample songs as stored songs: Amazing Grace (G, 64 bars of 3/4) is the first. */
export const createSampleSongs = () =>
  SAMPLE_SONGS.map((text) => createTestSong(importCharts(text)[0]));

export const createNumberedSongs = (count) =>
  Array.from({ length: count }, (_, index) => createTestSong({ title: `Song ${index + 1}` }));

export const PASTED_CHART = `Wayfaring Stranger
Traditional

Capo: 2nd fret

[Intro]
Am  Dm  E7  Am

[Verse 1]
       Am
I am a poor wayfaring stranger
                 Dm                    Am
While travelling through this world of woe
               Am
Yet there’s no sickness, toil or danger
               Dm      E7      Am
In that bright land to which I go

Dm E7 Am slowly now`;
