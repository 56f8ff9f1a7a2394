import { useNavigation } from '@react-navigation/native';
import { RemoteContent } from '../../../components/remote/RemoteContent';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { useOwnProfile } from '../members/useOwnProfile';

/** Renders `children` once the user has a handle, and otherwise leads to choosing one. */
export function HandleGate({ children }) {
  const navigation = useNavigation();
  const { profile, result } = useOwnProfile();
  if (profile) return children;
  return (
    <ScreenBody>
      <RemoteContent results={[result]} subject="your profile">
        {() => (
          <EmptyView
            icon="at"
            title="First, your handle"
            message="Other players see it beside everything you share."
            action={{
              label: 'Choose a handle',
              variant: 'filled',
              onPress: () => navigation.navigate('ChooseHandle'),
            }}
          />
        )}
      </RemoteContent>
    </ScreenBody>
  );
}
