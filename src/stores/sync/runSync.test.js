import {
  createSyncedPair,
  editDriveFile,
  getTitles,
  syncDevices,
} from '../../../tests/support/sync/syncFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createConflict() {
  const pair = await createSyncedPair();
  await pair.tablet.editSong(pair.songId, { chordPro: '[D]Older' });
  await pair.phone.editSong(pair.songId, { chordPro: '[G]Newer' });
  await syncDevices(pair.phone, pair.tablet, pair.phone);
  return pair;
}

async function pairTrack(device, songId, id, durationMs) {
  device.audioIds.add(id);
  await device
    .getState('tracks')
    .importRecords([{ id, fileName: `${id}.mp3`, localUri: id, durationMs }]);
  await device.editSong(songId, { backingTrackId: id });
}

/** Edits the `.cho` once, while the next request of `expectedMethod` is in flight. */
function saveOnComputerBefore(expectedMethod, device, drive) {
  device.interceptRequest = (sendRequest, method) => {
    if (method !== expectedMethod) return sendRequest();
    device.interceptRequest = (sendNextRequest) => sendNextRequest();
    editDriveFile(drive, '.cho', (text) => text.replace('First', 'Computer'));
    return sendRequest();
  };
}

describe('what syncs', () => {
  it('copies every field of a song, with its timing', async () => {
    const { phone, tablet } = await createSyncedPair();
    const songId = await phone.addSong({
      title: 'Señor 🎸',
      artist: 'Ana',
      bpm: 92.5,
      capo: 2,
      transpose: -1,
      chordPro: '{x_bars: 2}\n[Am]Sí\n',
    });
    await syncDevices(phone, tablet);
    expect(tablet.getSong(songId)).toEqual(phone.getSong(songId));
  });

  it('copies a setlist', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    const { id } = await phone.getState('setlists').createSetlist('Friday');
    await phone.getState('setlists').appendSongs(id, [songId]);
    await syncDevices(phone, tablet);
    expect(tablet.getState('setlists').setlists).toEqual(phone.getState('setlists').setlists);
  });

  it('takes the newest loop without a conflict copy', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    const loop = { startBar: 3, endBar: 5 };
    await phone.getState('practice').updatePractice(songId, { loop: { startBar: 1, endBar: 2 } });
    await tablet.getState('practice').updatePractice(songId, { loop });
    await syncDevices(phone, tablet, phone);
    expect(phone.getState('practice').practiceBySongId.get(songId).loop).toEqual(loop);
    expect(getTitles(phone)).toEqual(['Harbour']);
  });

  it('marks a track from another device as missing', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await pairTrack(phone, songId, 'take', 90000);
    await syncDevices(phone, tablet);
    expect(tablet.getSong(songId).backingTrackId).toBe('take');
    expect(tablet.getState('tracks').tracksById.get('take').fileName).toBe('take.mp3');
    expect(tablet.getState('tracks').missingTrackIds).toEqual(new Set(['take']));
  });

  it('keeps the local audio when another device picks the same recording', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await pairTrack(phone, songId, 'take', 90000);
    await syncDevices(phone, tablet);
    await pairTrack(tablet, songId, 'picked', 90020);
    await tablet.editSong(songId, { trackOffsetMs: 400 });
    await syncDevices(tablet, phone, tablet);
    await phone.launchApp();
    expect(phone.getSong(songId)).toMatchObject({ backingTrackId: 'take', trackOffsetMs: 400 });
    expect(phone.audioIds).toEqual(new Set(['take']));
    expect(phone.getState('sync').queuedCount).toBe(0);
  });

  it('merges a pairing with a concurrent edit of the chart', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await pairTrack(phone, songId, 'take', 90000);
    await tablet.editSong(songId, { chordPro: '[G]Second' });
    await syncDevices(phone, tablet, phone);
    expect(phone.getState('songs').songs).toMatchObject([
      { backingTrackId: 'take', chordPro: '[G]Second' },
    ]);
  });
});

describe('deletion', () => {
  it('moves the song to Recently deleted on the other device', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    await syncDevices(phone, tablet);
    expect(tablet.getSong(songId)).toMatchObject({ deleted: true, chordPro: '[C]First' });
  });

  it('removes the .cho from the drive and keeps the sidecar', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    await phone.syncNow();
    expect(drive.findFiles()).toMatchObject([{ name: expect.stringMatching(/\.json$/) }]);
  });

  it('uploads the .cho again when the song is restored', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    await phone.syncNow();
    await phone.getState('songs').restoreSong(songId);
    await phone.syncNow();
    expect(drive.findFiles('.cho')).toHaveLength(1);
  });

  it('loses to a computer’s save that arrives just before the removal', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    saveOnComputerBefore('remove', phone, drive);
    await phone.syncNow();
    expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[C]Computer' }]);
  });

  it('loses to an older concurrent edit', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await tablet.editSong(songId, { chordPro: '[G]Second' });
    await phone.getState('songs').deleteSong(songId);
    await syncDevices(phone, tablet, phone);
    expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[G]Second' }]);
  });

  it('syncs although the song was purged while offline', async () => {
    const { phone, tablet, songId, advanceClock } = await createSyncedPair();
    phone.errorCode = 'drive-offline';
    await phone.getState('songs').deleteSong(songId);
    advanceClock(31 * DAY_MS);
    await phone.launchApp();
    expect(phone.getSong(songId)).toBeUndefined();
    phone.errorCode = null;
    await syncDevices(phone, tablet);
    expect([getTitles(phone), getTitles(tablet)]).toEqual([[], []]);
  });

  it('syncs although the song was erased on a full disk', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.storage.maxTotalLength = 0;
    const { multiRemove } = phone.storage;
    phone.storage.multiRemove = (keys) => {
      if (keys.some((key) => key.includes('/songs/'))) phone.storage.maxTotalLength = Infinity;
      return multiRemove(keys);
    };
    await phone.getState('songs').eraseSongs([songId]);
    warnSpy.mockRestore();
    await syncDevices(phone, tablet);
    expect([getTitles(phone), getTitles(tablet)]).toEqual([[], []]);
  });

  it('does not download a deleted song to a new device', async () => {
    const { phone, songId, addDevice } = await createSyncedPair();
    await phone.getState('songs').deleteSong(songId);
    await phone.syncNow();
    expect(getTitles(await addDevice('new'))).toEqual([]);
  });

  it('restores a record that was damaged on the device', async () => {
    const { phone, songId } = await createSyncedPair();
    phone.storage.values.set(`strumcue/songs/${songId}`, '{');
    await phone.launchApp();
    await phone.syncNow();
    expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[C]First' }]);
  });
});

describe('conflicts', () => {
  it('gives the id to the newest edit and marks the other', async () => {
    const { phone, songId } = await createConflict();
    expect(phone.getState('sync').conflicts).toMatchObject([
      {
        original: { id: songId, chordPro: '[G]Newer' },
        copy: { title: 'Harbour (conflict)', chordPro: '[D]Older' },
      },
    ]);
  });

  it.each([
    [
      'original',
      [
        ['Harbour', '[G]Newer', false],
        ['Harbour (conflict)', '[D]Older', true],
      ],
    ],
    [
      'copy',
      [
        ['Harbour', '[D]Older', false],
        ['Harbour (conflict)', '[G]Newer', true],
      ],
    ],
    [
      'both',
      [
        ['Harbour', '[G]Newer', false],
        ['Harbour (copy)', '[D]Older', false],
      ],
    ],
  ])('resolves with choice "%s" for every device', async (choice, expectedSongs) => {
    const { phone, tablet } = await createConflict();
    const { conflicts, resolveConflict } = phone.getState('sync');
    await resolveConflict(conflicts[0].id, choice);
    await syncDevices(phone, tablet);
    const songs = [...phone.getState('songs').songsById.values()];
    expect(songs.map(({ title, chordPro, deleted }) => [title, chordPro, deleted])).toEqual(
      expectedSongs,
    );
    expect(tablet.getState('sync').conflicts).toEqual([]);
  });

  it('keeps an edit that is saved while a download is in flight', async () => {
    const { phone, tablet, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Remote' });
    await phone.syncNow();
    tablet.interceptRequest = async (sendRequest, method) => {
      if (method === 'download') await tablet.editSong(songId, { chordPro: '[D]Local' });
      return sendRequest();
    };
    await tablet.syncNow();
    expect(tablet.getState('songs').songs.map(({ chordPro }) => chordPro)).toEqual([
      '[D]Local',
      '[G]Remote',
    ]);
  });

  it('keeps both edits of a device that was restored from an older backup', async () => {
    const { phone, songId } = await createSyncedPair();
    const backup = new Map(phone.storage.values);
    await phone.editSong(songId, { chordPro: '[G]After the backup' });
    await phone.syncNow();
    for (const [key, value] of backup) phone.storage.values.set(key, value);
    phone.errorCode = 'drive-offline';
    await phone.launchApp();
    await phone.editSong(songId, { chordPro: '[D]After the restore' });
    phone.errorCode = null;
    await phone.syncNow();
    expect(getTitles(phone)).toEqual(['Harbour', 'Harbour (conflict)']);
  });
});

describe('a .cho that was edited on a computer', () => {
  it('replaces the song on every device without a copy', async () => {
    const { drive, phone, tablet } = await createSyncedPair();
    editDriveFile(drive, '.cho', (text) =>
      text.replace('First', 'Edited').replaceAll('\n', '\r\n'),
    );
    await syncDevices(phone, tablet);
    expect(tablet.getState('songs').songs).toMatchObject([
      { title: 'Harbour', chordPro: '[C]Edited' },
    ]);
  });

  it('takes a second save from an editor that stayed open', async () => {
    const { drive, phone } = await createSyncedPair();
    const [{ text }] = drive.findFiles('.cho');
    for (const word of ['Second', 'Third']) {
      editDriveFile(drive, '.cho', () => text.replace('First', word));
      await phone.syncNow();
    }
    expect(phone.getState('songs').songs).toMatchObject([{ chordPro: '[C]Third' }]);
  });

  it('conflicts with an edit on the device', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Phone' });
    editDriveFile(drive, '.cho', (text) => text.replace('First', 'Computer'));
    await phone.syncNow();
    expect(phone.getState('songs').songs.map(({ chordPro }) => chordPro)).toEqual([
      '[C]Computer',
      '[G]Phone',
    ]);
  });

  it('survives an upload that is in flight', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    await phone.editSong(songId, { chordPro: '[G]Phone' });
    saveOnComputerBefore('upload', phone, drive);
    await phone.syncNow();
    expect(phone.getState('songs').songs).toMatchObject([
      { chordPro: '[C]Computer' },
      { chordPro: '[G]Phone' },
    ]);
  });

  it('becomes a conflict copy if its stamp was removed', async () => {
    const { drive, phone, songId } = await createSyncedPair();
    editDriveFile(drive, '.cho', () => '{title: Harbour}\n[Am]Rewritten');
    await phone.syncNow();
    expect(phone.getSong(songId).chordPro).toBe('[C]First');
    expect(getTitles(phone)).toEqual(['Harbour', 'Harbour (conflict)']);
  });
});
