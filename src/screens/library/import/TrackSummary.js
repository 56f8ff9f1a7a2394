import { SummaryCard } from '../../../components/SummaryCard';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { joinDetails } from '../../../lib/format';

/** Names the audio `file` by its `tags`, and lists the steps of pairing it. */
export function TrackSummary({ file, tags }) {
  return (
    <>
      <SummaryCard
        label="Backing track"
        title={tags.title ?? file.name}
        subtitle={joinDetails(tags.artist, tags.title && file.name) || 'Audio file'}
      />
      <CardList>
        <ListRow icon="musical-notes" title="Choose its song" subtitle="One track for each song" />
        <ListRow
          icon="flag"
          iconColor="warning"
          title="Then mark bar 1"
          subtitle="So that the chart follows the track"
        />
      </CardList>
    </>
  );
}
