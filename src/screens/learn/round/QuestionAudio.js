import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Stack';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { Figure } from '../figures/Figure';
import { SoundButton } from '../figures/SoundButton';

const AUDIO_KEY = 'question';

/** Plays the audio of a question by ear once, repeats it on request, and offers its figure instead. */
export function QuestionAudio({ question: { audio, audioAlternative }, player }) {
  const [showsAlternative, setShowsAlternative] = useState(false);
  const isShortWindow = useIsShortWindow();
  const playQuestion = useEffectEvent(() => player.playAudio(audio, AUDIO_KEY));
  useEffect(() => {
    playQuestion();
  }, []);

  return (
    <Column gap="sm">
      <SoundButton
        label="Listen again"
        audio={audio}
        audioKey={AUDIO_KEY}
        player={player}
        isLarge={!isShortWindow && !showsAlternative}
      />
      {showsAlternative && <Figure figure={audioAlternative} player={player} isInQuestion />}
      {audioAlternative && !showsAlternative && (
        <Button
          label="Can’t listen? Show it instead"
          icon="eye-outline"
          variant="plain"
          isCompact
          onPress={() => setShowsAlternative(true)}
        />
      )}
    </Column>
  );
}
