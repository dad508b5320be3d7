import type {DateTimePickerProps} from '../../services/deviceServices';

// TODO: implement with the event form.
export function NativeDateTimePicker(_props: DateTimePickerProps) {
  return null;
}
