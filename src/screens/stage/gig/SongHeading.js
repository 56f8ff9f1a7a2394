import { useStore } from 'zustand';
import { AppText } from '../../../components/ui/AppText';
import { Column } from '../../../components/ui/Stack';
import { maxFontScales } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { joinDetails } from '../../../lib/format';
import { formatItemKey } from '../../../lib/stage/setlistItems';
import { useGig } from './GigContext';

const TRACK_PROBLEMS = {
  missing: 'Track not found',
  unreadable: 'Track cannot be played',
  tooLongToShift: 'Track too long to change key',
};

function getTrackProblem({ trackStatus, hasOutputFailed }) {
  if (hasOutputFailed && trackStatus === 'ready') return 'No sound. Turn the track off to play on';
  return TRACK_PROBLEMS[trackStatus];
}

function DetailText(textProps) {
  const { isTablet } = useAppearance();
  return (
    <AppText
      variant={isTablet ? 'heading' : 'captionStrong'}
      color="textSecondary"
      maxFontSizeMultiplier={maxFontScales.compact}
      {...textProps}
    />
  );
}

/** What is wrong with the track, and the entry's notes, after `prefix`. It is empty if there is neither. */
export function SongRemarks({ prefix }) {
  const { player, item } = useGig();
  const trackProblem = useStore(player, getTrackProblem);
  const { notes } = item.entry;
  if (!trackProblem && !notes) return null;
  return (
    <DetailText>
      {prefix}
      {trackProblem && (
        <DetailText role="status" color="error">
          {trackProblem}
        </DetailText>
      )}
      {trackProblem && notes && ' · '}
      <DetailText color="accentSecondaryText">{notes}</DetailText>
    </DetailText>
  );
}

/** The title, key and time signature, followed by the remarks if `includesRemarks`. */
export function SongHeading({ includesRemarks }) {
  const { isTablet } = useAppearance();
  const { item } = useGig();
  return (
    <Column isFlexible>
      <AppText
        role="heading"
        testID="gig-title"
        variant={isTablet ? 'largeTitle' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {item.title}
      </AppText>
      <DetailText>
        {joinDetails(formatItemKey(item), item.song?.timeSig)}
        {includesRemarks && <SongRemarks prefix=" · " />}
      </DetailText>
    </Column>
  );
}
