import { SongCover } from '../../components/music/SongCover';
import { AppText } from '../../components/ui/AppText';
import { FeaturedCard } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { radii, sizes } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../lib/format';

const MAX_TILE_COUNT = 5;

/** Introduces an export with the covers of its first `songs`. */
export function ArchiveCard({ label, title, subtitle, songs }) {
  const styles = useStyles(createStyles);
  const coverCount = songs.length > MAX_TILE_COUNT ? MAX_TILE_COUNT - 1 : songs.length;
  return (
    <FeaturedCard>
      <Column>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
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
    </FeaturedCard>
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
