import { PLANS } from '../../../constants/plans';
import { useAppStore } from '../../../contexts/StoresContext';

/** Returns the plan's name and cap, the library's size, and `roomCount`, the songs that still fit. */
export function useSongRoom() {
  const { name, songCap } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  const songCount = useAppStore('songs', ({ songs }) => songs.length);
  return { planName: name, songCap, songCount, roomCount: Math.max(songCap - songCount, 0) };
}
