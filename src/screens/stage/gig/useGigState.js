import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { createChartCache } from '../../../lib/chart/createChartCache';
import { BLANK_DRAFT } from '../../../lib/library/songs';
import {
  addPlayedSong,
  createCue,
  createGigState,
  getAdjacentCue,
  getCueEntry,
  getGigEntries,
  getRequestCue,
} from '../../../lib/stage/gigState';
import { getTotalDurationMs, resolveEntry } from '../../../lib/stage/setlistItems';
import { useGigPlayback } from './useGigPlayback';
import { useGigPrompt } from './useGigPrompt';

// A song that stayed on screen this long was played, even if its chart never moved.
const MIN_PLAYED_MS = 30000;

/** Returns the state and commands of gig mode. `item` is the song on screen, if the set is not over. */
export function useGigState(params) {
  const { clock } = useServices();
  const { saveGig } = useStoreActions('gig');
  const setlistsById = useAppStore('setlists', (state) => state.setlistsById);
  const songsById = useAppStore('songs', (state) => state.songsById);
  const [state, setState] = useState(
    () => params.resumedGig ?? createGigState(params, clock.getTimestampMs()),
  );
  const [isLocked, setIsLocked] = useState(false);
  const { cue, setlistId, songId } = state;

  const entries = useMemo(
    () => getGigEntries({ setlistId, songId }, setlistsById),
    [setlistId, songId, setlistsById],
  );
  const items = useMemo(
    () => entries.map((entry) => resolveEntry(entry, songsById)),
    [entries, songsById],
  );
  const item = useMemo(
    () =>
      cue.requestSongId === null
        ? items[cue.index]
        : resolveEntry(getCueEntry(cue, entries), songsById),
    [cue, entries, items, songsById],
  );
  const [getChart] = useState(createChartCache);
  const chart = getChart(item?.song ?? BLANK_DRAFT);
  const playback = useGigPlayback(item?.song, chart, cue);
  const { prompt, showPrompt } = useGigPrompt();

  const shownAtMsRef = useRef(0);
  useEffect(() => {
    shownAtMsRef.current = clock.getMonotonicMs();
    saveGig(state);
  }, [clock, saveGig, state]);

  function moveToCue(nextCue) {
    const { isPlaying, barIndex, pausePlayback, seekToTop } = playback.player.getState();
    const wasPlayed =
      item?.song &&
      (isPlaying || barIndex > 0 || clock.getMonotonicMs() - shownAtMsRef.current >= MIN_PLAYED_MS);
    pausePlayback();
    // The next chart would otherwise render first at this song's bar.
    seekToTop();
    showPrompt(null);
    setState({ ...(wasPlayed ? addPlayedSong(state, item) : state), cue: nextCue });
    // The summary has no lock button.
    if (!getCueEntry(nextCue, entries)) setIsLocked(false);
  }

  const getCue = (direction) => getAdjacentCue(cue, direction, entries.length);
  return {
    ...playback,
    state,
    items,
    item,
    chart,
    getChart,
    name: setlistsById.get(setlistId)?.name,
    durationMs: getTotalDurationMs(items),
    isRequest: cue.requestSongId !== null,
    nextItem: items[getCue('next')?.index],
    isLocked,
    setIsLocked,
    prompt,
    showPrompt,
    canChangeSong: (direction) => getCue(direction) !== null,
    changeSong: (direction) => moveToCue(getCue(direction)),
    openEntry: (index) => moveToCue(createCue(index)),
    openRequest(requestSongId) {
      const { barIndex } = playback.player.getState();
      moveToCue(getRequestCue(cue, requestSongId, { barIndex, hasEnded: playback.hasEnded }));
    },
  };
}
