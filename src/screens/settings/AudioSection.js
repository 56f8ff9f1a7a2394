import { OutputDelayRow } from '../../components/music/OutputDelayRow';
import { CardList } from '../../components/ui/Card';
import { SectionLabel } from '../../components/ui/SectionLabel';

export function AudioSection() {
  return (
    <>
      <SectionLabel label="Sound" />
      <CardList>
        <OutputDelayRow />
      </CardList>
    </>
  );
}
