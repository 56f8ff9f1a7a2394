import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ScreenBody } from '../../../components/ui/Screen';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useRemoteQuery } from '../../../hooks/useRemoteQuery';
import { createSearchFeed } from '../../../lib/arrangements/feeds';
import { getHandleSearchQuery } from '../../../lib/arrangements/queries';
import { matchesSearch, selectSearchTerm } from '../../../lib/arrangements/searchTerms';
import { FollowButton } from '../members/FollowButton';
import { MemberRow } from '../members/MemberRow';
import { useRelations } from '../members/useRelations';
import { ArrangementList } from './ArrangementList';
import { useFeed } from './useFeed';

/** The players whose handle starts with `searchText`, then the arrangements that match it. */
export function SearchResults({ searchText, onClear }) {
  const term = selectSearchTerm(searchText);
  const handleQuery = getHandleSearchQuery(searchText);
  const noMatchView = (
    <EmptyView
      icon="search"
      title="Nothing matches"
      message="Search by title or artist, or by the start of a player’s handle."
      action={{ label: 'Show everything', onPress: onClear }}
    />
  );
  if (term === null && handleQuery === null) return <ScreenBody>{noMatchView}</ScreenBody>;
  return (
    <Matches
      searchText={searchText}
      term={term ?? searchText}
      handleQuery={handleQuery}
      noMatchView={noMatchView}
    />
  );
}

function Matches({ searchText, term, handleQuery, noMatchView }) {
  const { blockedIds } = useRelations();
  const memberResult = useRemoteQuery(() => handleQuery);
  const { results, ...listProps } = useFeed(createSearchFeed(term), {
    isIncluded: (entry) => matchesSearch(entry, searchText),
  });
  const members = memberResult.documents?.filter(({ id }) => !blockedIds.has(id)) ?? [];

  const header = members.length > 0 && (
    <Column gap="sm" style={styles.members}>
      <SectionLabel label="Players" />
      <CardList>
        {members.map((profile) => (
          <MemberRow
            key={profile.id}
            profile={profile}
            trailing={<FollowButton member={profile} />}
          />
        ))}
      </CardList>
      {listProps.entries.length > 0 && <SectionLabel label="Arrangements" />}
    </Column>
  );
  return (
    <ArrangementList
      {...listProps}
      results={handleQuery ? [...results, memberResult] : results}
      header={header}
      emptyView={members.length === 0 && noMatchView}
    />
  );
}

const styles = StyleSheet.create({
  members: { maxWidth: sizes.contentWidth, paddingBottom: spacingScale.sm },
});
