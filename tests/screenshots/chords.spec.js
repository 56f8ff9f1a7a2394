import { defineScreenshots } from '../support/defineScreenshots';
import { createSampleSongs } from '../support/songFixtures';

async function openMenuItem(app, name) {
  await app.pressControl('Song options');
  await app.pressInSheet(name);
}

defineScreenshots('chord tools', async ({ app, launch, capture, device }) => {
  const [song] = createSampleSongs();
  await launch({ songs: [{ ...song, capo: 2 }] });
  await app.pressControl(song.title);
  if (device !== 'tablet') await app.pressControl('Capo 2');
  await app.getControl(/shapes$/, 'radio').scrollIntoViewIfNeeded();
  await capture('chords-easiest-shapes');
  if (device !== 'tablet') await app.pressInSheet('Done');

  await openMenuItem(app, 'Chords in this song');
  await app.getControl('Chords in this song', 'heading').waitFor();
  await app.pressControl('C7 fingering');
  await capture('chords-details');
  await app.pressInSheet('Close');

  for (const notation of ['Numbers', 'Hidden']) {
    await openMenuItem(app, 'Display');
    await app.pressControl(notation, 'radio');
    await capture('chords-display');
    await app.pressInSheet('Done');
    await capture(`chords-${notation.toLowerCase()}`);
  }
});
