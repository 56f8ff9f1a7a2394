import { getTrainedSpeed, planRun } from '../../lib/playback/planRun';
import { createSoundScheduler, prepareFirstStrums } from './createSoundScheduler';

/** How far ahead of the clock sounds are scheduled, which is the longest stall that is inaudible. */
export const LOOKAHEAD_MS = 1500;
const MIN_START_DELAY_MS = 40;

/** Returns whether `options` produce any sound apart from the track. */
export const hasSynthesizedSound = ({ hasClick, guitar, countIn }) =>
  hasClick || guitar !== null || countIn === 'audible';

const getLeadInMs = (plan) => Math.max(-(plan.countIn?.startElapsedMs ?? 0), 0);

function startSilentRun({ clock }, plan, requestedOriginMs) {
  const originMs = requestedOriginMs ?? clock.getMonotonicMs() + getLeadInMs(plan);
  return {
    plan,
    originMs,
    getElapsedMs: () => clock.getMonotonicMs() - originMs,
    scheduleSounds() {},
    stopRun() {},
  };
}

function createTrackSource(loadedTrack, { startMs, speed, loopRange }, { offsetMs, semitones }) {
  return loadedTrack.createSource({
    positionMs: startMs + offsetMs,
    rate: speed,
    semitones,
    loopRange: loopRange && {
      startMs: loopRange.startMs + offsetMs,
      endMs: loopRange.endMs + offsetMs,
    },
  });
}

function startAudibleRun(
  { audioOutput, synthesizer },
  plan,
  { options, loadedTrack, requestedOriginMs },
) {
  // Both steps take time, so they precede the reading of the clock.
  const source = loadedTrack && createTrackSource(loadedTrack, plan, options.track);
  if (options.guitar) prepareFirstStrums(synthesizer, plan, options.guitar);

  const startDelayMs = MIN_START_DELAY_MS + Math.max(getLeadInMs(plan), source?.leadMs ?? 0);
  const originMs = Math.max(requestedOriginMs ?? 0, audioOutput.getTimeMs() + startDelayMs);
  source?.startSource({ startTimeMs: originMs, stopTimeMs: originMs + plan.endElapsedMs });
  const channel = synthesizer.openChannel();
  const scheduleUntil = createSoundScheduler({ audioOutput, channel }, plan, options);
  const getTrackOriginMs = () => originMs + (source?.getLagMs() ?? 0);

  return {
    plan,
    originMs,
    getElapsedMs: () => audioOutput.getTimeMs() - getTrackOriginMs() - options.outputDelayMs,
    scheduleSounds() {
      const trackOriginMs = getTrackOriginMs();
      scheduleUntil(audioOutput.getTimeMs() - trackOriginMs + LOOKAHEAD_MS, trackOriginMs);
    },
    stopRun() {
      source?.stopSource();
      channel.closeChannel();
    },
  };
}

/**
 * Starts a run (see planRun) on the audio clock, or on the monotonic clock if it is silent. The
 * guitar plays only without `loadedTrack`. With `originMs`, a time on that clock, the run starts
 * then rather than at once. `getElapsedMs` is the time of what the listener hears.
 */
export function startRun(
  services,
  playerOptions,
  { loadedTrack, positionMs, hasCountIn, originMs },
) {
  const options = { ...playerOptions, ...(loadedTrack ? { guitar: null } : { track: null }) };
  const isSinglePass = getTrainedSpeed(options) !== null || loadedTrack?.canLoop === false;
  const plan = planRun(options, { positionMs, hasCountIn, isSinglePass });
  return loadedTrack || hasSynthesizedSound(options)
    ? startAudibleRun(services, plan, { options, loadedTrack, requestedOriginMs: originMs })
    : startSilentRun(services, plan, originMs);
}
