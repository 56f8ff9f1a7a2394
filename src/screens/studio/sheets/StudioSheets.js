import { useNavigation } from '@react-navigation/native';
import { KeySummary } from '../../../components/music/KeySummary';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useSongActions } from '../../../hooks/useSongActions';
import { KeyControls } from '../controls/KeyControls';
import { SpeedControl } from '../controls/SpeedControl';
import { TrainerControls } from '../controls/TrainerControls';
import { ChordSheet } from './ChordSheet';
import { DisplayRows } from './DisplayRows';
import { LoopForm } from './LoopForm';
import { SoundSheet } from './SoundSheet';
import { TempoForm } from './TempoForm';

/** Every sheet of the studio. At most one, `sheet.name`, is visible. */
export function StudioSheets({ studio, sheet, onEdit, onOpenSheet, onClose }) {
  const navigation = useNavigation();
  const { duplicateSong, deleteSong } = useSongActions();
  const { song, chart } = studio;
  const getSheetProps = (name) => ({ isVisible: sheet.name === name, onClose });
  const openScreen = (name) => navigation.navigate(name, { songId: song.id });

  async function handleDelete() {
    if (await deleteSong(song)) navigation.goBack();
  }

  const menuActions = [
    { label: 'Edit song', icon: 'create-outline', onPress: onEdit },
    { label: 'Backing track', icon: 'headset-outline', onPress: () => onOpenSheet('sound') },
    { label: 'Tempo', icon: 'speedometer-outline', onPress: () => onOpenSheet('tempo') },
    { label: 'Timing', icon: 'timer-outline', onPress: () => openScreen('Timing') },
    { label: 'Chords in this song', icon: 'grid-outline', onPress: () => onOpenSheet('chord') },
    { label: 'Display', icon: 'text-outline', onPress: () => onOpenSheet('display') },
    { label: 'Tuner', icon: 'pulse-outline', onPress: () => navigation.navigate('Tuner') },
    { label: 'Open in gig mode', icon: 'mic-outline', onPress: () => openScreen('Gig') },
    {
      label: 'Quiz me on this song',
      icon: 'school-outline',
      onPress: () => openScreen('SongQuiz'),
    },
    { label: 'Share', icon: 'share-outline', onPress: () => openScreen('ShareSong') },
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicateSong(song) },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
  ];

  return (
    <>
      <ActionSheet
        title={song.title}
        subtitle={song.artist}
        actions={menuActions}
        {...getSheetProps('menu')}
      />
      <BottomSheet
        title="Key and capo"
        subtitle={<KeySummary chart={chart} capo={song.capo} />}
        doneLabel="Done"
        {...getSheetProps('key')}
      >
        <KeyControls studio={studio} />
      </BottomSheet>
      <BottomSheet
        title="Speed"
        subtitle="Slow it down, then work back up"
        doneLabel="Done"
        {...getSheetProps('speed')}
      >
        <SpeedControl studio={studio} />
        <TrainerControls studio={studio} />
        <Button
          label="Back to 100%"
          variant="raised"
          isDisabled={studio.speed === 1}
          onPress={() => studio.saveSpeed(1)}
        />
      </BottomSheet>
      <BottomSheet
        title="Loop"
        subtitle={`This song has ${chart.bars.length} bars`}
        {...getSheetProps('loop')}
      >
        <LoopForm studio={studio} onDone={onClose} />
      </BottomSheet>
      <BottomSheet
        title="Tempo"
        subtitle="Type it, or tap along with the song"
        {...getSheetProps('tempo')}
      >
        <TempoForm studio={studio} onDone={onClose} />
      </BottomSheet>
      <BottomSheet title="Display" doneLabel="Done" {...getSheetProps('display')}>
        <DisplayRows />
      </BottomSheet>
      <SoundSheet song={song} {...getSheetProps('sound')} />
      <ChordSheet
        capo={song.capo}
        chart={chart}
        symbol={sheet.symbol}
        onSelectSymbol={(symbol) => onOpenSheet('chord', symbol)}
        {...getSheetProps('chord')}
      />
    </>
  );
}
