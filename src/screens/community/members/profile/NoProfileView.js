import { useNavigation } from '@react-navigation/native';
import { EmptyView } from '../../../../components/ui/EmptyView';
import { ScreenBody } from '../../../../components/ui/Screen';

export function NoProfileView({
  title = 'You have no profile yet',
  message = 'Choose a handle to share arrangements, follow players and join the leaderboard.',
}) {
  const navigation = useNavigation();
  return (
    <ScreenBody>
      <EmptyView
        icon="at"
        title={title}
        message={message}
        action={{
          label: 'Choose a handle',
          variant: 'filled',
          onPress: () => navigation.navigate('ChooseHandle'),
        }}
      />
    </ScreenBody>
  );
}
