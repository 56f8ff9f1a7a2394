import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionLabel } from '../../../components/ui/SectionLabel';

export function SyncExplanation() {
  return (
    <>
      <SectionLabel label="How it works" />
      <CardList>
        <ListRow
          icon="shield-checkmark"
          iconColor="success"
          title="No edit is lost"
          subtitle="If a song changes in two places, you get both versions."
        />
        <ListRow
          icon="folder"
          iconColor="warning"
          title="One folder, plain files"
          subtitle="Strumcue cannot see the rest of your drive."
        />
        <ListRow
          icon="musical-notes"
          iconColor="violet"
          title="Backing tracks stay here"
          subtitle="On another device, pick the audio file once."
        />
      </CardList>
    </>
  );
}
