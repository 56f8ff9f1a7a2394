import { defineScreenshots } from '../support/defineScreenshots';
import { SyncPage } from '../support/drives/SyncPage';
import { createSampleSongs } from '../support/songFixtures';

defineScreenshots('sync status', async ({ app, launch, capture }) => {
  const sync = new SyncPage(app);
  await launch({ tier: 'pro', songs: createSampleSongs(), controls: { driveSpeed: 'slow' } });
  await sync.openSyncScreen('Connect a drive');
  await capture('sync-setup');
  await app.pressControl('Connect Dropbox');
  await app.getText(/^1 of \d+ done/).waitFor();
  await capture('sync-progress');
  await app.setControls({ driveSpeed: 'fast' });
  await sync.expectStatus('Up to date');
  await capture('sync-up-to-date');
  await app.pressControl('Disconnect');
  await capture('sync-disconnect');
  await app.pressInSheet('Cancel');
  await app.setControls({ driveToken: 'revoked' });
  await app.pressControl('Sync now');
  await capture('sync-revoked');
  await sync.returnToLibrary();
  await capture('sync-library-revoked');
  await app.setControls({ tier: 'free' });
  await app.restart();
  await sync.openSyncScreen();
  await capture('sync-paused');
  await app.pressControl('See plans');
  await capture('sync-plans');
});

defineScreenshots('sync conflict', async ({ app, launch, capture }) => {
  const sync = new SyncPage(app, 'gdrive');
  const songs = createSampleSongs();
  const { title, chordPro } = songs[0];
  await launch({ tier: 'pro', songs });
  await sync.connectDrive();
  await sync.returnToLibrary();
  await app.setControls({ network: 'offline' });
  await sync.editOnComputer(title, (text) =>
    text
      .replace('sweet', 'clear')
      .replace(/\{tempo: \d+/, '{tempo: 96')
      .concat('\n[C]A[G]men\n'),
  );
  await sync.saveFiles([{ name: 'Rehearsal notes.txt', text: 'Thursday at eight' }]);
  await sync.editChart(title, chordPro.replace('[D]', '[D7]'));
  await app.pressControl('Settings');
  await capture('sync-settings');
  await app.pressControl('Google Drive');
  await capture('sync-offline');
  await app.setControls({ network: 'online', driveSpace: 'full' });
  await sync.expectStatus('Sync failed');
  await capture('sync-full');
  await app.setControls({ driveSpace: 'available' });
  await app.pressControl('Sync now');
  await sync.expectStatus('Up to date');
  await capture('sync-problems');
  await sync.returnToLibrary();
  await capture('sync-library-conflict');
  await app.pressControl('Compare');
  await capture('sync-conflict');
});

defineScreenshots('sync not set up', async ({ app, launch, capture }) => {
  await launch({ tier: 'pro', controls: { driveSetup: 'missing' } });
  await new SyncPage(app).openSyncScreen('Connect a drive');
  await capture('sync-not-set-up');
});
