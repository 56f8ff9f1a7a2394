import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../../../components/ui/EmptyView';

export function NoProfileView() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon="at"
      title="You have no profile yet"
      message="Choose a handle to share arrangements, follow players and join the leaderboard."
      action={{
        label: 'Choose a handle',
        variant: 'filled',
        onPress: () => navigation.navigate('ChooseHandle'),
      }}
    />
  );
}
