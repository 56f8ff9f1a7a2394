import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';

export function SetlistsScreen({ navigation }) {
  return (
    <Screen hasBottomBar>
      <TabHeader title="Stage" />
      <EmptyView
        icon="mic-outline"
        title="Setlists are on their way"
        message="Until then, any song scrolls in time from your library."
        action={{ label: 'Open your library', onPress: () => navigation.navigate('Library') }}
      />
    </Screen>
  );
}
