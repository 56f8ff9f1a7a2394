import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card, CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { useServices } from '../../../contexts/ServicesContext';
import { formatDuration } from '../../../lib/format';
import { GigBanner } from './GigBanner';

const REQUEST_BADGE = <Badge label="Request" color="accentText" />;

function Statistic({ value, label }) {
  return (
    <Card accessible style={FLEXIBLE}>
      <Column align="center">
        <AppText
          variant="display"
          color="accentText"
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {label}
        </AppText>
      </Column>
    </Card>
  );
}

function PlayedSet({
  gig: {
    name,
    durationMs,
    state: { playedSongs, startedAt },
  },
}) {
  const { clock } = useServices();
  const [elapsedMs] = useState(() => Math.max(clock.getTimestampMs() - startedAt, 0));
  return (
    <Column gap="md" style={styles.playedSet}>
      <Column>
        <EmptyView
          icon="sparkles"
          title="That’s the set"
          message={name ?? 'Play another song, or finish here.'}
        />
      </Column>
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
    </Column>
  );
}

/** Shown after the last song, and for a setlist that has none. */
export function GigSummary({ gig, onFindSong, onFinish }) {
  const isEmpty = gig.items.length === 0 && gig.state.playedSongs.length === 0;
  return (
    <>
      <Column isFlexible>
        <ScreenBody>
          {isEmpty ? (
            <EmptyView
              icon="list"
              title="This setlist is empty"
              message="You can still play any song from your library."
            />
          ) : (
            <PlayedSet gig={gig} />
          )}
        </ScreenBody>
        <GigBanner gig={gig} />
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
    </>
  );
}

const styles = StyleSheet.create({ playedSet: { flexGrow: 1, justifyContent: 'center' } });
