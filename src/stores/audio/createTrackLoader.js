import { selectTrackPlayer } from '../../lib/playback/selectTrackPlayer';

/**
 * Loads one track into the players that it needs, and keeps it there until `releaseTrack`.
 * `onStatus` receives "none", "loading", "ready", "missing", "unreadable" or "tooLongToShift".
 */
export function createTrackLoader({ trackPlayers, getTrackUri }, onStatus) {
  let trackId = null;
  // By player name: `{ status, loadedTrack, promise }`.
  let entries = {};
  let currentEntry = null;

  async function fillEntry(entry, id, playerName) {
    try {
      const uri = await getTrackUri(id);
      entry.loadedTrack = uri && (await trackPlayers[playerName].loadTrack(uri));
      entry.status = uri ? 'ready' : 'missing';
    } catch (error) {
      console.warn(`The ${playerName} player failed to load track ${id}`, error);
      entry.status = 'unreadable';
    }
    if (entry === currentEntry) onStatus(entry.status);
    return entry.loadedTrack;
  }

  function releaseTrack() {
    for (const { promise } of Object.values(entries))
      promise.then((track) => track?.releaseTrack());
    entries = {};
    currentEntry = null;
  }

  function skipTrack(status) {
    releaseTrack();
    onStatus(status);
    return null;
  }

  return {
    releaseTrack,

    /** Returns null if `options` play no track, or else a promise of it, which is null on failure. */
    loadTrack(options) {
      const { track } = options;
      if (!track) return skipTrack('none');
      if (track.isMissing) return skipTrack('missing');
      const playerName = selectTrackPlayer(options);
      if (!playerName) return skipTrack('tooLongToShift');
      if (track.id !== trackId) releaseTrack();
      trackId = track.id;
      if (!entries[playerName]) {
        const entry = { status: 'loading', loadedTrack: null };
        entry.promise = fillEntry(entry, track.id, playerName);
        entries[playerName] = entry;
      }
      currentEntry = entries[playerName];
      onStatus(currentEntry.status);
      return currentEntry.promise;
    },
  };
}
