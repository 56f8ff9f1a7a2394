import { View } from 'react-native';
import { SongCover } from '../../components/music/SongCover';
import { EmptyView } from '../../components/ui/EmptyView';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppStore } from '../../contexts/StoresContext';
import { useStyles } from '../../hooks/useStyles';

const MAX_COVER_COUNT = 5;

const FEATURE_HEADLINES = {
  sync: {
    icon: 'cloud-done',
    color: 'accentText',
    title: 'Sync with Pro',
    message:
      'Have every song and setlist on all your devices, through your own Dropbox or Google Drive.',
  },
  teach: {
    icon: 'easel',
    color: 'accentSecondaryText',
    title: 'Teach with Premium',
    message: 'Keep a roster, assign lessons and see how each student is doing.',
  },
  community: {
    icon: 'people',
    color: 'violet',
    title: 'Join in with Premium',
    message: 'Share your arrangements, follow other players and climb the leaderboard.',
  },
};
const DEFAULT_HEADLINE = {
  icon: 'sparkles',
  color: 'warning',
  title: 'Choose your plan',
  message: 'Your songs stay yours on every plan.',
};

function getHeadline(currentTier, { feature, setlistCount }) {
  const { name, setlistCap } = PLANS[currentTier];
  if (setlistCount > setlistCap) {
    return {
      icon: 'list',
      color: 'warning',
      title: 'A setlist for every gig',
      message: `The ${name} plan holds ${setlistCap} setlists, and this would make ${setlistCount}. Every other plan has no limit.`,
    };
  }
  return FEATURE_HEADLINES[feature] ?? DEFAULT_HEADLINE;
}

function CoverRow() {
  const styles = useStyles(createStyles);
  const songs = useAppStore('songs', (state) => state.songs);
  return (
    <Row gap="xs">
      {songs.slice(0, MAX_COVER_COUNT).map((song) => (
        <SongCover key={song.id} title={song.title} size={sizes.touchTarget} />
      ))}
      <View style={styles.emptySlot}>
        <Icon name="add" color="accentText" />
      </View>
    </Row>
  );
}

/** Says why Plans opened. */
export function PlansHeadline({ currentTier, requirement }) {
  const styles = useStyles(createStyles);
  const { name, songCap } = PLANS[currentTier];
  const { icon, color, ...texts } = getHeadline(currentTier, requirement);
  return (
    <View style={styles.headline}>
      {requirement.songCount > songCap ? (
        <EmptyView
          artwork={<CoverRow />}
          title="Room for more songs"
          message={`The ${name} plan holds ${songCap} songs, and this would make ${requirement.songCount}. Your songs stay yours on every plan.`}
        />
      ) : (
        <EmptyView artwork={<IconCircle name={icon} color={color} isLarge />} {...texts} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  headline: {
    marginTop: -spacingScale.xl,
    marginBottom: -spacingScale.md,
    marginHorizontal: -spacingScale.lg,
  },
  emptySlot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
