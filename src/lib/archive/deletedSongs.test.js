import { millisecondsInDay } from 'date-fns/constants';
import { createTestSong } from '../../../tests/support/songFixtures';
import { listDeletedSongs } from './deletedSongs';

const NOW_MS = Date.UTC(2027, 2, 1);

const createDeletedSong = (ageInDays) =>
  createTestSong({
    id: `age-${ageInDays}`,
    deleted: true,
    updatedAt: NOW_MS - ageInDays * millisecondsInDay,
  });
const listSongs = (songs) =>
  listDeletedSongs(new Map(songs.map((song) => [song.id, song])), NOW_MS);

it('counts the remaining days, latest deletion first', () => {
  expect(
    listSongs([29.5, 0, 10].map(createDeletedSong)).map(
      ({ remainingDayCount }) => remainingDayCount,
    ),
  ).toEqual([30, 20, 1]);
});

it('omits songs in the library and songs past retention', () => {
  expect(listSongs([createTestSong(), createDeletedSong(30.5)])).toEqual([]);
});
