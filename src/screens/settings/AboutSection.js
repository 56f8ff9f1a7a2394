import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';

export function AboutSection() {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <>
      <SectionLabel label="About" />
      <CardList>
        <ListRow
          icon="lock-closed"
          iconColor="success"
          title="What is stored where"
          subtitle="This device, your drive and our server"
          onPress={() => navigation.navigate('StorageLocations')}
        />
        <ListRow
          icon="document-text-outline"
          iconColor="violet"
          title="Licences"
          subtitle="Fonts, data and libraries"
          onPress={() => navigation.navigate('Licences')}
        />
        <ListRow icon="musical-notes" title="Strumcue" subtitle={`Version ${appVersion}`} />
      </CardList>
    </>
  );
}
