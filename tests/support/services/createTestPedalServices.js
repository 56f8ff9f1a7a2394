import { useEffect } from 'react';

/** `pedals.pressKey(key)` sends a key to the mounted listeners. */
export function createTestPedalServices() {
  const listeners = new Set();
  function PedalListener({ onKeyPress }) {
    useEffect(() => {
      listeners.add(onKeyPress);
      return () => listeners.delete(onKeyPress);
    }, [onKeyPress]);
    return null;
  }
  return {
    pedals: { PedalListener, pressKey: (key) => listeners.forEach((listener) => listener(key)) },
  };
}
