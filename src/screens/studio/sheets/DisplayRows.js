import { TextSizeRow } from '../../../components/music/TextSizeRow';
import { CardList } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useSetting } from '../../../hooks/useSetting';

export function DisplayRows() {
  const [showsFingerings, saveShowsFingerings] = useSetting('showsFingerings');
  return (
    <CardList>
      <TextSizeRow />
      <SwitchRow
        title="Chord diagrams"
        subtitle="Beside the chart, if the screen is tall enough"
        isOn={showsFingerings}
        onChange={saveShowsFingerings}
      />
    </CardList>
  );
}
