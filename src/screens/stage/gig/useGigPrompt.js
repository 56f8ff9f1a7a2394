import { useEffect, useState } from 'react';
import { CONFIRMATION_TIMEOUT_MS } from '../../../lib/stage/pedals';

/** Returns the `prompt` on screen, which clears itself: "next", "previous", "unlock" or null. */
export function useGigPrompt() {
  const [prompt, showPrompt] = useState(null);
  useEffect(() => {
    if (!prompt) return undefined;
    const timerId = setTimeout(() => showPrompt(null), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [prompt]);
  return { prompt, showPrompt };
}
