import { SummaryCard } from '../../../components/SummaryCard';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';

/** Says what sharing uploads, beside the song list of a split window. */
export function SharingSummary() {
  return (
    <>
      <SummaryCard
        label="Community"
        title="Share how you play it"
        subtitle="You check the chart before anything is uploaded."
      />
      <CardList>
        <ListRow
          icon="musical-notes"
          title="Chords, key, capo and timing"
          subtitle="Other players can copy them"
        />
        <ListRow icon="text" iconColor="violet" title="Lyrics" subtitle="Only if you choose to" />
        <ListRow
          icon="lock-closed"
          iconColor="accentSecondaryText"
          title="Backing track and loops"
          subtitle="Never shared"
        />
      </CardList>
    </>
  );
}
