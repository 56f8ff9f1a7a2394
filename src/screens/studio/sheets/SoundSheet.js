import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { OutputDelayRow } from '../../../components/music/OutputDelayRow';
import { SettingSwitch } from '../../../components/SettingSwitch';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSongTrack } from '../../../hooks/useSongTrack';
import { TrackRow } from '../controls/TrackRow';

export function SoundSheet({ song, onClose, ...sheetProps }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { removeTrack } = useStoreActions('tracks');
  const { hasTrack, isMissing } = useSongTrack(song);
  const opensAlignmentRef = useRef(false);
  // An attachment that finishes after the sheet was closed must not affect its next opening.
  useEffect(() => {
    if (sheetProps.isVisible) opensAlignmentRef.current = false;
  }, [sheetProps.isVisible]);

  function handleAlign() {
    opensAlignmentRef.current = true;
    onClose();
  }

  function handleClosed() {
    if (opensAlignmentRef.current) navigation.navigate('TrackAlignment', { songId: song.id });
  }

  return (
    <BottomSheet
      title="Sound"
      subtitle="What you play along with"
      doneLabel="Done"
      onClose={onClose}
      onClosed={handleClosed}
      {...sheetProps}
    >
      <CardList>
        <TrackRow song={song} onAlign={handleAlign} />
        {hasTrack && <SettingSwitch name="studioPlaysTrack" title="Play the track" />}
        {isMissing && (
          <ListRow
            title="Remove track"
            titleColor="error"
            trailing={null}
            onPress={() => runAction(() => removeTrack(song.id))}
          />
        )}
      </CardList>
      <CardList>
        {!hasTrack && (
          <SettingSwitch
            name="studioPlaysGuitar"
            title="Strumming guitar"
            subtitle="Plays the chart’s chords"
          />
        )}
        <SettingSwitch
          name="studioPlaysClick"
          title="Click"
          subtitle="With an accent on the first beat"
        />
        <SettingSwitch name="studioCountsIn" title="Count-in" subtitle="One bar before you start" />
      </CardList>
      <CardList>
        <OutputDelayRow />
      </CardList>
    </BottomSheet>
  );
}
