import { expect, test } from '../support/AppPage';
import { SyncPage } from '../support/drives/SyncPage';
import { createTestSong } from '../support/songFixtures';

const SONG = createTestSong({ title: 'Gate', chordPro: '[G]Open [C]up' });

const matchChart = (chordPro) => [{ text: expect.stringContaining(chordPro) }];

async function readLibrary(app) {
  const songs = (await app.readRecords('songs')).filter(({ deleted }) => !deleted);
  return Object.fromEntries(songs.map(({ title, chordPro }) => [title, chordPro.trim()]));
}

async function launchConnected(app, { provider, songs = [SONG] } = {}) {
  const sync = new SyncPage(app, provider);
  await app.launch({ tier: 'pro', songs });
  await sync.connectDrive();
  return sync;
}

test('acceptance check 8: an offline edit reaches Dropbox on reconnect', async ({ app }) => {
  const sync = await launchConnected(app);
  await sync.returnToLibrary();
  await app.setControls({ network: 'offline' });
  await sync.editChart('Gate', '[Em]Open [D]up');
  await sync.openSyncScreen();
  await sync.expectStatus('Offline');
  expect(await sync.readCharts()).toMatchObject(matchChart('[G]Open [C]up'));

  await app.setControls({ network: 'online' });
  await sync.expectStatus('Up to date');
  expect(await sync.readCharts()).toMatchObject(matchChart('[Em]Open [D]up'));
});

test('keeps the queue across a restart while offline', async ({ app }) => {
  const sync = await launchConnected(app);
  await sync.returnToLibrary();
  await app.setControls({ network: 'offline' });
  await sync.editChart('Gate', '[Em]Open [D]up');
  await app.restart();
  await app.pressControl('Settings');
  await expect(app.getText('Offline · 1 change waiting')).toBeVisible();
});

test('prompts to reconnect after a revocation and then uploads the queue', async ({ app }) => {
  const sync = await launchConnected(app, { provider: 'gdrive' });
  await sync.returnToLibrary();
  await app.setControls({ driveToken: 'revoked' });
  await sync.editChart('Gate', '[Em]Open [D]up');
  await app.pressControl('Reconnect');
  await sync.expectStatus('Reconnect needed');
  await app.pressControl('Reconnect Google Drive');
  await sync.expectStatus('Up to date');
  expect(await sync.readCharts()).toMatchObject(matchChart('[Em]Open [D]up'));
});

test('keeps both edits of two devices until the user chooses one', async ({ app }) => {
  const sync = await launchConnected(app);
  const filesBeforeEdit = await sync.readFiles();
  await sync.returnToLibrary();
  await sync.editChart('Gate', '[G]Open [Am]up');
  await expect.poll(() => sync.readCharts()).toMatchObject(matchChart('[G]Open [Am]up'));
  const filesAfterEdit = await sync.readFiles();

  await sync.connectNewDevice(filesBeforeEdit);
  await app.setControls({ network: 'offline' });
  await sync.editChart('Gate', '[G]Open [D7]up');
  await sync.saveFiles(filesAfterEdit);
  await app.setControls({ network: 'online' });
  await app.pressControl('Compare');
  expect(await readLibrary(app)).toEqual({
    Gate: '[G]Open [D7]up',
    'Gate (conflict)': '[G]Open [Am]up',
  });
  await expect(app.getAll('changed-original')).toHaveText('[D7]');
  await expect(app.getAll('changed-copy')).toHaveText('[Am]');

  await app.pressControl('Keep version B');
  await expect.poll(() => readLibrary(app)).toEqual({ Gate: '[G]Open [Am]up' });
});

test('keeps both versions of a conflict with an edit on a computer', async ({ app }) => {
  const sync = await launchConnected(app);
  await sync.returnToLibrary();
  await app.setControls({ network: 'offline' });
  await sync.editOnComputer('Gate', (text) => text.replace('[C]', '[Am]'));
  await sync.editChart('Gate', '[G]Open [D7]up');
  await app.setControls({ network: 'online' });
  await app.pressControl('Compare');
  await app.pressControl('Keep both');
  await expect
    .poll(() => readLibrary(app))
    .toEqual({ Gate: '[G]Open [D7]up', 'Gate (copy)': '[G]Open [Am]up' });
});

test('picks up an edit on a computer and reports a foreign file on Sync now', async ({ app }) => {
  const sync = await launchConnected(app);
  await sync.editOnComputer('Gate', (text) => text.replace('[C]', '[Am]'));
  await sync.saveFiles([{ name: 'Shopping.txt', text: 'Strings' }]);
  await app.pressControl('Sync now');
  await expect(app.getText('Shopping.txt')).toBeVisible();
  await expect.poll(() => readLibrary(app)).toEqual({ Gate: '[G]Open [Am]up' });
});

test('offers to pick a track that is on another device', async ({ app }) => {
  const sync = await launchConnected(app, { songs: [{ ...SONG, backingTrackId: 'track' }] });
  await sync.connectNewDevice(await sync.readFiles());
  await app.pressControl(/^Gate/);
  await expect(app.getControl('Pick again')).toBeVisible();
});

test('deletes nothing when the user switches drives', async ({ app }) => {
  const dropbox = await launchConnected(app);
  const googleDrive = new SyncPage(app, 'gdrive');
  await app.pressControl('Disconnect');
  await app.pressInSheet('Disconnect Dropbox');
  await app.pressControl('Connect Google Drive');
  await googleDrive.expectStatus('Up to date');
  expect(await readLibrary(app)).toEqual({ Gate: SONG.chordPro });
  expect(await dropbox.readCharts()).toMatchObject(matchChart(SONG.chordPro));
  expect(await googleDrive.readCharts()).toMatchObject(matchChart(SONG.chordPro));
});

test('opens Plans on the Free plan', async ({ app }) => {
  await app.launch();
  await new SyncPage(app).openSyncScreen('Connect a drive');
  await expect(app.getText('Sync with Pro')).toBeVisible();
});
