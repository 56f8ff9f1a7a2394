import { createSyncedPair, getTitles, syncDevices } from '../../../tests/support/sync/syncFixtures';
import { createMemoryDrive } from '../../../tests/support/sync/createMemoryDrive';
import { createSyncDevice } from '../../../tests/support/sync/createSyncDevice';
import { describeSyncStatus } from '../../lib/sync/describeSyncStatus';
import { createDriveError } from '../../lib/sync/driveErrors';

const getChartText = (drive) => drive.findFiles('.cho')[0].text;

describe('triggers', () => {
  it.each([
    ['the delay after an edit', (device) => device.runScheduledTasks()],
    ['a return to the foreground', (device) => device.emitForeground()],
    ['a reconnect', (device) => device.emitConnection(true)],
    ['a restart', (device) => device.launchApp()],
  ])('uploads an edit after %s', async (_, runTrigger) => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await runTrigger(phone);
    await new Promise(setImmediate);
    expect(getChartText(drive)).toContain('[G]Second');
  });

  it('sends no request while paused, and syncs on resume', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    const resumeSync = tablet.getState('sync').pauseSync();
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await syncDevices(phone, tablet);
    expect(tablet.getSong(songId).chordPro).toBe('[C]First');
    resumeSync();
    await new Promise(setImmediate);
    expect(tablet.getSong(songId).chordPro).toBe('[G]Second');
  });

  it('does not apply a download that was in flight when the pause began', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await phone.syncNow();
    tablet.interceptRequest = (sendRequest, method) => {
      if (method === 'download') tablet.getState('sync').pauseSync();
      return sendRequest();
    };
    await tablet.syncNow();
    expect(tablet.getSong(songId).chordPro).toBe('[C]First');
    expect(tablet.getState('sync').status).toBe('idle');
  });
});

describe('status', () => {
  const getStatusTitle = (device) =>
    describeSyncStatus({ ...device.getState('sync'), isAllowed: true }).title;

  it('reads "Waiting to sync" during the delay after an edit', async () => {
    const { phone, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Second' });
    expect(getStatusTitle(phone)).toBe('Waiting to sync');
  });

  it('reads "Up to date" as soon as a download is stored', async () => {
    const { tablet } = await createSyncedPair();
    expect(getStatusTitle(tablet)).toBe('Up to date');
  });

  it('reports progress for each song, then the time of the sync', async () => {
    const { phone } = await createSyncedPair();
    const { lastSyncAt } = phone.getState('sync');
    await phone.addSong();
    await phone.addSong();
    const progressValues = new Set();
    phone.stores.sync.subscribe(({ progress }) => progressValues.add(progress));
    await phone.syncNow();
    expect([...progressValues]).toEqual([
      null,
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
    expect(phone.getState('sync').lastSyncAt).toBeGreaterThan(lastSyncAt);
  });

  it('keeps the queue across a restart while offline', async () => {
    const { phone, songId } = await createSyncedPair();
    phone.errorCode = 'drive-offline';
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await phone.launchApp();
    await phone.syncNow();
    expect(phone.getState('sync')).toMatchObject({ status: 'offline', queuedCount: 1 });
  });

  it('reads offline as soon as the connection drops', async () => {
    const { phone } = await createSyncedPair();
    phone.emitConnection(false);
    expect(phone.getState('sync').status).toBe('offline');
  });

  it.each(['drive-offline', 'drive-unavailable'])('retries after %s', async (errorCode) => {
    const { phone } = await createSyncedPair();
    phone.errorCode = errorCode;
    await phone.syncNow();
    phone.errorCode = null;
    await phone.runScheduledTasks();
    expect(phone.getState('sync').status).toBe('idle');
  });

  it.each(['drive-revoked', 'drive-full'])('keeps the queue after %s', async (code) => {
    const { drive, phone, songId } = await createSyncedPair();
    phone.errorCode = code;
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await phone.syncNow();
    expect(phone.getState('sync')).toMatchObject({
      status: 'error',
      error: { code },
      queuedCount: 1,
    });
    phone.errorCode = null;
    await phone.connectDrive();
    expect(getChartText(drive)).toContain('[G]Second');
  });

  it('syncs the other songs when the drive rejects one', async () => {
    const { drive, phone } = await createSyncedPair();
    await phone.addSong({ title: 'Refused' });
    await phone.addSong({ title: 'Accepted' });
    phone.interceptRequest = (sendRequest, method, file) =>
      file?.name?.startsWith('Refused')
        ? Promise.reject(createDriveError('drive-rejected'))
        : sendRequest();
    await phone.syncNow();
    expect(drive.findFiles('.cho')).toHaveLength(2);
    expect(phone.getState('sync')).toMatchObject({
      queuedCount: 1,
      problems: [{ code: 'rejected-file' }],
    });
  });

  it('applies a remote edit once a full device has space again', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Second' });
    tablet.storage.maxTotalLength = 0;
    await syncDevices(phone, tablet);
    expect(tablet.getState('sync').error.code).toBe('write-failed');
    tablet.storage.maxTotalLength = Infinity;
    await tablet.syncNow();
    expect(tablet.getSong(songId).chordPro).toBe('[G]Second');
  });
});

describe('plans and providers', () => {
  it('refuses to connect on Free', async () => {
    const device = createSyncDevice({
      name: 'a',
      drives: { dropbox: createMemoryDrive() },
      tier: 'free',
    });
    await device.launchApp();
    await expect(device.connectDrive()).rejects.toMatchObject({ requirement: { feature: 'sync' } });
  });

  it('stops syncing after a downgrade and keeps every song', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    phone.stores.plan.setState({ tier: 'free' });
    await phone.editSong(songId, { chordPro: '[G]Second' });
    await phone.emitForeground();
    expect(getChartText(drive)).toContain('[C]First');
    expect(getTitles(phone)).toEqual(['Harbour']);
  });

  it('stores songs from the drive past the cap', async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.getState('songs').addSongs(Array(250).fill(phone.getState('songs').songs[0]));
    tablet.stores.plan.setState({ tier: 'pro' });
    await syncDevices(phone, tablet);
    expect(getTitles(tablet)).toHaveLength(251);
  });

  it('deletes nothing on disconnect', async () => {
    const { drive, phone } = await createSyncedPair();
    await phone.getState('sync').disconnectDrive();
    await phone.launchApp();
    expect(phone.getState('sync').provider).toBe('none');
    expect(getTitles(phone)).toEqual(['Harbour']);
    expect(drive.findFiles()).toHaveLength(2);
  });

  it('copies the library to the other drive on a switch', async () => {
    const { drive, otherDrive, phone } = await createSyncedPair();
    await phone.connectDrive('gdrive');
    expect(getChartText(otherDrive)).toBe(getChartText(drive));
    expect(getTitles(phone)).toEqual(['Harbour']);
  });
});
