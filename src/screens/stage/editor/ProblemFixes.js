import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { spacingScale } from '../../../constants/tokens';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useAttachTrack } from '../../../hooks/useAttachTrack';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStyles } from '../../../hooks/useStyles';
import { SongTempoSheet } from './SongTempoSheet';

const MAX_FIX_WIDTH = 320;
// A setlist can have hundreds of problems. The rest appear as these are fixed.
const MAX_FIX_COUNT = 30;

/** One control for each of `problems` (see getReadiness), which fixes it or opens its fix. */
export function ProblemFixes({ setlistId, problems, isVertical = false }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { restoreSong } = useStoreActions('songs');
  const { removeEntry } = useStoreActions('setlists');
  const [attachTrack, isAttaching] = useAttachTrack();
  const [tempoSheet, setTempoSheet] = useState({ song: null, nextSong: null, isVisible: false });

  function openTempoSheet(song) {
    const songs = problems.filter(({ kind }) => kind === 'tempo').map(({ item }) => item.song);
    const nextSong = songs[songs.findIndex(({ id }) => id === song.id) + 1];
    setTempoSheet({ song, nextSong, isVisible: true });
  }

  function getFix({ kind, item }) {
    const { songId } = item.entry;
    if (kind === 'tempo')
      return {
        verb: 'Set tempo',
        icon: 'speedometer-outline',
        onPress: () => openTempoSheet(item.song),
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
    const { verb, icon, isBusy, onPress } = getFix(problem);
    const { id, title } = problem.item;
    const key = `${problem.kind}-${id}`;
    const label = `${verb}: ${title}`;
    return isVertical ? (
      <ListRow
        key={key}
        accessibilityLabel={label}
        icon={icon}
        iconColor="warning"
        title={title}
        subtitle={verb}
        isDisabled={isBusy}
        onPress={onPress}
      />
    ) : (
      <Button
        key={key}
        label={label}
        icon={icon}
        variant="raised"
        isCompact
        isBusy={isBusy}
        onPress={onPress}
        style={styles.fix}
      />
    );
  }

  const fixes = problems.slice(0, MAX_FIX_COUNT).map(renderFix);
  return (
    <>
      {fixes.length > 0 && isVertical && <CardList>{fixes}</CardList>}
      {fixes.length > 0 && !isVertical && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.fixes}
        >
          {fixes}
        </ScrollView>
      )}
      <SongTempoSheet
        {...tempoSheet}
        onNext={openTempoSheet}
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
