import { mapSections } from '../../lib/archive/recordSections';

/** Returns `{ songs, setlists, records }`: everything in `stores` that an export can hold. */
export function readLibrary(stores) {
  const exportRecords = (name) => stores[name].getState().exportRecords();
  return {
    songs: exportRecords('songs'),
    setlists: exportRecords('setlists'),
    records: mapSections(({ name }) => exportRecords(name)),
  };
}

/** Resolves to the stored file of each of `tracks` whose audio is on the device, by id. */
export async function readMediaByTrackId(mediaStore, tracks) {
  const pairs = await Promise.all(tracks.map(async ({ id }) => [id, await mediaStore.get(id)]));
  return new Map(pairs.filter(([, media]) => media));
}
