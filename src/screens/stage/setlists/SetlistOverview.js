import { SplitPanes } from '../../../components/ui/SplitPanes';
import { useSetting } from '../../../hooks/useSetting';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { FeaturedSetlist } from './FeaturedSetlist';
import { RunningOrder } from './RunningOrder';
import { SetlistList } from './SetlistList';
import { StageShortcuts } from './StageShortcuts';

// A longer list would push the shortcuts out of reach, so they then precede it.
const MAX_SETLISTS_ABOVE_SHORTCUTS = 3;

/** Features the setlist that was opened last, and lists the others. `setlists` is not empty. */
export function SetlistOverview({ setlists }) {
  const { isSplit } = useWindowLayout();
  const [lastSetlistId] = useSetting('lastSetlistId');
  const featuredSetlist = setlists.find(({ id }) => id === lastSetlistId) ?? setlists[0];
  const otherSetlists = setlists.filter((setlist) => setlist !== featuredSetlist);
  const isListShort = otherSetlists.length <= MAX_SETLISTS_ABOVE_SHORTCUTS;
  return (
    <SplitPanes secondPane={isSplit && <RunningOrder setlist={featuredSetlist} />}>
      <SetlistList setlists={otherSetlists} footer={isListShort ? <StageShortcuts /> : null}>
        <FeaturedSetlist
          setlist={featuredSetlist}
          isLastOpened={featuredSetlist.id === lastSetlistId}
        />
        {!isListShort && <StageShortcuts />}
      </SetlistList>
    </SplitPanes>
  );
}
