import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DateFormatterContext} from '../../hooks/useDateFormatter';
import {createDateFormatter} from '../../i18n/dateFormatter';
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

function DatePicker({onConfirm}: {onConfirm(value: string): void}) {
  return (
    <DateFormatterContext value={dateFormatter}>
      <NativeDateTimePicker
        mode="date"
        title="Start date"
        value="2027-03-13"
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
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
  render(<DatePicker onConfirm={onConfirm} />);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith('2027-03-20');
});

test("a render of the form does not reset Android's open dialog", () => {
  render(<DatePicker onConfirm={jest.fn()} />);

  screen.rerender(<DatePicker onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
