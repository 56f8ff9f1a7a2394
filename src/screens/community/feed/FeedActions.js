import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/ui/IconButton';
import { useUid } from '../../../hooks/useRemoteQuery';

export function FeedActions() {
  const navigation = useNavigation();
  const uid = useUid();
  return (
    <>
      <IconButton
        icon="add"
        accessibilityLabel="Share an arrangement"
        onPress={() => navigation.navigate('SongToShare')}
      />
      <IconButton
        icon="person-circle-outline"
        accessibilityLabel="Your profile"
        onPress={() => navigation.navigate('Member', { userId: uid })}
      />
    </>
  );
}
