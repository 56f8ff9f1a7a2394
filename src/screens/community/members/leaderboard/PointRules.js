import { CardList } from '../../../../components/ui/Card';
import { ListRow } from '../../../../components/ui/ListRow';
import { SectionLabel } from '../../../../components/ui/SectionLabel';

export function PointRules() {
  return (
    <>
      <SectionLabel label="How to earn points" />
      <CardList>
        <ListRow
          icon="school-outline"
          iconColor="success"
          title="10 for a lesson"
          subtitle="Each course or assigned lesson that you pass."
        />
        <ListRow
          icon="copy-outline"
          iconColor="violet"
          title="5 for a copy"
          subtitle="Each player who copies one of your arrangements."
        />
      </CardList>
    </>
  );
}
