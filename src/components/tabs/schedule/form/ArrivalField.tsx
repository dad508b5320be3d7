import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EventFieldsProps} from './eventFormTypes';
import {SegmentedField} from './SegmentedField';

const ARRIVAL_MINUTE_OPTIONS = [15, 30, 45, 60];

export function ArrivalField({form: {control, formState}}: EventFieldsProps) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'arrivalMinutes'});
  const timing = useWatch({control, name: 'timing'});
  if (timing !== 'timed') {
    return null;
  }

  // An imported event can have a value that is not among the usual options.
  const savedMinutes = formState.defaultValues?.arrivalMinutes;
  const options = [
    ...new Set(ARRIVAL_MINUTE_OPTIONS.concat(savedMinutes || [])),
  ].sort((first, second) => first - second);
  return (
    <SegmentedField
      label={t('schedule.form.arrival')}
      segments={[
        {value: null, label: t('schedule.form.noArrival')},
        ...options.map(minutes => ({
          value: minutes,
          label: t('schedule.form.arrivalMinutes', {minutes}),
        })),
      ]}
      value={field.value || null}
      onChange={field.onChange}
    />
  );
}
