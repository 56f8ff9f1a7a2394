import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconCircle } from '../../../components/ui/IconCircle';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { durationsMs, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { getMidiNote } from '../../../lib/learning/fretboard';
import { removeEmphasis, RichText } from '../common/RichText';

const MAX_HEIGHT_RATIO = 0.55;
const COMPARISON_INTERVAL_MS = 700;

function getSoundAction({ question, answer, isCorrect }, player) {
  if (!isCorrect && question.input.kind === 'fretboard') {
    const [correctPosition] = question.input.correctPositions;
    const midiNotes = [
      answer.midiNote ?? getMidiNote(answer.position),
      getMidiNote(correctPosition),
    ];
    return {
      label: 'Hear both',
      onPress: () => player.playNotes(midiNotes, COMPARISON_INTERVAL_MS),
    };
  }
  if (!question.answerAudio) return null;
  return {
    label: 'Hear it',
    accessibilityLabel: 'Hear the answer',
    onPress: () => player.playAudio(question.answerAudio, 'answer'),
  };
}

export function FeedbackPanel({ outcome, player, nextLabel, onNext }) {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const { isCorrect, title, explanation } = outcome;
  const color = isCorrect ? 'success' : 'error';
  const soundAction = getSoundAction(outcome, player);
  return (
    <Animated.View
      testID={isCorrect ? 'feedback-correct' : 'feedback-wrong'}
      entering={FadeIn.duration(durationsMs.exit)}
      style={[
        styles.panel,
        isCorrect ? styles.correct : styles.wrong,
        { maxHeight: height * MAX_HEIGHT_RATIO },
      ]}
    >
      <ScrollView contentContainerStyle={styles.text}>
        <Row gap="md">
          <IconCircle name={isCorrect ? 'checkmark' : 'close'} color={color} />
          <AppText variant="heading" color={color} style={FLEXIBLE}>
            {removeEmphasis(title)}
          </AppText>
        </Row>
        {explanation ? <RichText text={explanation} /> : null}
      </ScrollView>
      <Row gap="sm" align="stretch">
        {soundAction && <Button variant="raised" icon="volume-high" {...soundAction} />}
        <Button label={nextLabel} onPress={onNext} style={FLEXIBLE} />
      </Row>
    </Animated.View>
  );
}

const createStyles = ({ colors, isTablet }) => ({
  panel: {
    alignSelf: 'center',
    width: isTablet ? '90%' : '96%',
    maxWidth: sizes.contentWidth,
    gap: spacingScale.md,
    marginBottom: isTablet ? spacingScale.md : spacingScale.sm,
    padding: isTablet ? spacingScale.lg : spacingScale.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.outline,
    backgroundColor: colors.surface,
  },
  correct: { borderColor: colors.success },
  wrong: { borderColor: colors.error },
  text: { gap: spacingScale.sm },
});
