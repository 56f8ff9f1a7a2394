import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

/**
 * Plays one `audio` (docs/lesson-format.md) at a time, and stops when the screen loses focus.
 * `playingKey` is the `key` that was given to `playAudio` until that audio ends, or else null.
 * `onEnd` is not called for audio that was stopped or replaced.
 */
export function useLessonAudio() {
  const { synthesizer } = useServices();
  const [playingKey, setPlayingKey] = useState(null);
  const stopFunctionsRef = useRef([]);

  const stopAudio = useCallback(() => {
    for (const stopSound of stopFunctionsRef.current.splice(0)) stopSound();
    setPlayingKey(null);
  }, []);
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));

  function playAudio({ strums, clicks, durationMs }, key, onEnd) {
    stopAudio();
    const stopFunctions = stopFunctionsRef.current;
    function scheduleTask(runTask, delayMs) {
      const timerId = setTimeout(runTask, delayMs);
      stopFunctions.push(() => clearTimeout(timerId));
    }
    if (clicks) stopFunctions.push(synthesizer.playClicks(clicks));
    for (const { atMs, midiNotes, intervalMs } of strums) {
      scheduleTask(
        () => stopFunctions.push(synthesizer.playNotes(midiNotes, { intervalMs })),
        atMs,
      );
    }
    scheduleTask(() => {
      setPlayingKey(null);
      onEnd?.();
    }, durationMs);
    setPlayingKey(key);
  }

  function playNotes(midiNotes, intervalMs = 0) {
    stopAudio();
    stopFunctionsRef.current.push(synthesizer.playNotes(midiNotes, { intervalMs }));
  }

  const toggleAudio = (audio, key) => (playingKey === key ? stopAudio() : playAudio(audio, key));
  return { playingKey, playAudio, toggleAudio, playNotes, stopAudio };
}
