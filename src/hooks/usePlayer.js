import { useFocusEffect } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../contexts/StoresContext';
import { createTrackOption } from '../lib/playback/playerOptions';
import { createPlayer } from '../stores/createPlayer';
import { useSongTrack } from './useSongTrack';

/**
 * Returns a player (createPlayer) for `chart`, which pauses on leaving the screen. Without `sound`
 * it is silent. `sound` is `{ hasTrack, hasGuitar, hasClick, countIn, isSampleAccurate }`, where
 * `countIn` is "off", "silent" or "audible". `trainer` is `{ step, targetSpeed, onStep }`.
 */
export function usePlayer({ song, chart, speed, loop = null, trainer = null, sound = {} }) {
  const {
    hasTrack,
    hasGuitar,
    hasClick = false,
    countIn = 'off',
    isSampleAccurate = false,
  } = sound;
  const services = useServices();
  const { getTrackUri } = useStoreActions('tracks');
  const outputDelayMs = useAppStore('settings', (settings) => settings.outputDelayMs);
  const { track: record, isMissing } = useSongTrack(song);

  const options = useMemo(
    () => ({
      bars: chart.bars,
      speed,
      loop,
      trainer,
      hasClick,
      countIn,
      outputDelayMs,
      guitar: hasGuitar && song ? { chart, capo: song.capo } : null,
      track:
        hasTrack && song?.backingTrackId
          ? createTrackOption(song, isMissing ? undefined : record, isSampleAccurate)
          : null,
    }),
    [
      chart,
      countIn,
      hasClick,
      hasGuitar,
      hasTrack,
      isMissing,
      isSampleAccurate,
      loop,
      outputDelayMs,
      record,
      song,
      speed,
      trainer,
    ],
  );
  const [player] = useState(() => createPlayer({ ...services, getTrackUri }, options));
  useLayoutEffect(() => player.getState().setOptions(options), [player, options]);
  useFocusEffect(player.getState().activatePlayer);
  return player;
}
