import {
  setUpDriveFixture,
  startDropboxFixture,
  startGoogleDriveFixture,
} from '../../../../tests/support/drives/driveFixtures';
import { createSyncDevice } from '../../../../tests/support/sync/createSyncDevice';

describe.each([
  ['dropbox', startDropboxFixture, 4],
  ['gdrive', startGoogleDriveFixture, 6],
])('the sync engine on the %s adapter', (provider, startFixture, editRequestCount) => {
  const fixture = setUpDriveFixture(startFixture);

  async function connectDevice(name) {
    const device = createSyncDevice({ name, drives: { [provider]: fixture.createDrive() } });
    await device.launchApp();
    await device.connectDrive(provider);
    return device;
  }

  async function createSyncedSong(fields) {
    const phone = await connectDevice('phone');
    const songId = await phone.addSong(fields);
    await phone.syncNow();
    return { phone, songId };
  }

  async function countSyncRequests(device) {
    const initialCount = fixture.server.requests.length;
    await device.syncNow();
    return fixture.server.requests.length - initialCount;
  }

  it('transfers a song whose title is not a valid file name', async () => {
    const fields = { title: 'AC/DC: "Ночь" \\ 🎸 ', chordPro: '[F#m]Déjà vu' };
    const { phone, songId } = await createSyncedSong(fields);
    const tablet = await connectDevice('tablet');
    expect(tablet.getSong(songId)).toEqual(phone.getSong(songId));
  });

  it('keeps both of two concurrent edits', async () => {
    const { phone, songId } = await createSyncedSong();
    const tablet = await connectDevice('tablet');
    await phone.editSong(songId, { chordPro: '[D]Phone' });
    await tablet.editSong(songId, { chordPro: '[E]Tablet' });
    for (const device of [phone, tablet, phone]) await device.syncNow();
    const charts = phone.getState('songs').songs.map(({ chordPro }) => chordPro);
    expect(charts.sort()).toEqual(['[D]Phone', '[E]Tablet']);
  });

  it('sends one HTTP request for a sync without changes', async () => {
    const { phone } = await createSyncedSong();
    expect(await countSyncRequests(phone)).toBe(1);
  });

  it(`sends ${editRequestCount} HTTP requests for one edit`, async () => {
    const { phone, songId } = await createSyncedSong();
    await phone.editSong(songId, { chordPro: '[D]Second' });
    expect(await countSyncRequests(phone)).toBe(editRequestCount);
  });
});
