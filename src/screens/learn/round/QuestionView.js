import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';
import { Column } from '../../../components/ui/Stack';
import { useHaptics } from '../../../hooks/useHaptics';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { joinDetails } from '../../../lib/format';
import { EmphasizedText, removeEmphasis } from '../common/RichText';
import { SplitBody } from '../common/SplitBody';
import { Figure } from '../figures/Figure';
import { useLessonAudio } from '../hooks/useLessonAudio';
import { FeedbackPanel } from './FeedbackPanel';
import { ChoiceInput, MultiSelectInput } from './inputs/ChoiceInput';
import { FretboardInput } from './inputs/FretboardInput';
import { RhythmInput } from './inputs/RhythmInput';
import { SequenceInput } from './inputs/SequenceInput';
import { QuestionAudio } from './QuestionAudio';

const MAX_LARGE_PROMPT_LENGTH = 44;
// An input with `isComplete` collects `selectedIds`, which the Check button submits.
const INPUTS = {
  choice: { Input: ChoiceInput },
  multiSelect: { Input: MultiSelectInput, isComplete: (ids) => ids.length > 0 },
  sequence: {
    Input: SequenceInput,
    isComplete: (ids, input) => ids.length === input.correctIds.length,
  },
  fretboard: { Input: FretboardInput },
  rhythm: { Input: RhythmInput },
};

/** One question. It accepts a single answer, after which `outcome` is defined and revealed. */
export function QuestionView({ question, outcome, status, nextLabel, onAnswer, onNext }) {
  const { heading, prompt, figure, input } = question;
  const { Input, isComplete } = INPUTS[input.kind];
  const player = useLessonAudio();
  const playHaptic = useHaptics();
  const [selectedIds, setSelectedIds] = useState([]);
  const scrollRef = useRef(null);
  // A second tap can arrive before the render that locks the input.
  const isAnsweredRef = useRef(false);
  const isShort = useIsShortWindow();
  const promptVariant =
    isShort || removeEmphasis(prompt).length > MAX_LARGE_PROMPT_LENGTH ? 'title' : 'largeTitle';
  const isFigureInInput = input.kind === 'fretboard' && figure?.kind === 'fretboard';

  function handleAnswer(answer) {
    if (isAnsweredRef.current) return;
    isAnsweredRef.current = true;
    const { isCorrect, title } = onAnswer(answer);
    playHaptic(isCorrect ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(removeEmphasis(title));
  }

  const lead = (
    <Column gap="xs">
      <AppText variant="overline" color={question.isReview ? 'rose' : 'accentText'}>
        {joinDetails(question.isReview && 'Review', heading)}
      </AppText>
      <EmphasizedText
        testID="prompt"
        role="heading"
        text={prompt}
        variant={promptVariant}
        color="text"
        emphasisVariant={promptVariant}
        emphasisColor="accentText"
      />
      {status !== '' && (
        <AppText variant="caption" color="textSecondary">
          {status}
        </AppText>
      )}
    </Column>
  );
  const checkFooter = isComplete && (
    <ScreenFooter>
      <Button
        label="Check"
        isDisabled={!isComplete(selectedIds, input)}
        onPress={() => handleAnswer({ optionIds: selectedIds })}
      />
    </ScreenFooter>
  );

  return (
    <SplitBody
      ref={scrollRef}
      // The feedback panel shrinks the viewport, which could cover the revealed answer.
      onLayout={() => outcome && scrollRef.current.scrollToEnd()}
      lead={lead}
      footer={
        outcome ? (
          <FeedbackPanel outcome={outcome} player={player} nextLabel={nextLabel} onNext={onNext} />
        ) : (
          checkFooter
        )
      }
    >
      {question.audio && <QuestionAudio question={question} player={player} />}
      {figure && !isFigureInInput && <Figure figure={figure} player={player} isInQuestion />}
      <Input
        question={question}
        outcome={outcome}
        player={player}
        selectedIds={selectedIds}
        onChangeSelectedIds={setSelectedIds}
        onAnswer={handleAnswer}
      />
    </SplitBody>
  );
}
