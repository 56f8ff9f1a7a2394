import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Stack';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { joinDetails } from '../../../lib/format';
import { formatItemKey } from '../../../lib/stage/setlistItems';

const TRACK_PROBLEMS = {
  missing: 'Track not found',
  unreadable: 'Track cannot be played',
  tooLongToShift: 'Track too long to change key',
};
const MAX_FONT_SCALE = 1.2;

const getTrackProblem = ({ trackStatus, hasOutputFailed }) =>
  TRACK_PROBLEMS[trackStatus] ??
  (hasOutputFailed && trackStatus === 'ready' ? 'No sound. Turn the track off to play on' : null);

const useDetailVariant = () => (useAppearance().isTablet ? 'heading' : 'captionStrong');

export function SongHeading({ item }) {
  const { isTablet } = useAppearance();
  const detailVariant = useDetailVariant();
  return (
    <Column isFlexible>
      <AppText
        role="heading"
        testID="gig-title"
        variant={isTablet ? 'largeTitle' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {item.title}
      </AppText>
      <AppText
        variant={detailVariant}
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {joinDetails(formatItemKey(item), item.song?.timeSig)}
      </AppText>
    </Column>
  );
}

/** What is wrong with the track, and the entry's notes. It takes no space if there is neither. */
export function SongRemarks({ player, notes }) {
  const variant = useDetailVariant();
  const trackProblem = useStore(player, getTrackProblem);
  if (!trackProblem && !notes) return null;
  return (
    <AppText variant={variant} color="accentSecondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {trackProblem && (
        <AppText
          role="status"
          variant={variant}
          color="error"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {trackProblem}
        </AppText>
      )}
      {trackProblem && notes && ' · '}
      {notes}
    </AppText>
  );
}
