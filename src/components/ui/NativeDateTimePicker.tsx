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

type PickerMode = DateTimePickerProps['mode'];

/** The pickers work in the device's zone. No zone skips noon, or any hour of this January day. */
function parsePickerValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`);
}

function formatPickerValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPickerDialog({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const {is24HourClock} = useDateFormatter();
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      is24Hour: is24HourClock,
      onValueChange: (_pickerEvent, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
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
  const [draftDate, setDraftDate] = useState(() =>
    parsePickerValue(mode, value),
  );
  return (
    <Sheet title={title} isVisible onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftDate}
        themeVariant="dark"
        accentColor={colors.textLink}
        onValueChange={(_pickerEvent, date) => setDraftDate(date)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => onConfirm(formatPickerValue(mode, draftDate))}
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
