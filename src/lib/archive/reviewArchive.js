import { PLANS } from '../../constants/plans';
import { selectNewerRecords } from '../selectNewerRecords';
import { getSongMergeStatus } from '../library/mergeSongs';
import { sortSongs } from '../library/sortSongs';
import { LEARNING_SECTIONS } from './recordSections';

const SELECTABLE_STATUSES = ['added', 'updated'];

function getSetlistMergeStatus(local, incoming) {
  if (!local || local.deleted) return 'added';
  if (incoming.updatedAt === local.updatedAt) return 'unchanged';
  return incoming.updatedAt > local.updatedAt ? 'updated' : 'kept';
}

// A bandmate's version of a song that comes without a track leaves the user's own track attached.
function keepLocalTrack(incoming, local) {
  if (incoming.backingTrackId !== null || !local) return incoming;
  const { backingTrackId, trackOffsetMs, trackKeyOffset } = local;
  return { ...incoming, backingTrackId, trackOffsetMs, trackKeyOffset };
}

function createGroup(kind, records, localRecords, getStatus, cap) {
  const localById = new Map(localRecords.map((record) => [record.id, record]));
  const items = records.map((record) => {
    const localRecord = localById.get(record.id);
    const status = getStatus(localRecord, record);
    return {
      key: `${kind}/${record.id}`,
      kind,
      record,
      localRecord,
      status,
      isSelectable: SELECTABLE_STATUSES.includes(status),
    };
  });
  return {
    items,
    localCount: localRecords.length,
    remainingCount: Math.max(cap - localRecords.length, 0),
  };
}

function hasNewPractice(archive, library, localSongsById) {
  const localById = new Map(library.records.practice.map((record) => [record.id, record]));
  return selectNewerRecords(localById, archive.records.practice).some(({ id }) =>
    localSongsById.has(id),
  );
}

function hasNewLearningRecords(archive, library) {
  return LEARNING_SECTIONS.some(({ name }) => {
    const localTexts = new Set(library.records[name].map((record) => JSON.stringify(record)));
    return archive.records[name].some((record) => !localTexts.has(JSON.stringify(record)));
  });
}

/**
 * Compares `archive` (readArchive) with `library`. `songs` and `setlists` are each
 * `{ items, localCount, remainingCount }`, where `remainingCount` is how many more the plan holds. An item is
 * `{ key, kind, record, localRecord, status, isSelectable }`; see getSongMergeStatus for `status`.
 */
export function reviewArchive(archive, library, tier) {
  const { songCap, setlistCap } = PLANS[tier];
  const localSongsById = new Map(library.songs.map((song) => [song.id, song]));
  const songs =
    archive.scope === 'setlist'
      ? archive.songs.map((song) => keepLocalTrack(song, localSongsById.get(song.id)))
      : archive.songs;
  return {
    songs: createGroup(
      'song',
      sortSongs(songs, 'title'),
      library.songs,
      getSongMergeStatus,
      songCap,
    ),
    setlists: createGroup(
      'setlist',
      archive.setlists,
      library.setlists,
      getSetlistMergeStatus,
      setlistCap,
    ),
    hasNewPractice: hasNewPractice(archive, library, localSongsById),
    hasNewLearningRecords: hasNewLearningRecords(archive, library),
  };
}

const listAddedItems = ({ items }) => items.filter(({ status }) => status === 'added');

function selectFittingItems(group, isPreferred = () => false) {
  const addedItems = listAddedItems(group).sort((a, b) => isPreferred(b) - isPreferred(a));
  return [
    ...group.items.filter(({ status }) => status === 'updated'),
    ...addedItems.slice(0, group.remainingCount),
  ];
}

/** Returns the keys of every update, and of the additions that the plan holds, setlist songs first. */
export function getDefaultSelection({ songs, setlists }) {
  const setlistItems = selectFittingItems(setlists);
  const setlistSongIds = new Set(
    setlistItems.flatMap(({ record }) => record.entries.map(({ songId }) => songId)),
  );
  const songItems = selectFittingItems(songs, ({ record }) => setlistSongIds.has(record.id));
  return new Set([...setlistItems, ...songItems].map(({ key }) => key));
}

/**
 * Returns `{ songCount, setlistCount }`, the requirement of a PlanLimitError, with only the counts
 * that adding the items for which `isAdded(item)` would take past the plan. Null if all of them fit.
 */
export function findExceededCounts({ songs, setlists }, isAdded) {
  const exceededCounts = Object.entries({ songCount: songs, setlistCount: setlists }).flatMap(
    ([name, group]) => {
      const addedCount = listAddedItems(group).filter(isAdded).length;
      return addedCount > group.remainingCount ? [[name, group.localCount + addedCount]] : [];
    },
  );
  return exceededCounts.length > 0 ? Object.fromEntries(exceededCounts) : null;
}
