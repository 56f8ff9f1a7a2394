import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { FeaturedCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ProgressRing } from '../../../components/ui/ProgressRing';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { formatPercent } from '../../../lib/format';
import { summarizeEntries } from '../../../lib/learning/progress/lessonProgress';
import { useStreak } from '../hooks/useStreak';

const RING_DIAMETER = 60;
const RING_THICKNESS = 6;

/** Offers `currentEntry`, which is undefined once every lesson is done. */
export function ContinueCard({ entries, currentEntry, onOpenLesson }) {
  const streak = useStreak();
  const { doneCount, lessonCount } = summarizeEntries(entries);
  const hasStarted = currentEntry?.progress.pageIndex > 0 || currentEntry?.progress.attempts > 0;
  const verb = hasStarted || doneCount > 0 ? 'Continue' : 'Start here';
  return (
    <FeaturedCard>
      <Row gap="md">
        <Column isFlexible gap="xs">
          <AppText variant="overline" color="accentText">
            {currentEntry ? `${verb} · Lesson ${currentEntry.number}` : 'Course complete'}
          </AppText>
          <AppText variant="title">
            {currentEntry?.lesson.title ?? 'You can work out any chart'}
          </AppText>
          <Row style={styles.details}>
            {streak > 0 && (
              <Row gap="xs">
                <Icon name="flame" size="sm" color="warning" />
                <AppText variant="captionStrong" color="warning">{`${streak}-day streak`}</AppText>
              </Row>
            )}
            <AppText
              variant="caption"
              color="textSecondary"
            >{`${doneCount} of ${lessonCount} lessons`}</AppText>
          </Row>
        </Column>
        <ProgressRing
          ratio={doneCount / lessonCount}
          diameter={RING_DIAMETER}
          thickness={RING_THICKNESS}
        >
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
            {formatPercent(doneCount / lessonCount)}
          </AppText>
        </ProgressRing>
      </Row>
      {currentEntry ? (
        <Button
          label={hasStarted ? 'Continue lesson' : 'Start lesson'}
          icon="play"
          onPress={() => onOpenLesson(currentEntry)}
        />
      ) : (
        <AppText color="textSecondary">
          Keep it fresh: open one of your own songs and choose “Quiz me on this song”.
        </AppText>
      )}
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({ details: { flexWrap: 'wrap', columnGap: spacingScale.sm } });
