import { memoizeWeakly } from '../memoize';

const normalizeName = (name) => (name ?? '').toLowerCase().replace(/[\s_.,!?'’"“”()-]+/g, '');
const removeWhitespace = (text) => text.replace(/\s+/g, '');

const isSameArtist = (a, b) =>
  !a.artist || !b.artist || normalizeName(a.artist) === normalizeName(b.artist);

// The key and the capo are compared because they are fields, not part of the text.
const getContentKey = ({ title, originalKey, writtenCapo, chordPro }) =>
  [normalizeName(title), originalKey, writtenCapo, removeWhitespace(chordPro)].join('\n');

const getCachedContentKey = memoizeWeakly(getContentKey);

function groupByTitle(songs) {
  const songsByTitle = new Map();
  for (const song of songs) {
    const title = normalizeName(song.title);
    if (songsByTitle.has(title)) songsByTitle.get(title).push(song);
    else songsByTitle.set(title, [song]);
  }
  return songsByTitle;
}

/**
 * Returns a Map from the id of each duplicate among `items` to its kind: "identical" to one of
 * `librarySongs`, "repeated" from an earlier item, or, with other text, "sameTitle" as a library
 * song or "repeatedTitle" as an earlier item.
 */
export function findDuplicates(items, librarySongs) {
  const readableItems = items.filter((item) => item.draft);
  const songsByTitle = groupByTitle(librarySongs);
  const draftsByTitle = groupByTitle(readableItems.map(({ draft }) => draft));
  const seenKeys = new Set();
  const kindsById = new Map();
  for (const { id, draft } of readableItems) {
    const contentKey = getCachedContentKey(draft);
    const title = normalizeName(draft.title);
    const hasSameArtist = (song) => isSameArtist(song, draft);
    const sameTitleSongs = (songsByTitle.get(title) ?? []).filter(hasSameArtist);
    const firstVersion = draftsByTitle.get(title).find(hasSameArtist);
    if (sameTitleSongs.some((song) => getCachedContentKey(song) === contentKey))
      kindsById.set(id, 'identical');
    else if (seenKeys.has(contentKey)) kindsById.set(id, 'repeated');
    else if (sameTitleSongs.length > 0) kindsById.set(id, 'sameTitle');
    else if (firstVersion !== draft) kindsById.set(id, 'repeatedTitle');
    seenKeys.add(contentKey);
  }
  return kindsById;
}

/** Returns the ids of the `items` that add something: all but the exact copies in `duplicates`. */
export const listNewItemIds = (items, duplicates) =>
  items
    .filter(({ id }) => !['identical', 'repeated'].includes(duplicates.get(id)))
    .map(({ id }) => id);

const MIN_MATCHED_TITLE_LENGTH = 3;

/** Returns the `songs` whose title occurs in one of a track's `names`: its file name or title tag. */
export function findSongsForTrack(songs, names) {
  const trackNames = names.map(normalizeName);
  return songs.filter((song) => {
    const title = normalizeName(song.title);
    return (
      title.length >= MIN_MATCHED_TITLE_LENGTH && trackNames.some((name) => name.includes(title))
    );
  });
}
