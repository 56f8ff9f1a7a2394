import { ChartViewport } from '../../../components/music/chart/ChartViewport';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { useGig } from './GigContext';
import { SongPrompters } from './SongPrompters';

const UNPLAYABLE_STATES = {
  empty: {
    icon: 'musical-notes-outline',
    title: 'This chart is empty',
    message: 'Play it from memory, or move on.',
  },
  oversized: {
    icon: 'document-text-outline',
    title: 'This chart is too long to show',
    message: 'Play it from memory, or move on.',
  },
  deleted: {
    icon: 'trash-outline',
    title: 'This song was deleted',
    message: 'You can restore it after the gig.',
  },
  erased: {
    icon: 'trash-outline',
    title: 'This song was deleted',
    message: 'It is no longer in your library.',
  },
};

const renderPrompters = (viewport) => <SongPrompters {...viewport} />;
const PLAYABLE_CHART = <ChartViewport renderContent={renderPrompters} />;

export function GigChart() {
  const gig = useGig();
  if (gig.item.status === 'playable') return PLAYABLE_CHART;
  const action = {
    label: 'Continue the set',
    icon: 'play-skip-forward',
    isDisabled: gig.isLocked,
    onPress: () => gig.changeSong('next'),
  };
  return (
    <ScreenBody>
      <EmptyView {...UNPLAYABLE_STATES[gig.item.status]} action={action} />
    </ScreenBody>
  );
}
