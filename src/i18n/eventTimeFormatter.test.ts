import {buildEvent, TEST_TIME_ZONE} from '../../tests/support/factories';
import {createI18n} from './createI18n';
import {createDateFormatter} from './dateFormatter';
import {createEventTimeFormatter} from './eventTimeFormatter';

const thursdayGame = buildEvent({
  start: Date.parse('2027-01-07T19:00-08:00'),
  arrivalMinutes: 30,
});
const tournament = buildEvent({
  timing: 'allDay',
  start: Date.parse('2027-01-09T00:00-08:00'),
  end: Date.parse('2027-01-11T00:00-08:00'),
});

function createFormatter(timeZone: string, is24HourClock = true) {
  const dateFormatter = createDateFormatter({
    locale: 'en-US',
    timeZone,
    is24HourClock,
  });
  return createEventTimeFormatter(
    createI18n().t,
    dateFormatter,
    TEST_TIME_ZONE,
  );
}

beforeAll(() => {
  jest.useFakeTimers({now: Date.parse('2027-01-06T12:00-08:00')});
});

test('formatPeriod names a near day relatively', () => {
  expect(createFormatter(TEST_TIME_ZONE).formatPeriod(thursdayGame)).toBe(
    'Tomorrow, 19:00 – 20:00',
  );
});

test.each([
  ['10:00', /^Today, 10:00 – 11:00\sAM$/],
  ['11:30', /^Today, 11:30\sAM – 12:30\sPM$/],
])(
  'formatPeriod from %s writes each day period once',
  (time, expectedPattern) => {
    const event = buildEvent({start: Date.parse(`2027-01-06T${time}-08:00`)});

    expect(createFormatter(TEST_TIME_ZONE, false).formatPeriod(event)).toMatch(
      expectedPattern,
    );
  },
);

test("a device in another zone gets its own time with the team's beside it", () => {
  expect(createFormatter('America/New_York').formatStart(thursdayGame)).toBe(
    'Thu, Jan 7, 22:00 (19:00 team time)',
  );
});

test("the team's time names its weekday where the device shows another date", () => {
  expect(createFormatter('Europe/London').formatStart(thursdayGame)).toBe(
    'Fri, Jan 8, 03:00 (Thu 19:00 team time)',
  );
});

test("formatTeamPeriod keeps the team's weekday", () => {
  expect(createFormatter('Europe/London').formatTeamPeriod(thursdayGame)).toBe(
    'Team time: Thu, Jan 7, 19:00 – 20:00',
  );
});

test('another zone with the same offset gets no team time', () => {
  expect(createFormatter('America/Tijuana').formatStartTime(thursdayGame)).toBe(
    '19:00',
  );
});

test("an all-day event keeps the team's dates in a zone further west", () => {
  expect(createFormatter('Pacific/Honolulu').formatPeriod(tournament)).toBe(
    'Sat, Jan 9 – Sun, Jan 10 · All day',
  );
});

test('formatArrival counts back from the start', () => {
  expect(createFormatter(TEST_TIME_ZONE).formatArrival(thursdayGame)).toBe(
    'Arrive by 18:30',
  );
});
