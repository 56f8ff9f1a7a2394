import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/ui/Notice';
import { useSongCapacity } from '../import/useSongCapacity';

/** Warns that a new song cannot be saved, before the user has written it. */
export function FullLibraryNotice() {
  const navigation = useNavigation();
  const { planName, songCap, remainingCount } = useSongCapacity();
  if (remainingCount > 0) return null;
  return (
    <Notice
      tone="warning"
      message={`Your ${planName} plan holds ${songCap} songs, so there is no room to save this one.`}
      action={{ label: 'See plans', onPress: () => navigation.navigate('Plans') }}
    />
  );
}
