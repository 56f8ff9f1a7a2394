import { EmptyView } from '../../../components/ui/EmptyView';

export function NoOwnLessonsView() {
  return (
    <EmptyView
      icon="create-outline"
      color="violet"
      title="Teach it your way"
      message="The lessons you build appear here, ready to assign."
    />
  );
}
