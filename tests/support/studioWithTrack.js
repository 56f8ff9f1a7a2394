import { writeFileSync } from 'node:fs';
import { test } from './AppPage';
import { createTestSong } from './songFixtures';

/** Returns a song in G of `barCount` bars of 4/4. At the default tempo a bar lasts 1 s. */
export const createBarSong = (barCount, fields) =>
  createTestSong({
    title: 'Drill',
    chordPro: '| [G] | [C] | [D] | [G] |\n'.repeat(barCount / 4),
    originalKey: 'G',
    bpm: 240,
    ...fields,
  });

/** Opens `song` in the studio, with the `loop` and `speed` of `practice`. */
export async function openStudio(app, song, { practice, settings } = {}) {
  const records = { practice: [{ id: song.id, loop: null, speed: 1, updatedAt: 1, ...practice }] };
  await app.launch({ songs: [song], records, settings });
  await app.pressControl(song.title);
}

/** Picks `content` as the track of the open song, which leads to the alignment screen. */
export async function pickTrack(app, content) {
  // Playwright transfers a buffer as Base64, which takes many seconds for a long track.
  const filePath = test.info().outputPath('track.wav');
  writeFileSync(filePath, content);
  await app.pressControl('Sound');
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressControl('Add a backing track');
  await (await chooserPromise).setFiles(filePath);
}

export async function openStudioWithTrack(app, song, content, options) {
  await openStudio(app, song, options);
  await pickTrack(app, content);
  await app.pressControl('Save alignment');
  await app.getControl('Position', 'slider').waitFor();
}
