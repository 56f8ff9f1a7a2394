import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../../contexts/StoresContext';
import { findNextEntry } from '../../../lib/learning/progress/lessonProgress';
import { getPassCount, getRoundResult } from '../../../lib/learning/progress/roundResult';
import { IconCard } from '../common/IconCard';
import { useLessonAssignments } from '../hooks/useAssignments';
import { useCourseEntries } from '../hooks/useLessons';
import { usePoints } from '../hooks/usePoints';
import { RoundResult } from '../round/RoundResult';
import { DeliveryNotice } from './DeliveryNotice';

// LESSON_POINTS in functions/members/points.js.
const POINTS_STAT = { label: 'Points', value: '+10', color: 'accentText' };
const MAX_NEAR_MISS_COUNT = 2;

function useBestStat(lessonId, score) {
  const progress = useAppStore('lessonProgress', ({ progressById }) => progressById.get(lessonId));
  return {
    label: 'Best',
    value: `${Math.max(score, progress?.bestScore ?? 0)}%`,
    color: 'accentText',
  };
}

function getPassTitle(score, isCourseComplete) {
  if (isCourseComplete) return 'You finished the course';
  return score === 100 ? 'Not one wrong note' : 'Lesson passed';
}

function FailResult({ round, result, lesson, isPreview, onReread }) {
  const bestStat = useBestStat(lesson.id, result.score);
  const missingCount = getPassCount(result.questionCount, lesson.passScore) - result.correctCount;
  return (
    <RoundResult
      round={round}
      extraStat={!isPreview && bestStat}
      isSuccess={false}
      ringLabel="Not yet"
      title={missingCount <= MAX_NEAR_MISS_COUNT ? 'Nearly there' : 'Keep at it'}
      message={`The pass mark is ${lesson.passScore}%. You needed ${missingCount} more.`}
      primaryAction={{ label: 'Try again', icon: 'refresh', onPress: round.restartRound }}
      secondaryAction={{ label: 'Read the lesson again', onPress: onReread }}
    />
  );
}

function PassResult({ round, result, lesson, isPreview, wasDone }) {
  const navigation = useNavigation();
  const entries = useCourseEntries();
  const isAssigned = useLessonAssignments(lesson.id).length > 0;
  const hasProfile = usePoints() !== null;
  const bestStat = useBestStat(lesson.id, result.score);

  const earnsPoints = hasProfile && !wasDone && (lesson.builtIn || isAssigned);
  const isUnlockedOnMap =
    !isPreview && entries.some((entry) => entry.lesson === lesson && entry.state !== 'locked');
  const nextEntry = isUnlockedOnMap ? findNextEntry(entries, lesson) : undefined;
  const closeAction = {
    label: isUnlockedOnMap && !isAssigned ? 'Back to the map' : 'Done',
    onPress: () => navigation.goBack(),
  };
  const nextAction = nextEntry && {
    label: `Start lesson ${nextEntry.number}`,
    icon: 'play',
    onPress: () => navigation.replace('Lesson', { lessonId: nextEntry.lesson.id }),
  };
  return (
    <RoundResult
      round={round}
      extraStat={!isPreview && (earnsPoints ? POINTS_STAT : bestStat)}
      isSuccess
      ringLabel="Passed"
      title={getPassTitle(result.score, isUnlockedOnMap && !nextEntry && !wasDone)}
      message={
        isPreview
          ? 'This was a preview, so the score isn’t kept.'
          : `The pass mark for “${lesson.title}” was ${lesson.passScore}%.`
      }
      primaryAction={nextAction ?? closeAction}
      secondaryAction={nextAction && closeAction}
    >
      {!isPreview && round.saveStatus === 'saved' && <DeliveryNotice lessonId={lesson.id} />}
      {nextEntry?.state === 'open' && (
        <IconCard
          isSelected
          icon="lock-open"
          overline={`${wasDone ? 'Up next' : 'Now open'} · Lesson ${nextEntry.number}`}
          title={nextEntry.lesson.title}
        />
      )}
    </RoundResult>
  );
}

/** `wasDone` is whether the lesson had been passed before this `round`. */
export function LessonResult(props) {
  const result = getRoundResult(props.round.outcomes, props.lesson.passScore);
  const Result = result.hasPassed ? PassResult : FailResult;
  return <Result {...props} result={result} />;
}
