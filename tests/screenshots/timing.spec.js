import { defineScreenshots } from '../support/defineScreenshots';
import { createSampleSongs, createTestSong } from '../support/songFixtures';
import { createUntimedSong } from '../support/timingFixtures';

async function openTiming(app, title) {
  await app.pressControl(title);
  await app.pressControl('Song options');
  await app.pressInSheet('Timing');
}

defineScreenshots('timing', async ({ app, launch, capture }) => {
  await launch({ songs: createSampleSongs() });
  await openTiming(app, 'Amazing Grace');
  await capture('timing');
  await app.pressControl('Whole song');
  await capture('timing-whole-song');
});

defineScreenshots('tapping the lines', async ({ app, launch, capture }) => {
  await launch({ songs: [createUntimedSong({ bpm: 240 })] });
  await openTiming(app, 'Lanterns');
  await capture('timing-estimated');
  await app.pressControl('Tap the lines');
  await capture('timing-tap-start');
  await app.pressControl('Play');
  for (let tapCount = 1; tapCount <= 8; tapCount += 1) {
    await app.getText(/^Bar ([2-9]|\d\d)$/).waitFor();
    await app.pressControl('Next line');
    if (tapCount === 1) await capture('timing-tap');
    if (tapCount === 4) await capture('timing-tap-covered');
  }
  await capture('timing-tap-finished');
});

defineScreenshots('timing of an empty song', async ({ app, launch, capture }) => {
  await launch({ songs: [createTestSong({ title: 'New idea', chordPro: '' })] });
  await openTiming(app, 'New idea');
  await capture('timing-empty');
});
