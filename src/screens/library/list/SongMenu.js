import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSongActions } from '../../../hooks/useSongActions';
import { hasFeature } from '../../../lib/plans/entitlements';

export function SongMenu({ song, ...sheetProps }) {
  const navigation = useNavigation();
  const { duplicateSong, deleteSong } = useSongActions();
  const hasCommunity = useAppStore('plan', ({ tier }) => hasFeature(tier, 'community'));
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
    {
      label: 'Share with Community',
      icon: hasCommunity ? 'people-outline' : 'lock-closed-outline',
      onPress: () =>
        hasCommunity
          ? navigation.navigate('ShareArrangement', { songId: song.id })
          : navigation.navigate('Plans', { feature: 'community' }),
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
