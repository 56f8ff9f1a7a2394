import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useServices } from '../../../contexts/ServicesContext';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatDuration } from '../../../lib/format';
import { Statistic } from '../Statistic';
import { useGig } from './GigContext';
import { GigBanner } from './GigBanner';

const REQUEST_BADGE = <Badge label="Request" color="accentText" />;

function SetResults() {
  const { durationMs, state } = useGig();
  const { playedSongs, startedAt } = state;
  const { clock } = useServices();
  const [elapsedMs] = useState(() => Math.max(clock.getTimestampMs() - startedAt, 0));
  return (
    <>
      <Row gap="md" align="stretch">
        <Statistic
          value={playedSongs.length}
          label={playedSongs.length === 1 ? 'song played' : 'songs played'}
        />
        <Statistic
          value={formatDuration(elapsedMs)}
          label={`of ${formatDuration(durationMs)} planned`}
        />
      </Row>
      {playedSongs.length > 0 && (
        <CardList>
          {playedSongs.map(({ id, title, isRequest }, index) => (
            <ListRow
              key={id}
              title={`${index + 1}. ${title}`}
              trailing={isRequest && REQUEST_BADGE}
            />
          ))}
        </CardList>
      )}
    </>
  );
}

function CenteredBody({ children }) {
  return (
    <ScreenBody>
      <Column gap="md" style={styles.centered}>
        {children}
      </Column>
    </ScreenBody>
  );
}

/** Shown after the last song, and for a setlist that has none. */
export function GigSummary({ onFindSong, onFinish }) {
  const gig = useGig();
  const { isSplit, isLandscape } = useWindowLayout();
  const isEmpty = gig.items.length === 0 && gig.state.playedSongs.length === 0;
  const hasResultsPane = isSplit && isLandscape && !isEmpty;
  return (
    <SplitPanes
      secondPane={
        hasResultsPane && (
          <CenteredBody>
            <SetResults />
          </CenteredBody>
        )
      }
    >
      <Column isFlexible>
        <CenteredBody>
          <Column>
            {isEmpty ? (
              <EmptyView
                icon="list"
                title="This setlist is empty"
                message="You can still play any song from your library."
              />
            ) : (
              <EmptyView
                icon="sparkles"
                title="That’s the set"
                message={gig.name ?? 'Play another song, or finish here.'}
              />
            )}
          </Column>
          {!isEmpty && !hasResultsPane && <SetResults />}
        </CenteredBody>
        <GigBanner />
      </Column>
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          {gig.canChangeSong('previous') && (
            <Button
              label="Last song"
              icon="play-skip-back"
              variant="raised"
              style={FLEXIBLE}
              onPress={() => gig.changeSong('previous')}
            />
          )}
          <Button
            label={isEmpty ? 'Find a song' : 'Encore'}
            icon="search"
            variant="raised"
            style={FLEXIBLE}
            onPress={onFindSong}
          />
        </Row>
        <Button label="Finish" onPress={onFinish} />
      </ScreenFooter>
    </SplitPanes>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
