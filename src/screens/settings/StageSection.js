import { useNavigation } from '@react-navigation/native';
import { StageSettings } from '../../components/music/StageSettings';
import { SectionLabel } from '../../components/ui/SectionLabel';

export function StageSection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel label="On stage" />
      <StageSettings onOpenPedals={() => navigation.navigate('Pedals')} />
    </>
  );
}
