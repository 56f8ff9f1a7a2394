import { createPlayedNoteDetector } from './createPlayedNoteDetector';

/** Each run is `[midiNote, frameCount]`. Returns the detected notes. */
function detectNotes(...runs) {
  const detectNote = createPlayedNoteDetector();
  const frames = runs.flatMap(([midiNote, frameCount]) => Array(frameCount).fill(midiNote));
  return frames.map(detectNote).filter((midiNote) => midiNote !== null);
}

it('detects a held note once', () => {
  expect(detectNotes([null, 10], [45, 30])).toEqual([45]);
});

it('ignores a short note', () => {
  expect(detectNotes([null, 10], [45, 3], [null, 10])).toEqual([]);
});

it('ignores the note that sounds when listening starts', () => {
  expect(detectNotes([null, 2], [45, 30], [47, 10])).toEqual([47]);
});
