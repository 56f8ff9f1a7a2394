import { createMemoryDrive } from './createMemoryDrive';
import { createSyncDevice } from './createSyncDevice';

export const getTitles = (device) =>
  device
    .getState('songs')
    .songs.map(({ title }) => title)
    .sort();

export async function syncDevices(...devices) {
  for (const device of devices) await device.syncNow();
}

/**
 * Returns a `phone` and a `tablet` that both hold the song "Harbour" and are connected to `drive`.
 * The shared clock advances at each reading. `addDevice(name)` resolves to another connected device.
 */
export async function createSyncedPair(driveOptions) {
  let nowMs = Date.UTC(2027, 0, 1);
  const getTimestampMs = () => (nowMs += 1000);
  const drive = createMemoryDrive({ getTimestampMs, ...driveOptions });
  const otherDrive = createMemoryDrive({ getTimestampMs, isGoogleDrive: true });

  async function addDevice(name) {
    const device = createSyncDevice({
      name,
      drives: { dropbox: drive, gdrive: otherDrive },
      getTimestampMs,
    });
    await device.launchApp();
    await device.connectDrive();
    return device;
  }

  const phone = await addDevice('phone');
  const songId = await phone.addSong();
  await phone.syncNow();
  const tablet = await addDevice('tablet');
  const advanceClock = (durationMs) => {
    nowMs += durationMs;
  };
  return { drive, otherDrive, phone, tablet, songId, addDevice, advanceClock };
}

/** Replaces the text of the first file whose name ends with `suffix`, as a computer would. */
export function editDriveFile(drive, suffix, getText) {
  const [file] = drive.findFiles(suffix);
  drive.writeFile({ ...file, text: getText(file.text) });
}
