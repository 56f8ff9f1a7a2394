import { useState } from 'react';
import { SearchField } from '../../../components/ui/SearchField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { Leaderboard } from '../members/Leaderboard';
import { FollowingFeed } from './FollowingFeed';
import { LatestFeed } from './LatestFeed';
import { SearchResults } from './SearchResults';

const SEARCH_DELAY_MS = 300;
const SEGMENTS = [
  { value: 'latest', label: 'Latest' },
  { value: 'following', label: 'Following' },
  { value: 'leaderboard', label: 'Leaderboard' },
];

/** The three segments. A search covers the whole community and replaces either feed. */
export function FeedBrowser() {
  const styles = useStyles(createStyles);
  const { isSplit } = useWindowLayout();
  const [segment, setSegment] = useState('latest');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const Controls = isSplit ? Row : Column;
  const controlStyle = isSplit && FLEXIBLE;

  function selectSegment(value) {
    setSegment(value);
    setTypedText('');
  }

  function renderSegment() {
    if (segment === 'leaderboard') return <Leaderboard />;
    if (typedText.trim() && searchText)
      return (
        <SearchResults key={searchText} searchText={searchText} onClear={() => setTypedText('')} />
      );
    if (segment === 'following')
      return <FollowingFeed onShowLatest={() => selectSegment('latest')} />;
    return <LatestFeed />;
  }

  return (
    <>
      <Controls gap="md" style={[styles.controls, isSplit && styles.paneAligned]}>
        <SegmentedControl
          accessibilityLabel="Community"
          options={SEGMENTS}
          value={segment}
          onChange={selectSegment}
          style={controlStyle}
        />
        {segment !== 'leaderboard' && (
          <SearchField
            label="Search songs and players"
            value={typedText}
            onChangeText={setTypedText}
            style={controlStyle}
          />
        )}
        {segment === 'leaderboard' && isSplit && <Column isFlexible />}
      </Controls>
      {renderSegment()}
    </>
  );
}

const createStyles = ({ gutter }) => ({
  // Each control is as wide as the content of a pane of the leaderboard.
  paneAligned: { gap: 2 * gutter },
  controls: { paddingHorizontal: gutter, paddingBottom: spacingScale.md },
});
