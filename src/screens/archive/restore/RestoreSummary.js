import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { CardList } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatRemainingCapacity } from '../../../lib/archive/restoreSummaries';
import { findExceededCounts } from '../../../lib/archive/reviewArchive';
import { formatCount, joinDetails } from '../../../lib/format';
import { ArchiveCard } from '../ArchiveCard';

function getCardTexts({ scope, setlists, exportedAt, songs, audioEntriesByTrackId }) {
  const date = format(exportedAt, 'd MMMM yyyy');
  const trackCount = audioEntriesByTrackId.size;
  const subtitle = joinDetails(
    formatCount(songs.length, 'song'),
    trackCount > 0 && formatCount(trackCount, 'backing track'),
  );
  if (scope === 'setlist')
    return { label: 'Shared setlist', title: setlists[0]?.name ?? date, subtitle };
  return { label: 'Library export', title: date, subtitle };
}

export function RestoreSummary({
  archive,
  review,
  tier,
  includesLearning,
  onIncludesLearningChange,
}) {
  const navigation = useNavigation();
  const exceededCounts = findExceededCounts(review, () => true);
  const { number, count } = archive.part;
  return (
    <Column gap="md">
      <ArchiveCard {...getCardTexts(archive)} songs={archive.songs} />
      {count > 1 && (
        <Notice
          message={`This is part ${number} of ${count}. Restore the other parts too, in any order.`}
        />
      )}
      {exceededCounts && (
        <Notice
          tone="warning"
          message={`${formatRemainingCapacity(tier, review, exceededCounts)} Choose what fits, or move up a plan.`}
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Plans', exceededCounts),
          }}
        />
      )}
      {review.songs.items.some(({ status }) => status === 'updated') && (
        <Notice message="When a song is replaced, your version moves to Recently deleted." />
      )}
      {review.hasNewLearningRecords && (
        <CardList>
          <SwitchRow
            icon="school"
            iconColor="violet"
            title="Lessons and progress"
            subtitle="Added to what you have"
            isOn={includesLearning}
            onChange={onIncludesLearningChange}
          />
        </CardList>
      )}
    </Column>
  );
}
