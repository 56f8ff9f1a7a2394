import { useFirstSong } from '../../../hooks/useFirstSong';
import { IconCard } from '../common/IconCard';

export function FirstSongCard() {
  const { title, playSong } = useFirstSong();
  return (
    <IconCard
      icon="musical-notes"
      color="warning"
      overline="Your first song"
      title={`Play along to ${title}`}
      onPress={playSong}
    />
  );
}
