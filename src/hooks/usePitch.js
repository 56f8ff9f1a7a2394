import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { createPitchTracker } from '../lib/tuner/createPitchTracker';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getIsInForeground = () => AppState.currentState !== 'background';

/**
 * Listens to the microphone while `isEnabled`, the screen is focused and the app is in the
 * foreground. Returns `{ status, pitch, retryListening }`. `status` is off, starting, listening,
 * refused or unavailable. `pitch` is `{ frequencyHz, midiNote, cents }`, or null while no note
 * sounds. The optional `onPitch(pitch)` receives the same value for every frame, about 20 a second.
 */
export function usePitch({ isEnabled, onPitch }) {
  const { microphone } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
  const isActive = isEnabled && isFocused && isInForeground;
  const [status, setStatus] = useState('starting');
  const [pitch, setPitch] = useState(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const promptedAttemptRef = useRef(null);

  const handlePitch = useEffectEvent((nextPitch) => {
    setPitch(nextPitch);
    onPitch?.(nextPitch);
  });

  useEffect(() => {
    if (!isActive) return undefined;
    // Android's permission prompt moves the app to the background, so prompting on each return to
    // the foreground would never end.
    const canPrompt = promptedAttemptRef.current !== attemptIndex;
    promptedAttemptRef.current = attemptIndex;
    const trackPitch = createPitchTracker();
    const stopListening = microphone.startListening({
      canPrompt,
      onStatus: setStatus,
      onSamples: (samples, sampleRate) => handlePitch(trackPitch(samples, sampleRate)),
    });
    return () => {
      stopListening();
      setStatus('starting');
      setPitch(null);
    };
  }, [isActive, attemptIndex, microphone]);

  return {
    status: isActive ? status : 'off',
    pitch: isActive && status === 'listening' ? pitch : null,
    retryListening: () => setAttemptIndex((index) => index + 1),
  };
}
