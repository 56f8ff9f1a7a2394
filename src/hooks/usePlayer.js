import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { createPlayer } from '../stores/createPlayer';

/** Returns a player for `chart` that follows `speed` and `loop`, and pauses on leaving the screen. */
export function usePlayer({ chart: { bars }, speed, loop }) {
  const services = useServices();
  const [player] = useState(() => createPlayer(services, { bars, speed, loop }));
  useLayoutEffect(
    () => player.getState().setOptions({ bars, speed, loop }),
    [player, bars, speed, loop],
  );
  useFocusEffect(useCallback(() => player.getState().pausePlayback, [player]));
  return player;
}
