import { memoizeWeakly } from '../memoize';
import { getKeyInfo } from '../music/keys';
import { wrapSemitones } from '../music/notes';
import { getSoundingKey } from '../music/songKeys';
import { foldText } from './searchSongs';

const LAST_CHARACTER = '\uffff';
const A_PITCH_CLASS = 9;

// Pads numbers so that "Psalm 23" precedes "Psalm 100". Intl.Collator is too slow on Hermes.
const getTextKey = (text) =>
  foldText(text)
    .replace(/^["“(¿¡]+/, '')
    .replace(/\d+/g, (digits) => digits.padStart(6, '0'));

const getTitleKey = memoizeWeakly((song) => getTextKey(song.title));

function getKeyRank(song) {
  const { pitchClass, isMinor } = getKeyInfo(getSoundingKey(song));
  return String(wrapSemitones(pitchClass - A_PITCH_CLASS) * 2 + Number(isMinor)).padStart(2, '0');
}

export const SORT_ORDERS = {
  title: { label: 'Title', shortLabel: 'A–Z', getSortKey: getTitleKey },
  artist: {
    label: 'Artist',
    shortLabel: 'Artist',
    getSortKey: (song) => `${getTextKey(song.artist ?? LAST_CHARACTER)}\n${getTitleKey(song)}`,
  },
  key: {
    label: 'Key',
    shortLabel: 'Key',
    getSortKey: (song) => getKeyRank(song) + getTitleKey(song),
  },
  added: { label: 'Recently added', shortLabel: 'Newest', getSortKey: (song) => -song.createdAt },
  changed: {
    label: 'Recently changed',
    shortLabel: 'Changed',
    getSortKey: (song) => -song.updatedAt,
  },
};

/** Returns a sorted copy of `songs`. `sortOrder` is a key of SORT_ORDERS. */
export function sortSongs(songs, sortOrder) {
  const { getSortKey } = SORT_ORDERS[sortOrder];
  return songs
    .map((song) => ({ song, sortKey: getSortKey(song) }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : Number(a.sortKey > b.sortKey)))
    .map(({ song }) => song);
}
