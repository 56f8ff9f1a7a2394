import { Teleprompter } from '../../../components/music/chart/Teleprompter';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { useChordFormatter } from '../../../hooks/useChordFormatter';
import { useStageFontSize } from '../../../hooks/useStageFontSize';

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

function SongPrompter({ gig: { item, chart, player, tempo, isLocked, continueFromBar } }) {
  const [fontSize] = useStageFontSize();
  const formatChord = useChordFormatter(item.song, chart);
  return (
    <Teleprompter
      songKey={item.id}
      chart={chart}
      player={player}
      speed={tempo.speed}
      fontSize={fontSize}
      formatChord={formatChord}
      isLocked={isLocked}
      onSeek={continueFromBar}
    />
  );
}

export function GigChart({ gig }) {
  if (gig.item.status === 'playable') return <SongPrompter gig={gig} />;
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
