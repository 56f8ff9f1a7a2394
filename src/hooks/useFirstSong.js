import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SAMPLE_SONGS } from '../constants/sampleSongs';
import { useStoreActions } from '../contexts/StoresContext';
import { importCharts } from '../lib/chart/importCharts';
import { useBusyAction } from './useBusyAction';

/** Returns the first sample's `title`, and `playSong`, which adds it to the library and opens Studio. */
export function useFirstSong() {
  const navigation = useNavigation();
  const { addSongs } = useStoreActions('songs');
  const [[draft]] = useState(() => importCharts(SAMPLE_SONGS[0]));
  const [playSong] = useBusyAction(async () => {
    const [song] = await addSongs([draft]);
    navigation.navigate('Studio', { songId: song.id });
  });
  return { title: draft.title, playSong };
}
