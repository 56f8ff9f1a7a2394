import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

// `captureModifiers` adds the `repeat` flag. Without `preventReload`, R reloads a development build.
const LISTENER_OPTIONS = { captureModifiers: true, preventReload: true };

/**
 * Calls `onKeyPress(key)` for each press of a hardware key while mounted, except for key repeat.
 * It is a component because expo-key-event has only hooks. The library listens through a hidden
 * view that holds the focus, so mount it anew after a modal or a text field has taken the focus.
 */
export function PedalListener({ onKeyPress }) {
  const controlsRef = useRef(null);
  const controls = useKeyEventListener(({ key, repeat }) => {
    // On Android the library does not consume an arrow key, which moves the focus to a control.
    if (Platform.OS === 'android' && key.startsWith('Arrow')) {
      controlsRef.current.stopListening();
      controlsRef.current.startListening();
    }
    if (!repeat) onKeyPress(key);
  }, LISTENER_OPTIONS);
  useEffect(() => {
    controlsRef.current = controls;
  }, [controls]);
  return null;
}
