// Both are counts of pitch frames, of which there are about 20 a second.
const WARM_UP_FRAME_COUNT = 6;
const MIN_HELD_FRAME_COUNT = 5;

/**
 * Returns `detectNote(midiNote)`, which takes each frame's note (null for silence) and returns the
 * note once it has been held, or else null. A note that already sounds when listening starts is
 * the previous answer, and is ignored until it ends.
 */
export function createPlayedNoteDetector() {
  let frameCount = 0;
  let heldNote = null;
  let heldFrameCount = 0;

  return (midiNote) => {
    frameCount += 1;
    heldFrameCount = midiNote === heldNote ? heldFrameCount + 1 : 1;
    heldNote = midiNote;
    const hasStartedAfterWarmUp = frameCount - heldFrameCount >= WARM_UP_FRAME_COUNT;
    return hasStartedAfterWarmUp && heldFrameCount === MIN_HELD_FRAME_COUNT ? midiNote : null;
  };
}
