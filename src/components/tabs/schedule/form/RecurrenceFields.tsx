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
} from '../../../../../domain/schedule/zonedTime';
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

  function formatOccurrenceCount(count: number) {
    return count > MAX_SERIES_LENGTH
      ? t('errors.seriesTooLong', {limit: MAX_SERIES_LENGTH})
      : t('schedule.form.occurrenceCount', {count});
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
            hint={formatOccurrenceCount(
              listOccurrenceDates(startDate, recurrence).length,
            )}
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
