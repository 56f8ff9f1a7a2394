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
  const playbackRef = useRef(null);

  const stopAudio = useCallback(() => {
    playbackRef.current?.stopSound();
    clearTimeout(playbackRef.current?.endTimerId);
    playbackRef.current = null;
    setPlayingKey(null);
  }, []);
  useFocusEffect(useCallback(() => stopAudio, [stopAudio]));

  function playAudio(audio, key, onEnd) {
    function handleEnd() {
      setPlayingKey(null);
      onEnd?.();
    }
    stopAudio();
    playbackRef.current = {
      stopSound: synthesizer.playPassage(audio),
      endTimerId: setTimeout(handleEnd, audio.durationMs),
    };
    setPlayingKey(key);
  }

  function playNotes(midiNotes, intervalMs = 0) {
    stopAudio();
    playbackRef.current = { stopSound: synthesizer.playNotes(midiNotes, { intervalMs }) };
  }

  const toggleAudio = (audio, key) => (playingKey === key ? stopAudio() : playAudio(audio, key));
  return { playingKey, playAudio, toggleAudio, playNotes, stopAudio };
}
