import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { joinDetails } from '../../../lib/format';
import { formatProblems } from '../../../lib/stage/readiness';
import { formatSetSize } from '../../../lib/stage/setlistItems';
import { useSetlistSummary } from './useSetlistSummary';

const MOSAIC_TILE_COUNT = 4;

function CoverMosaic({ titles }) {
  const styles = useStyles(createStyles);
  const isGrid = titles.length >= MOSAIC_TILE_COUNT;
  return (
    <View style={styles.mosaic}>
      {titles.length === 0 && <Icon name="list" color="textSecondary" size="lg" />}
      {titles.slice(0, isGrid ? MOSAIC_TILE_COUNT : 1).map((title, index) => (
        <SongCover key={index} title={title} size={isGrid ? sizes.row / 2 : sizes.row} />
      ))}
    </View>
  );
}

export function SetlistCard({ setlist }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { titles, durationMs, problems } = useSetlistSummary(setlist);
  const size = formatSetSize(titles.length, durationMs);
  const problemText = problems.length > 1 ? `${problems.length} to fix` : formatProblems(problems);
  return (
    <Card
      accessibilityLabel={setlist.name}
      accessibilityHint={joinDetails(size, problemText)}
      onPress={() => navigation.navigate('SetlistEditor', { setlistId: setlist.id })}
      style={styles.card}
    >
      <CoverMosaic titles={titles} />
      <Column isFlexible>
        <AppText variant="heading" numberOfLines={1}>
          {setlist.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {size}
          {problemText !== '' && (
            <>
              {' · '}
              <AppText variant="caption" color="warning">
                {problemText}
              </AppText>
            </>
          )}
        </AppText>
      </Column>
      <Icon name="chevron-forward" color="textMuted" />
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacingScale.md,
    marginBottom: spacingScale.md,
  },
  mosaic: {
    width: sizes.row,
    height: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.surfaceElevated,
  },
});
