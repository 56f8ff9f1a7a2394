import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Column } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { describeProgress } from '../../../lib/learning/progress/describeProgress';

const LINE_WIDTH = 2;
const ROW_HEIGHT = 60;
const STATE_ICONS = {
  done: { name: 'checkmark', color: 'success' },
  open: { name: 'play', color: 'onAccent' },
  locked: { name: 'lock-closed', color: 'textMuted', size: 'sm' },
};

function getSubtitle({ lesson, number, state, progress }, currentNumber) {
  if (state !== 'locked' || progress.attempts > 0) return describeProgress(lesson, progress);
  return number === currentNumber + 1 ? `Pass lesson ${currentNumber} to open` : lesson.summary;
}

/** `currentNumber` is the number of the open lesson, and undefined once the course is complete. */
export const LessonRow = memo(function LessonRow({
  entry,
  currentNumber,
  isFirst,
  isLast,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { lesson, number, state } = entry;
  const subtitle = getSubtitle(entry, currentNumber);
  return (
    <Touchable
      accessibilityLabel={`Lesson ${number}, ${lesson.title}, ${state}`}
      accessibilityHint={subtitle}
      onPress={() => onPress(entry)}
      style={styles.row}
    >
      <Column align="center">
        <View
          style={[styles.line, state !== 'locked' && styles.reachedLine, isFirst && styles.hidden]}
        />
        <View style={[styles.node, styles[state]]}>
          <Icon {...STATE_ICONS[state]} />
        </View>
        <View
          style={[styles.line, state === 'done' && styles.reachedLine, isLast && styles.hidden]}
        />
      </Column>
      <Column isFlexible style={styles.text}>
        <AppText variant="bodyStrong" color={state === 'locked' ? 'textSecondary' : 'text'}>
          {lesson.title}
        </AppText>
        <AppText variant="caption" color={state === 'locked' ? 'textMuted' : 'textSecondary'}>
          {subtitle}
        </AppText>
      </Column>
      {state === 'open' && <Badge label="Up next" color="accentText" style={styles.badge} />}
    </Touchable>
  );
});

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacingScale.md,
    minHeight: ROW_HEIGHT,
    paddingLeft: spacingScale.sm,
  },
  line: { flex: 1, width: LINE_WIDTH, backgroundColor: colors.outline },
  reachedLine: { backgroundColor: colors.success },
  hidden: { opacity: 0 },
  node: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: LINE_WIDTH,
  },
  done: { borderColor: colors.success, backgroundColor: colors.success + alphaSuffixes.tint },
  open: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  locked: { borderColor: colors.outline, backgroundColor: colors.surface },
  text: { justifyContent: 'center', paddingVertical: spacingScale.xs },
  badge: { alignSelf: 'center' },
});
