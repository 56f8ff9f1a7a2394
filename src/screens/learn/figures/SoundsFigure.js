import { Column } from '../../../components/ui/Stack';
import { getSoundAudio } from '../../../lib/learning/audio';
import { SoundButton } from './SoundButton';

export function SoundsFigure({ figure, player }) {
  return (
    <Column gap="sm">
      {figure.sounds.map((sound, index) => (
        <SoundButton
          key={index}
          label={sound.label}
          audio={getSoundAudio(sound)}
          audioKey={`sound-${index}`}
          player={player}
        />
      ))}
    </Column>
  );
}
