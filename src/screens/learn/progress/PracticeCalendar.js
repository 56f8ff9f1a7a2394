import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { alphaSuffixes, radii, sizes } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';
import { useStyles } from '../../../hooks/useStyles';
import { listRecentWeeks } from '../../../lib/learning/progress/practiceDays';
import { useTodayId } from '../../../hooks/useTodayId';

const WEEK_COUNT = 4;
const DAY_HEIGHT = 32;

const formatDay = (dayId, pattern) => format(parseISO(dayId), pattern);

export function PracticeCalendar() {
  const styles = useStyles(createStyles);
  const dayIds = useAppStore('practiceDays', (state) => state.dayIds);
  const todayId = useTodayId();
  const weeks = listRecentWeeks(todayId, WEEK_COUNT);

  function renderDay(dayId) {
    const hasPractised = dayIds.has(dayId);
    return (
      <View
        key={dayId}
        accessible
        aria-label={`${formatDay(dayId, 'd MMMM')}${hasPractised ? ', practised' : ''}`}
        style={[styles.day, hasPractised && styles.practised, dayId === todayId && styles.today]}
      >
        {hasPractised ? (
          <Icon name="flame" size="sm" color="warning" />
        ) : (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatDay(dayId, 'd')}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Card>
      <Row aria-hidden gap="xs">
        {weeks[0].map((dayId) => (
          <AppText
            key={dayId}
            variant="micro"
            color="textSecondary"
            align="center"
            style={FLEXIBLE}
          >
            {formatDay(dayId, 'EEEEE')}
          </AppText>
        ))}
      </Row>
      <Column gap="xs">
        {weeks.map((week) => (
          <Row key={week[0]} gap="xs">
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
      <AppText variant="caption" color="textSecondary">
        {dayIds.has(todayId)
          ? 'Today counts. See you tomorrow.'
          : 'Finish a round of questions or practise a song to count today.'}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  day: {
    flex: 1,
    height: DAY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  practised: { backgroundColor: colors.warning + alphaSuffixes.tint },
  today: { borderWidth: sizes.outline, borderColor: colors.accentText },
});
