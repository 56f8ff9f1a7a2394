import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';

export function RosterScreen({ navigation }) {
  return (
    <Screen hasBottomBar>
      <TabHeader title="Teach" />
      <EmptyView
        icon="easel-outline"
        title="Teaching is on its way"
        message="Rosters and assignments are not in this version yet."
        action={{ label: 'Open your library', onPress: () => navigation.navigate('Library') }}
      />
    </Screen>
  );
}
