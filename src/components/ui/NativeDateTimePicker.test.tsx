import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateFormatterContext} from '../../hooks/useDateFormatter';
import {createDateFormatter} from '../../i18n/dateFormatter';
import type {DateTimePickerProps} from '../../services/deviceServices';
import {NativeDateTimePicker} from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const dateFormatter = createDateFormatter({
  locale: 'en-US',
  timeZone: 'UTC',
  is24HourClock: false,
});

function TestPicker(overrides: Partial<DateTimePickerProps>) {
  return (
    <DateFormatterContext value={dateFormatter}>
      <NativeDateTimePicker
        mode="date"
        title="Start date"
        value="2027-03-13"
        onConfirm={jest.fn()}
        onDismiss={jest.fn()}
        {...overrides}
      />
    </DateFormatterContext>
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  openDialog.mockClear();
});

test("Android's dialog confirms a calendar date", () => {
  const onConfirm = jest.fn();
  const date = new Date('2027-03-20T12:00');
  render(<TestPicker onConfirm={onConfirm} />);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith('2027-03-20');
});

test("Android's time dialog does not depend on the device's zone", () => {
  render(<TestPicker mode="time" value="17:30" />);

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T17:30Z'),
  });
});

test("Android's dialog counts as dismissed when it fails to open", () => {
  const onDismiss = jest.fn();
  render(<TestPicker onDismiss={onDismiss} />);

  openDialog.mock.lastCall?.[0].onError?.(new Error('no current activity'));

  expect(onDismiss).toHaveBeenCalled();
});

test("a render of the form does not reset Android's open dialog", () => {
  render(<TestPicker onConfirm={jest.fn()} />);

  screen.rerender(<TestPicker onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
