import { AppText } from '../../../components/ui/AppText';
import { formatNumber } from '../../../lib/format';
import { useSongCapacity } from './useSongCapacity';

/** Says how `addedCount` more songs relate to the cap of the plan. */
export function CapHint({ addedCount }) {
  const { planName, songCap, songCount } = useSongCapacity();
  const totalCount = songCount + addedCount;
  if (songCap === Infinity) return null;
  return (
    <AppText
      variant="caption"
      color={totalCount > songCap ? 'warning' : 'textSecondary'}
      align="center"
    >
      {totalCount > songCap
        ? `This needs room for ${formatNumber(totalCount)} songs. Your ${planName} plan holds ${songCap}.`
        : `You will have ${totalCount} of ${songCap} songs on your ${planName} plan`}
    </AppText>
  );
}
