import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { SongCover } from '../../components/music/SongCover';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { sizes } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { joinDetails } from '../../lib/format';
import { findResumeEntry } from '../../lib/stage/gigState';
import { resolveEntry } from '../../lib/stage/setlistItems';

function ResumeOffer({ gig }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { clearGig } = useStoreActions('gig');
  const setlistsById = useAppStore('setlists', (state) => state.setlistsById);
  const songsById = useAppStore('songs', (state) => state.songsById);
  const [entry] = useState(() => findResumeEntry(gig, setlistsById, clock.getTimestampMs()));
  // null until the user has chosen.
  const [shouldResume, setShouldResume] = useState(null);
  // An invite link waits for as long as the store has an interrupted gig.
  useEffect(() => {
    if (!entry) clearGig();
  }, [entry, clearGig]);
  if (!entry) return null;

  const { title } = resolveEntry(entry, songsById);
  const setlist = setlistsById.get(gig.setlistId);
  const position = gig.cue.requestSongId
    ? 'Request'
    : setlist && `Song ${gig.cue.index + 1} of ${setlist.entries.length}`;
  const handleClosed = () =>
    shouldResume ? navigation.navigate('Gig', { resumedGig: gig }) : clearGig();
  return (
    <BottomSheet
      title="Resume your gig?"
      subtitle="Strumcue closed while you were playing."
      isVisible={shouldResume === null}
      onClose={() => setShouldResume(false)}
      onClosed={handleClosed}
    >
      <ListRow
        leading={<SongCover title={title} size={sizes.button} />}
        title={title}
        subtitle={joinDetails(setlist?.name, position) || null}
      />
      <Button label="Resume gig" icon="play" onPress={() => setShouldResume(true)} />
      <Button label="End the gig" variant="raised" onPress={() => setShouldResume(false)} />
    </BottomSheet>
  );
}

/** Offers, at launch, to return to the song that was on stage when the app was killed. */
export function ResumeGigSheet() {
  const gig = useAppStore('gig', (state) => state.interruptedGig);
  return gig && <ResumeOffer gig={gig} />;
}
