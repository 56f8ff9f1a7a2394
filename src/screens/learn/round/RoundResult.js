import { useState } from 'react';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Headline } from '../../../components/ui/Headline';
import { Notice } from '../../../components/ui/Notice';
import { ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { Column } from '../../../components/ui/Stack';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { formatCount } from '../../../lib/format';
import { getRoundResult } from '../../../lib/learning/progress/roundResult';
import { IconCard } from '../common/IconCard';
import { EmphasizedText, RichText } from '../common/RichText';
import { SplitBody } from '../common/SplitBody';
import { StatCard } from '../common/StatCard';
import { Figure } from '../figures/Figure';
import { useIsBodySplit } from '../hooks/useIsBodySplit';
import { useLessonAudio } from '../hooks/useLessonAudio';
import { useStreak } from '../hooks/useStreak';
import { ScoreRing } from './ScoreRing';

function MissedQuestion({ outcome: { question, explanation } }) {
  const player = useLessonAudio();
  const figure = question.figure ?? question.audioAlternative;
  return (
    <Card>
      <EmphasizedText
        text={question.prompt}
        variant="bodyStrong"
        color="text"
        emphasisColor="accentText"
      />
      {figure && <Figure figure={figure} player={player} isInQuestion />}
      <RichText text={explanation} />
    </Card>
  );
}

/**
 * The end of a `round`. `primaryAction` and the optional `secondaryAction` are Button props, and
 * `extraStat` is an entry of StatCard. A failed save replaces the actions until it is retried.
 */
export function RoundResult({
  round,
  isSuccess,
  ringLabel,
  title,
  message,
  extraStat,
  primaryAction,
  secondaryAction,
  children,
}) {
  const streak = useStreak();
  const isSplit = useIsBodySplit();
  const isShortWindow = useIsShortWindow();
  // On a phone in landscape, only the ring fits above the actions.
  const isLeadShort = isShortWindow && isSplit;
  const [showsMissed, setShowsMissed] = useState(false);
  const { score, correctCount, questionCount } = getRoundResult(round.outcomes);
  const missedOutcomes = round.outcomes.filter(({ isCorrect }) => !isCorrect);
  const stats = [
    { label: 'Correct', value: `${correctCount}/${questionCount}` },
    extraStat,
    streak > 0 && { label: 'Day streak', value: streak, color: 'warning' },
  ];

  const headline = <Headline title={title} message={message} />;
  const lead = (
    <Column gap={isShortWindow ? 'sm' : 'lg'}>
      <ScoreRing score={score} label={ringLabel} isSuccess={isSuccess} />
      {!isLeadShort && headline}
    </Column>
  );
  const footer = (
    <ScreenFooter>
      {round.saveStatus === 'failed' ? (
        <>
          <Notice
            tone="error"
            message="This result isn’t saved yet. Free up some storage space, then save it again."
          />
          <Button label="Save again" onPress={round.retrySave} />
        </>
      ) : (
        <>
          <Button isBusy={round.saveStatus === 'saving'} {...primaryAction} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </>
      )}
    </ScreenFooter>
  );

  return (
    <>
      <ScreenHeader isModal />
      <SplitBody lead={lead} footer={footer}>
        <Column gap="md">
          {isLeadShort && headline}
          <StatCard stats={stats} />
          {children}
          {missedOutcomes.length > 0 && (
            <IconCard
              icon="refresh"
              color="rose"
              overline="Worth another look"
              title={formatCount(missedOutcomes.length, 'missed question')}
              onPress={() => setShowsMissed(true)}
            />
          )}
        </Column>
      </SplitBody>
      <BottomSheet
        title="What you missed"
        isVisible={showsMissed}
        onClose={() => setShowsMissed(false)}
      >
        {missedOutcomes.map((outcome, index) => (
          <MissedQuestion key={index} outcome={outcome} />
        ))}
      </BottomSheet>
    </>
  );
}
