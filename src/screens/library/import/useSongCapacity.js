import { PLANS } from '../../../constants/plans';
import { useAppStore } from '../../../contexts/StoresContext';

/** Returns the plan's name and cap, the library's size, and `remainingCount`, the songs that still fit. */
export function useSongCapacity() {
  const { name, songCap } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  const songCount = useAppStore('songs', ({ songs }) => songs.length);
  return { planName: name, songCap, songCount, remainingCount: Math.max(songCap - songCount, 0) };
}
