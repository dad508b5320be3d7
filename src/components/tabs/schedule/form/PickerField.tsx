import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {parseAsUtc} from '../../../../../domain/schedule/zonedTime';
import {useServices} from '../../../../hooks/contexts';
import {useDateFormatter} from '../../../../hooks/useDateFormatter';
import type {DateTimePickerProps} from '../../../../services/deviceServices';
import type {FieldProps} from '../../../ui/Field';
import {SelectField} from '../../../ui/SelectField';

/** Any date serves for formatting a time of day in UTC. */
const REFERENCE_DATE = '2000-01-01';

interface PickerFieldProps
  extends
    Omit<FieldProps, 'children'>,
    Pick<DateTimePickerProps, 'mode' | 'value'> {
  isInvalid?: boolean;
  onChange(value: string): void;
}

/** A date or a time of day, chosen with the platform's picker. */
export function PickerField({
  mode,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps) {
  const {DateTimePicker} = useServices();
  const {formatDate} = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText =
    mode === 'date'
      ? formatDate(parseAsUtc(value), 'dateWithYear', 'UTC')
      : formatDate(parseAsUtc(REFERENCE_DATE, value), 'time', 'UTC');

  function confirmValue(pickedValue: string) {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={valueText}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
