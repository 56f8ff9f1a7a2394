import { MemberPage } from './members/MemberPage';
import { HandleGate } from './share/HandleGate';
import { SongPicker } from './share/SongPicker';

export function SongToShareScreen() {
  return (
    <MemberPage title="Choose a song to share">
      <HandleGate>
        <SongPicker />
      </HandleGate>
    </MemberPage>
  );
}
