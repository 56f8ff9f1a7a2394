import { useEffect, useRef, useState } from 'react';
import { Note } from 'tonal';
import { useServices } from '../../contexts/ServicesContext';
import { useHaptics } from '../../hooks/useHaptics';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { usePitch } from '../../hooks/usePitch';
import { advanceProgress, createReading, INITIAL_PROGRESS } from '../../lib/tuner/readings';

const REFERENCE_TONE_MS = 2000;

// Returns `[isSounding, playTone]`. A new tone replaces the previous one.
function useReferenceTone() {
  const { synthesizer } = useServices();
  const [tone, setTone] = useState(null);
  useEffect(() => {
    if (!tone) return undefined;
    const stopTone = synthesizer.playNotes([Note.midi(tone.note)], { intervalMs: 0 });
    const timerId = setTimeout(() => setTone(null), REFERENCE_TONE_MS);
    return () => {
      clearTimeout(timerId);
      stopTone();
    };
  }, [tone, synthesizer]);
  return [tone !== null, (note) => setTone({ note })];
}

/** Returns the tuner's state and commands for the open strings `notes`. */
export function useTuner(notes) {
  const playHaptic = useHaptics();
  // null selects the nearest string automatically.
  const [chosenIndex, setChosenIndex] = useState(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [isToneSounding, playTone] = useReferenceTone();

  // The microphone hears the reference tone, which must not count as the guitar.
  const readPitch = (pitch) =>
    pitch && !isToneSounding ? createReading(pitch, notes, chosenIndex) : null;
  const { status, pitch, retryListening } = usePitch({
    isEnabled: true,
    onPitch: (nextPitch) =>
      setProgress((current) => advanceProgress(current, readPitch(nextPitch))),
  });
  useKeepAwake(status === 'listening');

  const { tunedIndexes } = progress;
  const previousCountRef = useRef(0);
  useEffect(() => {
    if (tunedIndexes.length > previousCountRef.current) playHaptic('success');
    previousCountRef.current = tunedIndexes.length;
  }, [tunedIndexes.length, playHaptic]);

  return {
    status,
    reading: readPitch(pitch),
    chosenIndex,
    tunedIndexes,
    isToneSounding,
    retryListening,
    resetProgress: () => setProgress(INITIAL_PROGRESS),
    setAutomatic: (isAutomatic) => setChosenIndex(isAutomatic ? null : (progress.stringIndex ?? 0)),
    chooseString(stringIndex) {
      setChosenIndex(stringIndex);
      playTone(notes[stringIndex]);
    },
  };
}
