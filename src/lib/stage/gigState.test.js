import { createTestSetlist } from '../../../tests/support/setlistFixtures';
import {
  addPlayedSong,
  createCue,
  createGigState,
  findResumeEntry,
  getAdjacentCue,
  getRequestCue,
} from './gigState';

const MS_PER_HOUR = 60 * 60 * 1000;
const SETLISTS_BY_ID = new Map([['Friday', createTestSetlist({ entries: ['a', 'b'] })]]);

const createGig = (startIndex) => createGigState({ setlistId: 'Friday', startIndex }, 0);
const returnFromRequest = (cue) => getAdjacentCue(cue, 'next', 2);

it('has no cue before the first song', () => {
  expect(getAdjacentCue(createCue(0), 'previous', 2)).toBeNull();
});

it('has no cue after the summary', () => {
  expect(getAdjacentCue(createCue(2), 'next', 2)).toBeNull();
});

it('returns from two requests to the bar at which the set was left', () => {
  const firstCue = getRequestCue(createCue(1), 'x', { barIndex: 5, hasEnded: false });
  const secondCue = getRequestCue(firstCue, 'y', { barIndex: 9, hasEnded: true });
  expect(returnFromRequest(secondCue)).toEqual({ ...createCue(1), barIndex: 5 });
});

it('returns from a request to the next song if the previous one had ended', () => {
  expect(
    returnFromRequest(getRequestCue(createCue(0), 'x', { barIndex: 7, hasEnded: true })),
  ).toEqual(createCue(1));
});

it('counts an entry that is played twice once', () => {
  const item = { id: 'entry-0', title: 'a' };
  expect(addPlayedSong(addPlayedSong(createGig(0), item), item).playedSongs).toHaveLength(1);
});

describe('findResumeEntry', () => {
  it('returns the entry that was on screen', () => {
    expect(findResumeEntry(createGig(1), SETLISTS_BY_ID, MS_PER_HOUR).songId).toBe('b');
  });

  it('returns undefined for a gig of the day before', () => {
    expect(findResumeEntry(createGig(1), SETLISTS_BY_ID, 24 * MS_PER_HOUR)).toBeUndefined();
  });

  it('returns undefined after the last song', () => {
    expect(findResumeEntry(createGig(2), SETLISTS_BY_ID, 0)).toBeUndefined();
  });
});
