import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacingScale } from '../../../constants/tokens';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useAttachTrack } from '../../../hooks/useAttachTrack';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStyles } from '../../../hooks/useStyles';
import { SongTempoSheet } from './SongTempoSheet';

const MAX_FIX_WIDTH = 320;

/** One button for each of `problems` (see getReadiness), which fixes it or opens its fix. */
export function ProblemFixes({ setlistId, problems }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { restoreSong } = useStoreActions('songs');
  const { removeEntry } = useStoreActions('setlists');
  const [attachTrack, isAttaching] = useAttachTrack();
  const [tempoSheet, setTempoSheet] = useState({ song: null, isVisible: false });

  function getFix({ kind, item }) {
    const { songId } = item.entry;
    if (kind === 'tempo')
      return {
        verb: 'Set tempo',
        icon: 'speedometer-outline',
        onPress: () => setTempoSheet({ song: item.song, isVisible: true }),
      };
    if (kind === 'track')
      return {
        verb: 'Find track',
        icon: 'headset-outline',
        isBusy: isAttaching,
        onPress: () => attachTrack(songId),
      };
    if (kind === 'chart')
      return {
        verb: 'Edit chart',
        icon: 'create-outline',
        onPress: () => navigation.navigate('SongEditor', { songId }),
      };
    if (item.status === 'deleted')
      return {
        verb: 'Restore',
        icon: 'arrow-undo-outline',
        onPress: () => runAction(() => restoreSong(songId)),
      };
    return {
      verb: 'Remove',
      icon: 'trash-outline',
      onPress: () => runAction(() => removeEntry(setlistId, item.id)),
    };
  }

  function renderFix(problem) {
    const { verb, ...buttonProps } = getFix(problem);
    return (
      <Button
        key={`${problem.kind}-${problem.item.id}`}
        label={`${verb}: ${problem.item.title}`}
        variant="raised"
        isCompact
        style={styles.fix}
        {...buttonProps}
      />
    );
  }

  return (
    <>
      {problems.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.fixes}
        >
          {problems.map(renderFix)}
        </ScrollView>
      )}
      <SongTempoSheet
        {...tempoSheet}
        onClose={() => setTempoSheet({ ...tempoSheet, isVisible: false })}
      />
    </>
  );
}

const createStyles = ({ gutter }) => ({
  strip: { flexGrow: 0, marginHorizontal: -gutter },
  fixes: { gap: spacingScale.sm, paddingHorizontal: gutter, paddingBottom: spacingScale.xs },
  fix: { maxWidth: MAX_FIX_WIDTH },
});
