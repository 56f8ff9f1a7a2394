import { shallow } from 'zustand/vanilla/shallow';
import { findBarIndex, getLoopRange } from './position';

/** The options of a silent player. docs/audio.md describes each. */
export const DEFAULT_PLAYER_OPTIONS = {
  speed: 1,
  loop: null,
  trainer: null,
  track: null,
  guitar: null,
  hasClick: false,
  countIn: 'off',
  outputDelayMs: 0,
};

/** Returns the player's `track` option for `song`. `record` is undefined if the file is missing. */
export function createTrackOption(song, record, isSampleAccurate) {
  return {
    id: song.backingTrackId,
    isMissing: record === undefined,
    durationMs: record?.durationMs ?? 0,
    offsetMs: song.trackOffsetMs,
    semitones: song.transpose - song.trackKeyOffset,
    isSampleAccurate,
  };
}

const hasSameTiming = (bars, otherBars) =>
  bars === otherBars ||
  (bars.length === otherBars.length &&
    bars.every(
      ({ durationMs, beatsPerBar }, index) =>
        durationMs === otherBars[index].durationMs && beatsPerBar === otherBars[index].beatsPerBar,
    ));

/** Returns whether a change of options alters the run. A capo change under a track does not. */
export function needsRestart(options, nextOptions, hasTrackSound) {
  const names = ['speed', 'loop', 'trainer', 'track', 'hasClick', 'outputDelayMs'];
  if (!hasTrackSound) names.push('guitar');
  return (
    !hasSameTiming(options.bars, nextOptions.bars) ||
    names.some((name) => !shallow(options[name], nextOptions[name]))
  );
}

// A track keeps its own position when the bars move beneath it. Otherwise the bar is kept.
function convertPosition(positionMs, options, nextOptions) {
  const [track, nextTrack] = [options.track, nextOptions.track];
  if (track && track.id === nextTrack?.id && !track.isMissing)
    return positionMs + track.offsetMs - nextTrack.offsetMs;
  const barIndex = findBarIndex(options.bars, positionMs);
  const [bar, nextBar] = [options.bars[barIndex], nextOptions.bars[barIndex]];
  if (!bar || !nextBar || positionMs < 0 || positionMs > bar.startMs + bar.durationMs) return null;
  return nextBar.startMs + ((positionMs - bar.startMs) / bar.durationMs) * nextBar.durationMs;
}

/** Returns `positionMs` under `nextOptions`. A new loop that does not contain it moves it there. */
export function mapPosition(positionMs, options, nextOptions) {
  if (positionMs === null) return null;
  const nextMs = convertPosition(positionMs, options, nextOptions);
  if (nextMs === null || !nextOptions.loop || shallow(options.loop, nextOptions.loop))
    return nextMs;
  const { startMs, endMs } = getLoopRange(nextOptions.bars, nextOptions.loop);
  return nextMs < startMs || nextMs >= endMs ? startMs : nextMs;
}
