import { EmptyView } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';

export function LearnMapScreen({ navigation }) {
  return (
    <Screen hasBottomBar>
      <TabHeader title="Learn" />
      <EmptyView
        icon="school-outline"
        title="Lessons are on their way"
        message="Until then, pick a song and practise it bar by bar."
        action={{ label: 'Open your library', onPress: () => navigation.navigate('Library') }}
      />
    </Screen>
  );
}
