import { PLANS } from '../../constants/plans';

const FEATURE_LABELS = { sync: 'Cloud drive sync', teach: 'Teaching', community: 'Community' };

const describeCap = (cap, noun) => `${cap === Infinity ? 'Unlimited' : cap} ${noun}`;

/** Returns `{ label, isIncluded }` for the caps of `tier` and for every feature of any plan. */
export function listBenefits(tier) {
  const { songCap, setlistCap, features } = PLANS[tier];
  return [
    { label: describeCap(songCap, 'songs'), isIncluded: true },
    { label: describeCap(setlistCap, 'setlists'), isIncluded: true },
    ...Object.entries(FEATURE_LABELS).map(([feature, label]) => ({
      label,
      isIncluded: features.includes(feature),
    })),
  ];
}
