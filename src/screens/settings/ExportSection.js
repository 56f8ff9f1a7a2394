import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { DELETED_SONG_RETENTION_DAYS } from '../../constants/limits';
import { usePickExport } from '../../hooks/usePickExport';

export function ExportSection() {
  const navigation = useNavigation();
  const pickExport = usePickExport();
  return (
    <>
      <SectionLabel label="Export and restore" />
      <CardList>
        <ListRow
          icon="share-outline"
          title="Export all"
          subtitle="Everything in one zip"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="download-outline"
          iconColor="accentSecondaryText"
          title="Restore from an export"
          subtitle="Adds what you don’t have yet"
          onPress={pickExport}
        />
        <ListRow
          icon="trash-outline"
          iconColor="rose"
          title="Recently deleted"
          subtitle={`Bring a song back within ${DELETED_SONG_RETENTION_DAYS} days`}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </CardList>
    </>
  );
}
