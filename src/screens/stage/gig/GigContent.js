import { memo } from 'react';
import { Column } from '../../../components/ui/Stack';
import { GigBanner } from './GigBanner';
import { GigChart } from './GigChart';
import { useGig } from './GigContext';
import { GigDock } from './GigDock';
import { GigHeader } from './GigHeader';
import { GigSummary } from './GigSummary';

const SongView = memo(function SongView({ onOpenSheet }) {
  return (
    <>
      <GigHeader onOpenSheet={onOpenSheet} />
      <Column isFlexible>
        <GigChart />
        <GigBanner />
      </Column>
      <GigDock onOpenSheet={onOpenSheet} />
    </>
  );
});

/** The current song, or the summary once the set is over. `onOpenSheet` must keep its identity. */
export function GigContent({ onOpenSheet, onFinish }) {
  const { item } = useGig();
  if (item) return <SongView onOpenSheet={onOpenSheet} />;
  return <GigSummary onFindSong={() => onOpenSheet('songs')} onFinish={onFinish} />;
}
