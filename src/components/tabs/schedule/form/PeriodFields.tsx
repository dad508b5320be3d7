import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {shiftEnd} from '../../../../../domain/schedule/eventForm';
import type {WallClock} from '../../../../../domain/schedule/zonedTime';
import {getTimeZoneCity} from '../../../../../domain/teams/timeZones';
import {useTeam} from '../../../../hooks/contexts';
import {useDateFormatter} from '../../../../hooks/useDateFormatter';
import {spacing} from '../../../../styles/tokens';
import {Field} from '../../../ui/Field';
import type {EventFieldsProps} from './eventFormTypes';
import {PickerField} from './PickerField';
import {SegmentedField} from './SegmentedField';

/** In dp at the default font scale. With larger text, the time wraps under the date. */
const MIN_FIELD_WIDTHS = {date: 171, time: 114};

interface WallClockFieldProps {
  name: 'start' | 'end';
  value: WallClock;
  hasTime: boolean;
  error?: string;
  onChange(value: WallClock): void;
}

function WallClockField({
  name,
  value,
  hasTime,
  error,
  onChange,
}: WallClockFieldProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const modes: (keyof WallClock)[] = hasTime ? ['date', 'time'] : ['date'];
  return (
    <Field label={t(`schedule.form.${name}.label`)} error={error}>
      <View style={styles.row}>
        {modes.map(mode => (
          <PickerField
            key={mode}
            mode={mode}
            label={t(`schedule.form.${name}.${mode}`)}
            isLabelHidden
            isInvalid={Boolean(error)}
            value={value[mode]}
            onChange={pickedValue => onChange({...value, [mode]: pickedValue})}
            style={[
              styles[mode],
              {flexBasis: MIN_FIELD_WIDTHS[mode] * fontScale},
            ]}
          />
        ))}
      </View>
    </Field>
  );
}

export function PeriodFields({form: {control}}: EventFieldsProps) {
  const {t} = useTranslation();
  const {timeZone} = useTeam().team;
  const isDeviceInTeamZone = useDateFormatter().timeZone === timeZone;
  const timing = useController({control, name: 'timing'}).field;
  const start = useController({control, name: 'start'});
  const end = useController({control, name: 'end'});
  const hasTime = timing.value === 'timed';

  function changeStart(newStart: WallClock) {
    const newEnd = shiftEnd(
      {start: start.field.value, end: end.field.value},
      newStart,
    );
    start.field.onChange(newStart);
    end.field.onChange(newEnd);
  }

  return (
    <>
      <SegmentedField
        label={t('schedule.form.timing')}
        hint={
          hasTime && !isDeviceInTeamZone
            ? t('schedule.form.timeZoneHint', {
                timeZone: getTimeZoneCity(timeZone),
              })
            : undefined
        }
        segments={[
          {value: 'timed', label: t('schedule.form.timed')},
          {value: 'timeToBeDecided', label: t('schedule.time.timeToBeDecided')},
          {value: 'allDay', label: t('schedule.time.allDay')},
        ]}
        value={timing.value}
        onChange={timing.onChange}
      />
      <WallClockField
        name="start"
        value={start.field.value}
        hasTime={hasTime}
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <WallClockField
        name="end"
        value={end.field.value}
        hasTime={hasTime}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  date: {flexGrow: 3, flexShrink: 1},
  time: {flexGrow: 2, flexShrink: 1},
});
