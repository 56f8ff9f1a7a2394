import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { FeaturedCard } from '../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { formatCount, joinDetails } from '../../../lib/format';
import { formatProblems } from '../../../lib/stage/readiness';
import { formatSetSize } from '../../../lib/stage/setlistItems';
import { CoverStrip } from './CoverStrip';
import { useSetlistSummary } from './useSetlistSummary';

export function FeaturedSetlist({ setlist, isLastOpened }) {
  const navigation = useNavigation();
  const { titles, isPending, durationMs, problems, trackCount } = useSetlistSummary(setlist);
  const params = { setlistId: setlist.id };
  const hasSongs = titles.length > 0;
  return (
    <FeaturedCard>
      <Column gap="xs">
        <Row justify="space-between" style={styles.status}>
          <AppText variant="overline" color="accentText">
            {isLastOpened ? 'Last opened' : 'Newest'}
          </AppText>
          {hasSongs && !isPending && problems.length === 0 && (
            <Badge label="Ready" icon="checkmark-circle" color="success" />
          )}
          {problems.length > 0 && (
            <Badge label={`${problems.length} to fix`} icon="alert-circle" color="warning" />
          )}
        </Row>
        <AppText role="heading" variant="largeTitle" numberOfLines={2}>
          {setlist.name}
        </AppText>
        <AppText color="textSecondary">
          {joinDetails(
            formatSetSize(titles.length, durationMs),
            trackCount > 0 && formatCount(trackCount, 'backing track'),
          )}
        </AppText>
        {problems.length > 0 && (
          <AppText variant="caption" color="warning">
            {formatProblems(problems)}
          </AppText>
        )}
      </Column>
      {hasSongs && <CoverStrip titles={titles} />}
      <Row gap="sm" style={styles.actions}>
        {hasSongs ? (
          <Button
            label="Start gig"
            icon="play"
            style={FLEXIBLE}
            onPress={() => navigation.navigate('Gig', params)}
          />
        ) : (
          <Button
            label="Add songs"
            icon="add"
            style={FLEXIBLE}
            onPress={() => navigation.navigate('SetlistSongs', params)}
          />
        )}
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${setlist.name}`}
          variant="raised"
          onPress={() => navigation.navigate('SetlistEditor', params)}
        />
      </Row>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the badge, which appears after the first frame.
  status: { minHeight: spacingScale.xl + spacingScale.xs },
  actions: { marginTop: spacingScale.xs },
});
