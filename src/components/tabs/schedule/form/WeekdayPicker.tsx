import {StyleSheet, View} from 'react-native';
import {
  addCalendarDays,
  getWeekday,
} from '../../../../../domain/schedule/zonedTime';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
import {colors, radii, sizes, spacing} from '../../../../styles/tokens';
import {Touchable} from '../../../ui/Touchable';
import {Typography} from '../../../ui/Typography';

const REFERENCE_MONDAY = '2001-01-01';

/** Dates from which the locale's weekday names are formatted. */
const REFERENCE_WEEK = Array.from({length: 7}, (_, dayIndex) =>
  addCalendarDays(REFERENCE_MONDAY, dayIndex),
);

interface WeekdayPickerProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({weekdays, onChange}: WeekdayPickerProps) {
  const {formatCalendarDate} = useEventTimeFormatter();
  return (
    <View style={styles.week}>
      {REFERENCE_WEEK.map(date => {
        const weekday = getWeekday(date);
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? weekdays.filter(other => other !== weekday)
                  : [...weekdays, weekday],
              )
            }
            style={[styles.day, isSelected && styles.selectedDay]}>
            <Typography
              variant="secondaryStrong"
              color={isSelected ? 'textInverse' : 'textPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatCalendarDate(date, 'weekday')}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', gap: spacing.xs},
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryButton,
  },
  selectedDay: {backgroundColor: colors.primaryButton},
});
