import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../../lib/format';
import { formatOrdinal } from '../../../../lib/members/leaderboard';

/** Returns the props of a Touchable that opens the profile of a leaderboard entry. */
export function useEntryControl({ id, displayName, points, rank }) {
  const navigation = useNavigation();
  return {
    accessibilityLabel: `${formatOrdinal(rank)}, ${displayName}, ${formatCount(points, 'point')}`,
    onPress: () => navigation.navigate('Member', { userId: id }),
  };
}
