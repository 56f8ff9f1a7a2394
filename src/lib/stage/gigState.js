import { z } from 'zod';
import { createEntry } from './setlists';

const RESUME_TIMEOUT_MS = 6 * 60 * 60 * 1000;

/**
 * A gig plays the setlist `setlistId`, or the one song `songId`. `cue.index` is the entry on screen,
 * and equals the entry count once the set is over. While `cue.requestSongId` is on screen,
 * `cue.index` and `cue.barIndex` are where the set continues.
 */
export const gigStateSchema = z.object({
  setlistId: z.string().nullable(),
  songId: z.string().nullable(),
  startedAt: z.number(),
  cue: z.object({
    index: z.int().min(0),
    barIndex: z.int().min(0),
    requestSongId: z.string().nullable(),
  }),
  playedSongs: z.array(z.object({ id: z.string(), title: z.string(), isRequest: z.boolean() })),
});

export const createCue = (index) => ({ index, barIndex: 0, requestSongId: null });

export function createGigState({ setlistId = null, songId = null, startIndex = 0 }, nowMs) {
  return { setlistId, songId, startedAt: nowMs, cue: createCue(startIndex), playedSongs: [] };
}

export function getGigEntries({ setlistId, songId }, setlistsById) {
  return setlistId === null
    ? [createEntry(songId, songId)]
    : (setlistsById.get(setlistId)?.entries ?? []);
}

/** Returns the entry that `cue` puts on screen, or undefined once the set is over. */
export function getCueEntry({ index, requestSongId }, entries) {
  return requestSongId === null
    ? entries[index]
    : createEntry(`request-${requestSongId}`, requestSongId);
}

/** Returns the cue in `direction` ("next" or "previous"), or null. Both lead from a request to the set. */
export function getAdjacentCue(cue, direction, entryCount) {
  if (cue.requestSongId !== null) return { ...cue, requestSongId: null };
  const index = cue.index + (direction === 'next' ? 1 : -1);
  return index >= 0 && index <= entryCount ? createCue(index) : null;
}

/** Returns the cue of a request. The set continues at `barIndex`, or at its next song if `hasEnded`. */
export function getRequestCue(cue, requestSongId, { barIndex, hasEnded }) {
  if (cue.requestSongId !== null) return { ...cue, requestSongId };
  return hasEnded
    ? { ...createCue(cue.index + 1), requestSongId }
    : { ...cue, barIndex, requestSongId };
}

/** Returns `gig` with `item`, which is on screen, among its played songs. */
export function addPlayedSong(gig, { id, title }) {
  if (gig.playedSongs.some((song) => song.id === id)) return gig;
  return {
    ...gig,
    playedSongs: [...gig.playedSongs, { id, title, isRequest: gig.cue.requestSongId !== null }],
  };
}

/** Returns the entry at which an interrupted `gig` resumes, or undefined if it is too old or over. */
export function findResumeEntry(gig, setlistsById, nowMs) {
  if (nowMs - gig.startedAt > RESUME_TIMEOUT_MS) return undefined;
  return getCueEntry(gig.cue, getGigEntries(gig, setlistsById));
}
