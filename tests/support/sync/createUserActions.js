/**
 * Returns the simulation's user actions. Each takes a device and the writes that are in flight,
 * and resolves to whether it changed anything.
 */
export function createUserActions({ drive, history, pickItem }) {
  const withRecord = (storeName, runAction) => async (device) => {
    const record = pickItem(device.getState(storeName)[storeName]);
    if (record) await runAction(device, record);
    return record !== undefined;
  };
  const editSong = withRecord('songs', (device, { id, chordPro }) =>
    device.editSong(id, { chordPro: `${chordPro} ${history.createToken()}` }),
  );

  return {
    addSong: (device) => device.addSong({ chordPro: `[C]${history.createToken()}` }),
    editSong,
    // Several devices edit one song far more often than random picks would.
    async editFirstSong(device) {
      const [song] = device.getState('songs').songs;
      if (song)
        await device.editSong(song.id, { chordPro: `${song.chordPro} ${history.createToken()}` });
      return song !== undefined;
    },

    deleteSong: withRecord('songs', async (device, song) => {
      history.recordDeletion(song);
      await device.getState('songs').deleteSong(song.id);
      if (pickItem([true, false])) await device.getState('songs').eraseSongs([song.id]);
    }),

    changeSpeed: withRecord('songs', (device, { id }) =>
      device.getState('practice').updatePractice(id, { speed: pickItem([0.5, 0.75, 1]) }),
    ),

    async addSetlist(device) {
      const { id } = await device.getState('setlists').createSetlist('Friday');
      return device.getState('setlists').appendSongs(id, [history.createToken()]);
    },
    editSetlist: withRecord('setlists', (device, { id }) =>
      device.getState('setlists').appendSongs(id, [history.createToken()]),
    ),
    deleteSetlist: withRecord('setlists', (device, setlist) => {
      history.recordDeletion(setlist);
      return device.getState('setlists').deleteSetlist(setlist.id);
    }),

    // The in-memory Google Drive has no version history. googleDrive.test.js covers a save during a write.
    editOnComputer(device, heldWrites) {
      const file = pickItem(drive.findFiles('.cho'));
      if (!file || (drive.isGoogleDrive && heldWrites.some(({ id }) => id === file.id)))
        return false;
      const text = file.text.replace('\n# strumcue-sync', ` ${history.createToken()}$&`);
      return drive.writeFile({ ...file, text });
    },
  };
}
