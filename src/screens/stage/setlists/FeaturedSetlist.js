import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { FeaturedCard } from '../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { formatCount, joinDetails } from '../../../lib/format';
import { formatProblems } from '../../../lib/stage/readiness';
import { formatSetSize } from '../../../lib/stage/setlistItems';
import { useSetlistItems } from '../useSetlistItems';

const COVER_SIZE = 47;

function CoverStrip({ items }) {
  const styles = useStyles(createStyles);
  const { gutter } = useAppearance();
  const cardWidth = Math.min(useWindowDimensions().width - 2 * gutter, sizes.contentWidth);
  const innerWidth = cardWidth - 2 * (spacingScale.lg + sizes.outline);
  const slotCount = Math.floor((innerWidth + spacingScale.sm) / (COVER_SIZE + spacingScale.sm));
  const shownItems = items.length > slotCount ? items.slice(0, slotCount - 1) : items;
  return (
    <Row aria-hidden gap="sm">
      {shownItems.map(({ id, title }) => (
        <SongCover key={id} title={title} size={COVER_SIZE} />
      ))}
      {shownItems.length < items.length && (
        <View style={styles.overflow}>
          <AppText variant="captionStrong" allowFontScaling={false}>
            +{items.length - shownItems.length}
          </AppText>
        </View>
      )}
    </Row>
  );
}

export function FeaturedSetlist({ setlist, isLastOpened }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { items, durationMs, problems, trackCount } = useSetlistItems(setlist);
  const params = { setlistId: setlist.id };
  const hasSongs = items.length > 0;
  return (
    <FeaturedCard>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="overline" color="accentText">
            {isLastOpened ? 'Last opened' : 'Newest'}
          </AppText>
          {hasSongs && problems.length === 0 && (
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
            formatSetSize(items.length, durationMs),
            trackCount > 0 && formatCount(trackCount, 'backing track'),
          )}
        </AppText>
        {problems.length > 0 && (
          <AppText variant="caption" color="warning">
            {formatProblems(problems)}
          </AppText>
        )}
      </Column>
      {hasSongs && <CoverStrip items={items} />}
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

const createStyles = ({ colors }) => ({
  overflow: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.outline,
  },
  actions: { marginTop: spacingScale.xs },
});
