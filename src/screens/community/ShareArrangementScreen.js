import { useAppStore } from '../../contexts/StoresContext';
import { MemberPage } from './members/MemberPage';
import { HandleGate } from './share/HandleGate';
import { ShareForm } from './share/ShareForm';

export function ShareArrangementScreen({ route }) {
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params.songId));
  return (
    <MemberPage title="Share with Community">
      <HandleGate>{song && <ShareForm song={song} />}</HandleGate>
    </MemberPage>
  );
}
