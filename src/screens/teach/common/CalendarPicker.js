import { format, parseISO } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getMonthStartId, listMonthWeeks } from '../../../lib/teaching/calendar';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function DayCell({ dayId, todayId, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const date = parseISO(dayId);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={format(date, 'EEEE d MMMM yyyy')}
      isDisabled={dayId < todayId}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, dayId === todayId && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {date.getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Chooses a day from `todayId` on. It opens on the month of `value` if that is such a day. */
export function CalendarPicker({ value, todayId, onChange }) {
  const styles = useStyles(createStyles);
  const { isNarrow } = useWindowLayout();
  const [monthStartId, setMonthStartId] = useState(
    getMonthStartId(value > todayId ? value : todayId),
  );
  const shiftMonth = (monthCount) => setMonthStartId(getMonthStartId(monthStartId, monthCount));
  return (
    <Column style={isNarrow && styles.wide}>
      <Row>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          isDisabled={monthStartId <= todayId}
          onPress={() => shiftMonth(-1)}
        />
        <AppText aria-live="polite" variant="heading" align="center" style={FLEXIBLE}>
          {format(parseISO(monthStartId), 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="micro"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={FLEXIBLE}
          >
            {label}
          </AppText>
        ))}
      </Row>
      <Column role="radiogroup" aria-label="Day">
        {listMonthWeeks(monthStartId).map((dayIds, weekIndex) => (
          <Row key={weekIndex}>
            {dayIds.map((dayId, dayIndex) =>
              dayId ? (
                <DayCell
                  key={dayId}
                  dayId={dayId}
                  todayId={todayId}
                  isSelected={dayId === value}
                  onPress={() => onChange(dayId)}
                />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const createStyles = ({ colors }) => ({
  // Seven touch targets are wider than a sheet's content on a 320-point phone.
  wide: { marginHorizontal: -spacingScale.md },
  weekdays: { paddingVertical: spacingScale.xs },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: sizes.outline, borderColor: colors.accent },
  selected: { backgroundColor: colors.accentFill },
});
