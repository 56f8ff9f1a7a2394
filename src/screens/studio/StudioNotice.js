import { StyleSheet } from 'react-native';
import { Notice } from '../../components/ui/Notice';
import { DEFAULT_BPM } from '../../constants/music';
import { spacingScale } from '../../constants/tokens';

function getNoticeProps(
  { song, chart, loopSelection, isPlaying, cancelLoopSelection },
  onOpenSheet,
) {
  if (loopSelection) {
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
  if (isPlaying || chart.bars.length === 0) return null;
  if (song.bpm === null) {
    return {
      tone: 'warning',
      message: `No tempo yet. Playing at ${DEFAULT_BPM} BPM.`,
      action: { label: 'Set tempo', onPress: () => onOpenSheet('tempo') },
    };
  }
  return null;
}

/** The one message above the transport: the loop selection in progress, or else the tempo prompt. */
export function StudioNotice({ studio, onOpenSheet }) {
  const noticeProps = getNoticeProps(studio, onOpenSheet);
  return noticeProps && <Notice {...noticeProps} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacingScale.md, marginVertical: spacingScale.sm },
});
