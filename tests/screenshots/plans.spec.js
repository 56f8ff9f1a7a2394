import { defineScreenshots } from '../support/defineScreenshots';
import { createSampleSongs, createTestSong } from '../support/songFixtures';

defineScreenshots('song cap', async ({ app, launch, capture }) => {
  await launch({
    songs: [...createSampleSongs(), createTestSong()],
    controls: { purchaseOutcome: 'failed' },
  });
  await app.pressControl('Options for Amazing Grace');
  await app.pressInSheet('Duplicate');
  await capture('plans-song-cap');
  await app.pressControl(/^Get Pro/);
  await capture('plans-failed');
});

defineScreenshots('locked tab', async ({ app, launch, capture }) => {
  await launch({ controls: { store: 'slow' } });
  await app.pressControl(/^Community/, 'tab');
  await capture('plans-loading');
  await app.getControl(/^Get Premium/).waitFor();
  await capture('plans-community');
});

defineScreenshots('store unavailable', async ({ app, launch, capture }) => {
  await launch({ controls: { store: 'unreachable' } });
  await app.pressControl('Settings');
  await capture('settings');
  await app.pressControl('See plans');
  await capture('plans-unavailable');
});

defineScreenshots('tabs', async ({ app, launch, capture }) => {
  await launch({ tier: 'premium' });
  for (const name of ['Learn', 'Stage', 'Teach', 'Community']) {
    await app.pressControl(name, 'tab');
    await capture(name.toLowerCase());
  }
});

defineScreenshots('purchase states', async ({ app, launch, capture }) => {
  await launch({ controls: { purchaseOutcome: 'pending' } });
  await app.pressControl('Settings');
  await app.pressControl('See plans');
  await app.pressControl(/^Get Pro/);
  await capture('plans-pending');
  await app.setControls({ purchaseOutcome: 'purchased' });
  await app.getText('Paid until').waitFor();
  await app.pressControl('Lifetime', 'radio');
  await capture('plans-subscribed');
  await app.setControls({ purchaseState: 'unavailable' });
  await app.pressControl(/^Get Lifetime/);
  await app.getControl('Check again').waitFor();
  await capture('plans-unconfirmed');
});
