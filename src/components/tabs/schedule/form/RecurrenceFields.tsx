import Repeat from 'lucide-react-native/icons/repeat';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  listOccurrenceDates,
  MAX_SERIES_LENGTH,
  type Recurrence,
} from '../../../../../domain/schedule/recurrence';
import {
  addCalendarDays,
  getWeekday,
  type CalendarDate,
} from '../../../../../domain/schedule/zonedTime';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
import {spacing} from '../../../../styles/tokens';
import {RowGroup} from '../../../ui/Card';
import {Field} from '../../../ui/Field';
import {SwitchRow} from '../../../ui/SwitchRow';
import type {EventFieldsProps} from './eventFormTypes';
import {PickerField} from './PickerField';
import {WeekdayPicker} from './WeekdayPicker';

const DEFAULT_SERIES_DAY_COUNT = 9 * 7;

export function RecurrenceFields({form: {control}}: EventFieldsProps) {
  const {t} = useTranslation();
  const {formatCalendarDate} = useEventTimeFormatter();
  const {field, fieldState} = useController({control, name: 'recurrence'});
  const startDate = useWatch({control, name: 'start'}).date;
  const recurrence = field.value;

  function toggleRecurrence(isRepeating: boolean) {
    const defaultRecurrence: Recurrence = {
      weekdays: [getWeekday(startDate)],
      untilDate: addCalendarDays(startDate, DEFAULT_SERIES_DAY_COUNT),
    };
    field.onChange(isRepeating ? defaultRecurrence : null);
  }

  function formatOccurrences(dates: CalendarDate[]) {
    const [firstDate] = dates;
    if (!firstDate) {
      return t('errors.seriesEmpty');
    }
    if (dates.length > MAX_SERIES_LENGTH) {
      return t('errors.seriesTooLong', {limit: MAX_SERIES_LENGTH});
    }
    return t('schedule.form.occurrenceCount', {
      count: dates.length,
      firstDay: formatCalendarDate(firstDate, 'date'),
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('schedule.form.repeat')}
        icon={Repeat}
        value={recurrence !== null}
        onChange={toggleRecurrence}
      />
      {recurrence && (
        <View style={styles.options}>
          <Field label={t('schedule.form.weekdays')}>
            <WeekdayPicker
              weekdays={recurrence.weekdays}
              onChange={weekdays => field.onChange({...recurrence, weekdays})}
            />
          </Field>
          <PickerField
            mode="date"
            label={t('schedule.form.untilDate')}
            value={recurrence.untilDate}
            hint={formatOccurrences(listOccurrenceDates(startDate, recurrence))}
            error={fieldState.error?.message}
            onChange={untilDate => field.onChange({...recurrence, untilDate})}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.lg, padding: spacing.lg},
});
