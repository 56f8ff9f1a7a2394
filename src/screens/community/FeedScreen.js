import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';

export function FeedScreen({ navigation }) {
  return (
    <Screen hasBottomBar>
      <TabHeader title="Community" />
      <EmptyView
        icon="people-outline"
        title="Community is on its way"
        message="Shared arrangements are not in this version yet."
        action={{ label: 'Open your library', onPress: () => navigation.navigate('Library') }}
      />
    </Screen>
  );
}
