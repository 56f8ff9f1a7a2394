import { buildChart } from '../../src/lib/chart/buildChart';
import { createTestSetlist } from './setlistFixtures';
import { createTestSong } from './songFixtures';

const TWO_SECTIONS = `Verse:
[G]Lanterns [C]glow
[G]Rivers [D]flow

Chorus:
[C]Carry me [G]home
[D]Never to [G]roam`;

/** Returns a song in G with four lines of two bars. At the default tempo a bar lasts 12 s. */
export const createGigSong = (title, fields) =>
  createTestSong({ title, chordPro: TWO_SECTIONS, originalKey: 'G', bpm: 20, ...fields });

export const buildGigChart = (fields) => buildChart(createGigSong('Opener', fields));

/** Returns stored data: the setlist "Friday" of `entries`, and `songs` in the library. */
export function createGigData({
  songs = ['Opener', 'Ballad', 'Closer'].map((title) => createGigSong(title)),
  entries = songs.map(({ id }) => id),
  settings,
  ...storedData
} = {}) {
  return {
    songs,
    records: { setlists: [createTestSetlist({ entries })] },
    settings: { hasStageCountIn: false, ...settings },
    ...storedData,
  };
}

export const WIDE_CHORDS_CHART = `[Bbmaj7#11/D]In[Ebm7b5/Gb]com[F#m7]pre[C#7sus4]hensibly [G]long words
A[C]maz[D/F#]ing[Em] [Am7][Bm7]grace [*rallentando molto]how
${'[G]Around and around and a[D]round we go '.repeat(8)}`;
