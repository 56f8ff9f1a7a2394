import { listBarStrums } from '../../lib/audio/strumPattern';
import { findRunBar } from '../../lib/playback/planRun';

const STRING_INTERVAL_MS = 9;
// A sound this late is dropped: the run started after it, or the JavaScript thread stalled.
const MAX_LATENESS_MS = 20;

/** Synthesizes the notes of the first bar of `plan`, which would otherwise delay its first strum. */
export function prepareFirstStrums(synthesizer, plan, guitar) {
  const bar = findRunBar(plan, 0);
  if (!bar) return;
  for (const { midiNotes } of listBarStrums(guitar, bar.barIndex))
    synthesizer.prepareNotes(midiNotes);
}

/**
 * Returns `scheduleUntil(elapsedMs, originMs)`, which hands `channel` the count-in, clicks and
 * strums of `plan`, a bar at a time, for each bar that starts before `elapsedMs`. `originMs` is the
 * time on `audioOutput` at which the elapsed time is 0.
 */
export function createSoundScheduler(
  { audioOutput, channel },
  plan,
  { hasClick, guitar, countIn },
) {
  let pendingCountIn = countIn === 'audible' ? plan.countIn : null;
  let nextBar = findRunBar(plan, 0);

  function scheduleEvenly(startMs, intervalMs, items, scheduleItem) {
    items.forEach((item, index) => {
      const timeMs = startMs + index * intervalMs;
      if (timeMs >= audioOutput.getTimeMs() - MAX_LATENESS_MS) scheduleItem(item, timeMs);
    });
  }

  function scheduleClicks(startMs, beatMs, beatCount) {
    const accents = Array.from({ length: beatCount }, (_, index) => index === 0);
    scheduleEvenly(startMs, beatMs, accents, (isAccent, timeMs) =>
      channel.scheduleClick({ timeMs, isAccent }),
    );
  }

  function scheduleBar({ barIndex, startElapsedMs, endElapsedMs }, originMs) {
    const startMs = originMs + startElapsedMs;
    const barMs = endElapsedMs - startElapsedMs;
    const { beatsPerBar } = plan.bars[barIndex];
    if (hasClick) scheduleClicks(startMs, barMs / beatsPerBar, beatsPerBar);
    const strums = guitar ? listBarStrums(guitar, barIndex) : [];
    const durationMs = barMs / strums.length;
    scheduleEvenly(startMs, durationMs, strums, (strum, timeMs) =>
      channel.scheduleNotes({ ...strum, timeMs, durationMs, intervalMs: STRING_INTERVAL_MS }),
    );
  }

  return function scheduleUntil(elapsedMs, originMs) {
    if (pendingCountIn && pendingCountIn.startElapsedMs < elapsedMs) {
      const { startElapsedMs, beatMs, beatCount } = pendingCountIn;
      scheduleClicks(originMs + startElapsedMs, beatMs, beatCount);
      pendingCountIn = null;
    }
    while (nextBar && nextBar.startElapsedMs < elapsedMs) {
      scheduleBar(nextBar, originMs);
      nextBar = findRunBar(plan, nextBar.endElapsedMs);
    }
  };
}
