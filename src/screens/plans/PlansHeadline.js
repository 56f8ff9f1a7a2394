import { View } from 'react-native';
import { SongCover } from '../../components/music/SongCover';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { PLANS } from '../../constants/plans';
import { radii, sizes } from '../../constants/tokens';
import { useAppStore } from '../../contexts/StoresContext';
import { useStyles } from '../../hooks/useStyles';

const MAX_COVER_COUNT = 5;
const MAX_MESSAGE_WIDTH = 360;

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

function getHeadline(currentTier, { feature, songCount, setlistCount }) {
  const { name, songCap, setlistCap } = PLANS[currentTier];
  if (songCount > songCap) {
    return {
      artwork: <CoverRow />,
      title: 'Room for more songs',
      message: `The ${name} plan holds ${songCap} songs, and this would make ${songCount}. Your songs stay yours on every plan.`,
    };
  }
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

/** Says why Plans opened. `isCompact` leaves the height to the plans. */
export function PlansHeadline({ currentTier, requirement, isCompact }) {
  const styles = useStyles(createStyles);
  const { artwork, icon, color, title, message } = getHeadline(currentTier, requirement);
  return (
    <Column align="center" gap="lg">
      {!isCompact && (artwork ?? <IconCircle name={icon} color={color} isLarge />)}
      <Column align="center" gap={isCompact ? 'xs' : 'sm'}>
        <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'} align="center">
          {title}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const createStyles = ({ colors }) => ({
  message: { maxWidth: MAX_MESSAGE_WIDTH },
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
