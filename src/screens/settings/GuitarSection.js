import { useNavigation } from '@react-navigation/native';
import { ChordNotationPicker } from '../../components/music/ChordNotationPicker';
import { LeftHandedRow } from '../../components/music/LeftHandedRow';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TUNINGS } from '../../constants/tunings';
import { useSetting } from '../../hooks/useSetting';

export function GuitarSection() {
  const navigation = useNavigation();
  const [tuningId] = useSetting('tuningId');
  return (
    <>
      <SectionLabel label="Guitar and chords" />
      <ChordNotationPicker />
      <CardList>
        <LeftHandedRow />
        <ListRow
          title="Tuner"
          subtitle={`${TUNINGS[tuningId].name} tuning`}
          onPress={() => navigation.navigate('Tuner')}
        />
      </CardList>
    </>
  );
}
