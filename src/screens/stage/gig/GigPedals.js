import { useEffect, useRef, useState } from 'react';
import { durationsMs } from '../../../constants/tokens';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../contexts/StoresContext';
import { getPedalCommand } from '../../../lib/stage/chartJumps';
import { isBounce } from '../../../lib/stage/pedals';
import { useGig } from './GigContext';

// A sheet's modal holds the keyboard focus until its exit animation has finished.
const SHEET_DISMISSAL_MS = 2 * durationsMs.exit;

/** Runs the action of each pedal press, also while the screen is locked, unless `isCovered` by a sheet. */
export function GigPedals({ isCovered }) {
  const gig = useGig();
  const { clock, pedals } = useServices();
  const bindings = useAppStore('settings', (settings) => settings.pedalBindings);
  const lastPressRef = useRef(null);
  const [isListening, setIsListening] = useState(true);
  if (isCovered && isListening) setIsListening(false);
  useEffect(() => {
    if (isCovered || isListening) return undefined;
    const timerId = setTimeout(() => setIsListening(true), SHEET_DISMISSAL_MS);
    return () => clearTimeout(timerId);
  }, [isCovered, isListening]);

  function requestSongChange(direction) {
    if (!gig.canChangeSong(direction)) return;
    if (gig.prompt === direction) gig.changeSong(direction);
    else gig.showPrompt(direction);
  }

  function handleKeyPress(key) {
    const press = { key, timeMs: clock.getMonotonicMs() };
    if (!bindings[key] || isBounce(press, lastPressRef.current)) return;
    lastPressRef.current = press;
    const { chart, hasEnded, player } = gig;
    const command = getPedalCommand(bindings[key], {
      chart,
      hasEnded,
      barIndex: player.getState().barIndex,
    });
    if (command.type === 'changeSong') {
      requestSongChange(command.direction);
      return;
    }
    gig.showPrompt(null);
    if (command.type === 'seek') gig.continueFromBar(command.barIndex);
    else gig.togglePlayback();
  }

  return isListening && <pedals.PedalListener onKeyPress={handleKeyPress} />;
}
