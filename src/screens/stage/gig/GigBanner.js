import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Row } from '../../../components/ui/Stack';
import { radii, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { useGig } from './GigContext';

function getPromptText({ prompt, isRequest, nextItem }) {
  if (prompt === 'unlock') return 'Hold the lock to unlock';
  if (isRequest) return 'Press again to return to the set';
  if (prompt === 'previous') return 'Press again for the previous song';
  return nextItem ? 'Press again for the next song' : 'Press again to end the set';
}

/** The count-in, or what to do next. It floats over the chart and takes no touch. */
export function GigBanner() {
  const gig = useGig();
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const countInBeat = useStore(gig.player, (state) => state.countInBeat);
  const isInIntro = useStore(gig.player, (state) => state.isInIntro);
  const message = [
    gig.prompt && getPromptText(gig),
    countInBeat && 'Count-in',
    isInIntro && 'Track intro',
    gig.hasEnded && 'End of the song',
  ].find(Boolean);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.overlay}>
      <Row role="status" aria-live="polite" gap="lg" style={styles.banner}>
        <AppText
          variant={isTablet ? 'largeTitle' : 'heading'}
          color="background"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
        {countInBeat !== null && !gig.prompt && (
          <AppText variant={isTablet ? 'hero' : 'display'} color="background" isTabular>
            {countInBeat}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const createStyles = ({ colors, gutter }) => ({
  overlay: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    bottom: spacingScale.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    maxWidth: '100%',
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
});
