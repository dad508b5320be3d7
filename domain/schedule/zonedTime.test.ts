import {emulateAndroidHourCycle} from '../../tests/support/emulateAndroidHourCycle';
import {getStartOfDate, toInstant, toWallClock} from './zonedTime';

test('toInstant applies the offset that the zone has on that date', () => {
  const instant = toInstant(
    {date: '2027-07-01', time: '19:00'},
    'America/Los_Angeles',
  );

  expect(instant).toBe(Date.parse('2027-07-02T02:00Z'));
});

test('toWallClock gives midnight as 00:00', () => {
  expect(toWallClock(Date.parse('2027-01-08T18:30Z'), 'Asia/Kolkata')).toEqual({
    date: '2027-01-09',
    time: '00:00',
  });
});

test('toInstant resolves a skipped time forwards', () => {
  const timeZone = 'America/Los_Angeles';

  const instant = toInstant({date: '2027-03-14', time: '02:30'}, timeZone);

  expect(toWallClock(instant, timeZone).time).toBe('03:30');
});

test.each([
  ['America/Los_Angeles', '2027-11-07', '01:30', '-07:00'],
  ['Europe/Berlin', '2027-10-31', '02:30', '+02:00'],
])(
  'toInstant resolves a repeated time in %s to its first occurrence',
  (timeZone, date, time, expectedOffset) => {
    expect(toInstant({date, time}, timeZone)).toBe(
      Date.parse(`${date}T${time}${expectedOffset}`),
    );
  },
);

test.each([
  ['2027-03-14T09:59:59Z', '01:59'],
  ['2027-03-14T10:00:00Z', '03:00'],
])(
  'toWallClock at %s, beside a clock change, gives %s',
  (isoText, expectedTime) => {
    expect(toWallClock(Date.parse(isoText), 'America/Los_Angeles').time).toBe(
      expectedTime,
    );
  },
);

test('getStartOfDate stays on the date where a clock change skips midnight', () => {
  const timeZone = 'America/Havana';

  const instant = getStartOfDate('2027-03-14', timeZone);

  expect(toWallClock(instant, timeZone)).toEqual({
    date: '2027-03-14',
    time: '01:00',
  });
});

describe('on Android', () => {
  beforeEach(emulateAndroidHourCycle);
  afterEach(() => jest.restoreAllMocks());

  test('toWallClock keeps the date in a zone with offset 0', () => {
    expect(
      toWallClock(Date.parse('2027-01-16T10:00:00Z'), 'Atlantic/Reykjavik'),
    ).toEqual({date: '2027-01-16', time: '10:00'});
  });
});
