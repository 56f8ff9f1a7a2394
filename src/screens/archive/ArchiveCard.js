import { SongCover } from '../../components/music/SongCover';
import { SummaryCard } from '../../components/SummaryCard';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Stack';
import { radii, sizes } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../lib/format';

const MAX_TILE_COUNT = 5;

/** Introduces an export with the covers of its first `songs`. */
export function ArchiveCard({ songs, ...textProps }) {
  const styles = useStyles(createStyles);
  const coverCount = songs.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : songs.length;
  return (
    <SummaryCard {...textProps}>
      {coverCount > 0 && (
        <Row gap="sm" aria-hidden>
          {songs.slice(0, coverCount).map((song) => (
            <SongCover key={song.id} title={song.title} size={sizes.touchTarget} />
          ))}
          {songs.length > coverCount && (
            <Row justify="center" style={styles.remainder}>
              <AppText variant="captionStrong" color="textSecondary">
                +{formatNumber(songs.length - coverCount)}
              </AppText>
            </Row>
          )}
        </Row>
      )}
    </SummaryCard>
  );
}

const createStyles = ({ colors }) => ({
  remainder: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceElevated,
  },
});
