import { useState } from 'react';
import { CardList } from '../../../../components/ui/Card';
import { Notice } from '../../../../components/ui/Notice';
import { Column } from '../../../../components/ui/Stack';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { useServices } from '../../../../contexts/ServicesContext';
import { usePitch } from '../../../../hooks/usePitch';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useSetting } from '../../../../hooks/useSetting';
import { createPlayedNoteDetector } from '../../../../lib/learning/progress/createPlayedNoteDetector';

function ListeningStatus({ onNote }) {
  const { microphone } = useServices();
  const runAction = useRunAction();
  const [detectNote] = useState(createPlayedNoteDetector);
  const { status, retryListening } = usePitch({
    isEnabled: true,
    onPitch(pitch) {
      const midiNote = detectNote(pitch?.midiNote ?? null);
      if (midiNote !== null) onNote(midiNote);
    },
  });

  async function openSettings() {
    await runAction(microphone.openSettings);
    retryListening();
  }

  if (status === 'refused') {
    return (
      <Notice
        tone="warning"
        icon="mic-off"
        message="Strumcue isn’t allowed to use the microphone. You can still tap your answer."
        action={{ label: 'Open settings', onPress: openSettings }}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="mic-off"
        message="The microphone isn’t available right now. You can still tap your answer."
        action={{ label: 'Try again', onPress: retryListening }}
      />
    );
  }
  return (
    <Notice
      icon="ear"
      message={
        status === 'listening'
          ? 'Listening. Play one note and let it ring.'
          : 'Turning on the microphone…'
      }
    />
  );
}

/** Calls `onNote(midiNote)` for a note played on the guitar. Set `isPaused` while the app sounds. */
export function MicrophoneAnswer({ isPaused, onNote }) {
  const [isOn, saveIsOn] = useSetting('answersByMicrophone');
  return (
    <Column gap="sm">
      <CardList>
        <SwitchRow
          icon="mic"
          iconColor="accentSecondaryText"
          title="Answer on my guitar"
          isOn={isOn}
          onChange={saveIsOn}
        />
      </CardList>
      {isOn && !isPaused && <ListeningStatus onNote={onNote} />}
    </Column>
  );
}
