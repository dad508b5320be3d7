import * as fc from 'fast-check';
import {buildEventDetails} from '../../tests/support/scheduleFactories';
import {HOUR_MS, MINUTE_MS} from '../common/time';
import {toEventPeriod, toWallClockPeriod} from './eventPeriod';
import {expandSeries, MAX_SERIES_LENGTH} from './recurrence';
import {addCalendarDays, countDaysBetween, toInstant} from './zonedTime';

const LOS_ANGELES = 'America/Los_Angeles';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 150};

function buildPractice(date: string, time: string, timeZone = LOS_ANGELES) {
  const start = toInstant({date, time}, timeZone);
  return buildEventDetails({type: 'practice', start, end: start + HOUR_MS});
}

describe('expandSeries', () => {
  test('keeps a Sunday 6 PM practice at 6 PM across a clock change', () => {
    const occurrences = expandSeries(
      buildPractice('2027-03-07', '18:00'),
      {weekdays: [0], untilDate: '2027-03-14'},
      LOS_ANGELES,
    );

    expect(occurrences.map(({start}) => start)).toEqual([
      Date.parse('2027-03-07T18:00-08:00'),
      Date.parse('2027-03-14T18:00-07:00'),
    ]);
  });

  test('keeps a Thursday 7 PM series on Thursdays although that is Friday in UTC', () => {
    const occurrences = expandSeries(
      buildPractice('2027-01-07', '19:00'),
      {weekdays: [4], untilDate: '2027-01-14'},
      LOS_ANGELES,
    );

    expect(occurrences.map(({start}) => start)).toEqual([
      Date.parse('2027-01-08T03:00Z'),
      Date.parse('2027-01-15T03:00Z'),
    ]);
  });

  test('keeps the end after a start that a clock change skips', () => {
    const practice = buildPractice('2027-03-07', '02:30');
    const details = {...practice, end: practice.start + 45 * MINUTE_MS};

    const occurrences = expandSeries(
      details,
      {weekdays: [0], untilDate: '2027-03-14'},
      LOS_ANGELES,
    );

    expect(
      occurrences.map(({start, end}) => (end - start) / MINUTE_MS),
    ).toEqual([45, 45]);
  });

  test.each([
    ['no weekday', {weekdays: [], untilDate: '2027-06-01'}],
    ['an untilDate before the start', {weekdays: [4], untilDate: '2026-06-01'}],
  ])('refuses a series with %s', (_description, recurrence) => {
    expect(() =>
      expandSeries(
        buildPractice('2027-01-07', '19:00'),
        recurrence,
        LOS_ANGELES,
      ),
    ).toThrow('match no date');
  });

  test('accepts a series of MAX_SERIES_LENGTH occurrences', () => {
    const untilDate = addCalendarDays(
      '2027-01-07',
      7 * (MAX_SERIES_LENGTH - 1),
    );

    const occurrences = expandSeries(
      buildPractice('2027-01-07', '19:00'),
      {weekdays: [4], untilDate},
      LOS_ANGELES,
    );

    expect(occurrences).toHaveLength(MAX_SERIES_LENGTH);
  });
});

describe('a series in any zone', () => {
  const seriesArbitrary = fc
    .record({
      timeZone: fc.constantFrom(
        LOS_ANGELES,
        'America/St_Johns',
        'America/Santiago',
        'Europe/London',
        'Africa/Cairo',
        'Asia/Kathmandu',
        'Australia/Lord_Howe',
        'Pacific/Auckland',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
      ),
      firstDate: fc
        .nat(3 * 365)
        .map(dayCount => addCalendarDays('2026-01-01', dayCount)),
      // No zone changes its clocks at these times.
      time: fc.constantFrom('05:00', '09:15', '12:00', '18:00', '21:45'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
      weekCount: fc.integer({min: 1, max: 28}),
    })
    .map(series => {
      const {firstDate, time, timeZone, weekdays, weekCount} = series;
      const recurrence = {
        weekdays,
        untilDate: addCalendarDays(firstDate, 7 * weekCount - 1),
      };
      const occurrences = expandSeries(
        buildPractice(firstDate, time, timeZone),
        recurrence,
        timeZone,
      );
      return {
        ...series,
        recurrence,
        starts: occurrences.map(({start}) => start),
      };
    });

  function formatDistinct(
    instants: number[],
    options: Intl.DateTimeFormatOptions,
  ) {
    const {format} = new Intl.DateTimeFormat('en-GB', options);
    return new Set(instants.map(format));
  }

  test('starts at the same local time on every date', () => {
    fc.assert(
      fc.property(seriesArbitrary, ({starts, time, timeZone}) => {
        expect(formatDistinct(starts, {timeZone, timeStyle: 'short'})).toEqual(
          new Set([time]),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('falls on exactly the chosen local weekdays', () => {
    fc.assert(
      fc.property(seriesArbitrary, ({starts, weekdays, timeZone}) => {
        expect(formatDistinct(starts, {timeZone, weekday: 'short'})).toEqual(
          new Set(weekdays.map(weekday => WEEKDAY_NAMES[weekday])),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has one occurrence per chosen weekday and week', () => {
    fc.assert(
      fc.property(seriesArbitrary, ({starts, weekdays, weekCount}) => {
        expect(new Set(starts).size).toBe(weekdays.length * weekCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the number of days of an all-day event', () => {
    fc.assert(
      fc.property(
        seriesArbitrary,
        fc.nat(3),
        ({firstDate, time, recurrence, timeZone}, extraDayCount) => {
          const period = toEventPeriod(
            {
              timing: 'allDay',
              start: {date: firstDate, time},
              end: {date: addCalendarDays(firstDate, extraDayCount), time},
            },
            timeZone,
          );

          const extraDayCounts = expandSeries(
            buildEventDetails(period),
            recurrence,
            timeZone,
          )
            .map(occurrence => toWallClockPeriod(occurrence, timeZone))
            .map(({start, end}) => countDaysBetween(start.date, end.date));

          expect(new Set(extraDayCounts)).toEqual(new Set([extraDayCount]));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
