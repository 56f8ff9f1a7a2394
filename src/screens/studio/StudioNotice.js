import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/ui/Notice';
import { MAX_BUFFERED_TRACK_MINUTES } from '../../constants/audio';
import { DEFAULT_BPM } from '../../constants/music';
import { spacingScale } from '../../constants/tokens';
import { useAttachTrack } from '../../hooks/useAttachTrack';

// A notice for a shorter intro would disappear before it is read.
const MIN_SKIPPABLE_INTRO_MS = 4000;

function getLoopSelectionNotice({ loopSelection, cancelLoopSelection }) {
  if (!loopSelection) return null;
  const { firstBarIndex } = loopSelection;
  return {
    icon: 'repeat',
    message:
      firstBarIndex === undefined
        ? 'Tap the first bar of the loop.'
        : `From bar ${firstBarIndex + 1}. Now tap the last bar.`,
    action: { label: 'Cancel', onPress: cancelLoopSelection },
  };
}

function useSoundNotice({ song, player, isPlaying }) {
  const trackStatus = useStore(player, (state) => state.trackStatus);
  const hasOutputFailed = useStore(player, (state) => state.hasOutputFailed);
  const [attachTrack, isAttaching] = useAttachTrack();
  const action = { label: 'Pick again', isBusy: isAttaching, onPress: () => attachTrack(song.id) };
  if (hasOutputFailed)
    return {
      tone: 'error',
      message: 'The sound could not start. If you are on a call, try again after it.',
    };
  return {
    loading: isPlaying ? { icon: 'hourglass-outline', message: 'Getting the track ready…' } : null,
    missing: { tone: 'warning', message: 'Track not found', action },
    unreadable: { tone: 'warning', message: 'The track can’t be played.', action },
    tooLongToShift: {
      tone: 'warning',
      message: `The track is silent in this key. Only tracks up to ${MAX_BUFFERED_TRACK_MINUTES} minutes can change key.`,
    },
  }[trackStatus];
}

function useIntroNotice({ song, player }) {
  const isInIntro = useStore(player, (state) => state.isInIntro);
  if (!isInIntro || song.trackOffsetMs < MIN_SKIPPABLE_INTRO_MS) return null;
  return {
    icon: 'headset',
    message: 'The track’s intro is playing.',
    action: {
      label: 'Skip',
      accessibilityLabel: 'Skip to bar 1',
      onPress: () => player.getState().seekToBar(0),
    },
  };
}

function getTimingNotice({ song, chart, isPlaying, isFirstVisit }, { onOpenSheet, navigation }) {
  if (isPlaying || chart.bars.length === 0) return null;
  if (song.bpm === null) {
    return {
      tone: 'warning',
      message: `No tempo yet. Playing at ${DEFAULT_BPM} BPM.`,
      action: { label: 'Set tempo', onPress: () => onOpenSheet('tempo') },
    };
  }
  // Later, the scrubber still says so, and the chart gets the space.
  if (!chart.isTimingEstimated || !isFirstVisit) return null;
  return {
    message: 'The timing is estimated.',
    action: {
      label: 'Fix timing',
      onPress: () => navigation.navigate('Timing', { songId: song.id }),
    },
  };
}

/** The one message above the transport: the first of these notices that applies. */
export function StudioNotice({ studio, onOpenSheet }) {
  const navigation = useNavigation();
  const soundNotice = useSoundNotice(studio);
  const introNotice = useIntroNotice(studio);
  const noticeProps =
    getLoopSelectionNotice(studio) ??
    soundNotice ??
    introNotice ??
    getTimingNotice(studio, { onOpenSheet, navigation });
  return noticeProps && <Notice {...noticeProps} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacingScale.md, marginVertical: spacingScale.sm },
});
