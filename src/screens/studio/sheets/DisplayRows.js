import { ChordNotationPicker } from '../../../components/music/ChordNotationPicker';
import { LeftHandedRow } from '../../../components/music/LeftHandedRow';
import { TextSizeRow } from '../../../components/music/TextSizeRow';
import { CardList } from '../../../components/ui/Card';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useSetting } from '../../../hooks/useSetting';

export function DisplayRows() {
  const [showsFingerings, saveShowsFingerings] = useSetting('showsFingerings');
  return (
    <>
      <SectionLabel label="Show chords as" />
      <ChordNotationPicker />
      <CardList>
        <TextSizeRow />
        <SwitchRow
          title="Chord diagrams"
          subtitle="If the screen is tall enough"
          isOn={showsFingerings}
          onChange={saveShowsFingerings}
        />
        <LeftHandedRow />
      </CardList>
    </>
  );
}
