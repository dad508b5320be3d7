import {emulateAndroidHourCycle} from '../../tests/support/emulateAndroidHourCycle';
import {createDateFormatter} from './dateFormatter';

const SETTINGS = {
  locale: 'en-US',
  timeZone: 'America/Los_Angeles',
  is24HourClock: false,
};
const INSTANT = Date.parse('2027-03-17T00:30:00Z');

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('formats a time in the zone of the device', () => {
  expect(createDateFormatter(SETTINGS).formatDate(INSTANT, 'time')).toMatch(
    /^5:30\sPM$/,
  );
});

test('follows the 24-hour setting of the device', () => {
  expect(
    createDateFormatter({...SETTINGS, is24HourClock: true}).formatDate(
      INSTANT,
      'time',
    ),
  ).toBe('17:30');
});

test('pads an early hour on a 24-hour clock', () => {
  const formatter = createDateFormatter({
    ...SETTINGS,
    is24HourClock: true,
    locale: 'en-GB',
  });

  expect(formatter.formatDate(INSTANT, 'time', 'Europe/Berlin')).toBe('01:30');
});

test('shows the hour after midnight as 00 on Android', () => {
  emulateAndroidHourCycle();
  const {formatDate} = createDateFormatter({...SETTINGS, is24HourClock: true});

  expect(
    formatDate(Date.parse('2027-03-24T00:24:00Z'), 'dateAndTime', 'UTC'),
  ).toBe('Wed, Mar 24, 00:24');
});

test('orders day and month by the locale of the device', () => {
  expect(
    createDateFormatter({...SETTINGS, locale: 'en-GB'}).formatDate(
      INSTANT,
      'shortDate',
    ),
  ).toBe('16 Mar');
});

test('formats in timeZone where one is given', () => {
  expect(
    createDateFormatter(SETTINGS).formatDate(
      INSTANT,
      'shortDate',
      'Europe/Berlin',
    ),
  ).toBe('Mar 17');
});

test('countDaysFromToday counts calendar days, not periods of 24 hours', () => {
  jest.useFakeTimers({now: Date.parse('2027-03-16T06:30:00Z')});

  expect(
    createDateFormatter(SETTINGS).countDaysFromToday(
      Date.parse('2027-03-16T07:30:00Z'),
    ),
  ).toBe(1);
});
