import { useNavigation } from '@react-navigation/native';
import { SongCover } from '../../../components/music/SongCover';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { sizes } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { formatCount } from '../../../lib/format';

export function ConflictList() {
  const navigation = useNavigation();
  const conflicts = useAppStore('sync', (state) => state.conflicts);
  if (conflicts.length === 0) return null;
  return (
    <>
      <SectionLabel
        label="Changed in two places"
        value={formatCount(conflicts.length, 'song')}
        valueColor="warning"
      />
      <CardList>
        {conflicts.map(({ id, original }) => (
          <ListRow
            key={id}
            leading={<SongCover title={original.title} size={sizes.iconCircle} />}
            title={original.title}
            subtitle="Compare the two versions"
            accessibilityLabel={`Compare ${original.title}`}
            onPress={() => navigation.navigate('SyncConflict', { conflictId: id })}
          />
        ))}
      </CardList>
    </>
  );
}
