import {previewText} from '../../tests/support/importFixtures';

function previewRows(
  header: string,
  rows: string[],
  options: Parameters<typeof previewText>[1] = {},
) {
  return previewText([header, ...rows].join('\n'), {
    timeZone: 'UTC',
    ...options,
  });
}

function listDates(
  dateTexts: string[],
  options?: Parameters<typeof previewText>[1],
) {
  const {events} = previewRows(
    'Date;Time',
    dateTexts.map(text => `${text};18:00`),
    options,
  );
  return events.map(({start}) => start.slice(0, 10));
}

describe('dates', () => {
  test.each([
    '2027-04-17',
    '2027/4/17',
    '20270417',
    '4/17/2027',
    '17/04/27',
    '17.04.2027',
    '04-17-2027',
    '17-Apr',
    '17-Apr-27',
    'Apr 17',
    'April 17th, 2027',
    'Saturday, 17 April 2027',
    'Sat. 4/17',
    '4/17 (Sat)',
    '46494',
    '2027-04-17 00:00:00',
    '2027年4月17日',
  ])('reads %s as 17 April', text => {
    expect(listDates([text])).toEqual(['2027-04-17']);
  });

  test.each([
    ['', 'missing'],
    ['2/30/2027', 'invalidDate'],
    ['29 Feb', 'invalidDate'],
    ['Apr 17-27', 'invalidDate'],
    ['4/17/2072', 'invalidDate'],
    ['next week', 'invalidDate'],
    ['Sun 4/17/2027', 'wrongWeekday'],
  ])('reports "%s" as %s', (text, code) => {
    const {problems} = previewRows('Date;Time', [
      `${text};18:00`,
      '4/24/2027;18:00',
    ]);

    expect(problems).toEqual([{code, field: 'date'}]);
  });

  test('one unambiguous date decides the order of the others', () => {
    expect(listDates(['03/04/2027', '25/04/2027'])).toEqual([
      '2027-04-03',
      '2027-04-25',
    ]);
  });

  test('a weekday decides the order', () => {
    expect(listDates(['Sat 03/04/2027'])).toEqual(['2027-04-03']);
  });

  test('dates in both orders give a question', () => {
    const {questions} = previewRows('Date;Time', [
      '25/04/2027;',
      '04/26/2027;',
    ]);

    expect(questions).toMatchObject([{kind: 'dateOrder', answer: null}]);
  });

  test.each([
    ['monthFirst', '2027-03-04'],
    ['dayFirst', '2027-04-03'],
  ])('the answer %s reads 03/04/2027 as %s', (dateOrder, expected) => {
    expect(listDates(['03/04/2027'], {answers: {dateOrder}})).toEqual([
      expected,
    ]);
  });

  test('a running season without years continues over New Year', () => {
    expect(listDates(['Nov 14', 'Jan 9', 'Mar 6'])).toEqual([
      '2026-11-14',
      '2027-01-09',
      '2027-03-06',
    ]);
  });

  test('a spring season imported in December is in the next year', () => {
    expect(listDates(['Mar 6'], {today: '2026-12-10'})).toEqual(['2027-03-06']);
  });

  test('the answered year replaces the inferred one', () => {
    expect(listDates(['Mar 6'], {answers: {year: '2026'}})).toEqual([
      '2026-03-06',
    ]);
  });
});

describe('times', () => {
  test.each([
    ['18:30', '18:30'],
    ['18:30:00', '18:30'],
    ['18.30', '18:30'],
    ['18h30', '18:30'],
    ['1830', '18:30'],
    ['6:30 p.m.', '18:30'],
    ['6P', '18:00'],
    ['12:15 AM', '00:15'],
    ['12:15', '12:15'],
    ['noon', '12:00'],
    ['6:30', '18:30'],
    ['06:30', '06:30'],
    ['02:30', '14:30'],
    ['9:00', '09:00'],
    ['1:00 PM ET', '17:00'],
  ])('reads %s as %s', (text, expected) => {
    const {events} = previewRows('Date;Time', [`2027-04-17;${text}`]);

    expect(events[0]?.start).toBe(`2027-04-17T${expected}Z`);
  });

  test.each(['25:00', '6:75', '13:00 AM', 'after lunch'])(
    'reports %s as invalid',
    text => {
      const {problems} = previewRows('Date;Time', [`2027-04-17;${text}`]);

      expect(problems).toEqual([{code: 'invalidTime', field: 'time'}]);
    },
  );

  test('7:00 is in the morning in a file with 24-hour times', () => {
    const {events} = previewRows('Date;Time', [
      '2027-04-17;7:00',
      '2027-04-18;14:00',
    ]);

    expect(events[0]?.start).toBe('2027-04-17T07:00Z');
  });

  test('a range takes PM from its end', () => {
    const {events} = previewRows('Date;Time', ['2027-04-17;8:00 – 9:30 PM']);

    expect(events).toMatchObject([
      {start: '2027-04-17T20:00Z', end: '2027-04-17T21:30Z'},
    ]);
  });

  test('Start and End columns can hold instants with an offset', () => {
    const {events} = previewRows('Start;End', [
      '2027-04-17T18:00:00-07:00;2027-04-18T03:00:00Z',
    ]);

    expect(events).toMatchObject([
      {start: '2027-04-18T01:00Z', end: '2027-04-18T03:00Z'},
    ]);
  });

  test('an end shortly after midnight is on the next day', () => {
    const {events} = previewRows('Date;Start;End', [
      '2027-04-17;11:00 PM;12:30 AM',
    ]);

    expect(events[0]?.end).toBe('2027-04-18T00:30Z');
  });

  test('an end before the start is reported', () => {
    const {problems} = previewRows('Date;Start;End', [
      '2027-04-17;3:00 PM;2:00 PM',
    ]);

    expect(problems).toEqual([{code: 'endNotAfterStart', field: 'endTime'}]);
  });

  test.each(['1:30', '01:30:00', '90', '90 min', '1h 30m', '1.5 hours', '1,5'])(
    'reads the duration %s as 90 minutes',
    text => {
      const {events} = previewRows('Date;Time;Duration', [
        `2027-04-17;18:00;${text}`,
      ]);

      expect(events[0]?.end).toBe('2027-04-17T19:30Z');
    },
  );

  test.each(['45', '45.0', '45 min early', '0:45', '5:15 PM', '5:15', '17:15'])(
    'reads the arrival %s as 45 minutes early',
    text => {
      const {events} = previewRows('Date;Time;Arrival', [
        `2027-04-17;18:00;${text}`,
      ]);

      expect(events[0]?.arrivalMinutes).toBe(45);
    },
  );
});
