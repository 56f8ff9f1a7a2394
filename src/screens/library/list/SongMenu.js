import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useSongActions } from '../../../hooks/useSongActions';

export function SongMenu({ song, ...sheetProps }) {
  const navigation = useNavigation();
  const { duplicateSong, deleteSong } = useSongActions();
  const actions = [
    {
      label: 'Open in gig mode',
      icon: 'mic-outline',
      onPress: () => navigation.navigate('Gig', { songId: song.id }),
    },
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('SongEditor', { songId: song.id }),
    },
    {
      label: 'Share or print',
      icon: 'share-outline',
      onPress: () => navigation.navigate('ShareSong', { songId: song.id }),
    },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateSong(song) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteSong(song),
    },
  ];
  return (
    <ActionSheet title={song?.title} subtitle={song?.artist} actions={actions} {...sheetProps} />
  );
}
