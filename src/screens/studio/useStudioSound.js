import { useSetting } from '../../hooks/useSetting';
import { useSongTrack } from '../../hooks/useSongTrack';

/**
 * Returns usePlayer's `sound` from the studio's settings, and the switch of the `accompaniment`,
 * which is the song's track or, without one, the guitar.
 */
export function useStudioSound(song) {
  const { hasTrack: isTrack, isMissing } = useSongTrack(song);
  const [isOn, saveIsOn] = useSetting(isTrack ? 'studioPlaysTrack' : 'studioPlaysGuitar');
  const [hasClick] = useSetting('studioPlaysClick');
  const [countsIn] = useSetting('studioCountsIn');
  return {
    sound: {
      // A missing track stays selected, so that the player reports it.
      hasTrack: isMissing || isOn,
      hasGuitar: !isTrack && isOn,
      hasClick,
      countIn: countsIn ? 'audible' : 'off',
    },
    accompaniment: { isTrack, isOn, saveIsOn },
  };
}
