import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {DateTimePickerProps} from '../../services/deviceServices';
import {colors} from '../../styles/tokens';
import {Button} from './Button';
import {Sheet} from './Sheet';

/** How each mode's value maps to the instant that a native picker shows in `timeZoneName`. */
const PICKER_MODES = {
  // The device's zone makes the picker mark the right day as today. No clock change skips noon.
  date: {
    timeZoneName: undefined,
    parseValue: (value: string) => parseISO(`${value}T12:00`),
    formatValue: (date: Date) => lightFormat(date, 'yyyy-MM-dd'),
  },
  // Hermes caches the device's UTC offset, so after travel its local time can differ from the picker's.
  time: {
    timeZoneName: 'UTC',
    parseValue: (value: string) => parseISO(`2000-01-01T${value}Z`),
    formatValue: (date: Date) => date.toISOString().slice(11, 16),
  },
};

function AndroidPickerDialog({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const {is24HourClock} = useDateFormatter();
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(PICKER_MODES[mode].formatValue(date)),
  );
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    const {timeZoneName, parseValue} = PICKER_MODES[mode];
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value),
      timeZoneName,
      is24Hour: is24HourClock,
      onValueChange: (_pickerEvent, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      // Otherwise the field would count as open, and ignore further presses.
      onError: () => dismissPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, is24HourClock]);

  return null;
}

function IosPickerSheet({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {timeZoneName, parseValue, formatValue} = PICKER_MODES[mode];
  const [draftDate, setDraftDate] = useState(() => parseValue(value));
  return (
    <Sheet title={title} isVisible onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftDate}
        timeZoneName={timeZoneName}
        themeVariant="dark"
        accentColor={colors.textLink}
        onValueChange={(_pickerEvent, date) => setDraftDate(date)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(formatValue(draftDate))}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidPickerDialog {...props} />
  ) : (
    <IosPickerSheet {...props} />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
