import {
  buildCalendarText,
  previewText,
} from '../../tests/support/importFixtures';

const PRACTICE = [
  'UID:practice',
  'SUMMARY:Practice',
  'DTSTART;TZID=America/Los_Angeles:20270307T180000',
  'DURATION:PT1H',
];

function listStarts(...events: string[][]) {
  return previewText(buildCalendarText(...events)).events.map(
    ({start}) => start,
  );
}

test('a weekly series keeps its local time across a clock change', () => {
  expect(listStarts([...PRACTICE, 'RRULE:FREQ=WEEKLY;COUNT=2'])).toEqual([
    '2027-03-08T02:00Z',
    '2027-03-15T01:00Z',
  ]);
});

test('UNTIL in UTC includes the last occurrence in a zone east of UTC', () => {
  const starts = listStarts([
    'DTSTART;TZID=Australia/Sydney:20270307T180000',
    'RRULE:FREQ=WEEKLY;UNTIL=20270314T070000Z',
  ]);

  expect(starts).toEqual(['2027-03-07T07:00Z', '2027-03-14T07:00Z']);
});

test('EXDATE in UTC removes its occurrence', () => {
  const starts = listStarts([
    ...PRACTICE,
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'EXDATE:20270315T010000Z',
  ]);

  expect(starts).toEqual(['2027-03-08T02:00Z', '2027-03-22T01:00Z']);
});

test('RDATE adds to DTSTART', () => {
  expect(listStarts([...PRACTICE, 'RDATE:20270401T010000Z'])).toEqual([
    '2027-03-08T02:00Z',
    '2027-04-01T01:00Z',
  ]);
});

test('a moved occurrence keeps the UID of its original date', () => {
  const text = buildCalendarText(
    [...PRACTICE, 'RRULE:FREQ=WEEKLY;COUNT=2'],
    [
      'UID:practice',
      'SUMMARY:Practice',
      'RECURRENCE-ID:20270315T010000Z',
      'DTSTART:20270316T010000Z',
    ],
  );

  expect(previewText(text).importedEvents).toMatchObject([
    {uid: 'practice/2027-03-07'},
    {
      uid: 'practice/2027-03-14',
      details: {start: Date.parse('2027-03-16T01:00Z')},
    },
  ]);
});

test('an endless series gives the coming year', () => {
  const starts = listStarts(['DTSTART:20190106T180000Z', 'RRULE:FREQ=WEEKLY']);

  expect([starts[0], starts.at(-1)]).toEqual([
    '2027-01-03T18:00Z',
    '2027-12-26T18:00Z',
  ]);
});

test('a zone that the file defines is used', () => {
  const zoneLines =
    'BEGIN:VTIMEZONE\nTZID:Club Time\nBEGIN:STANDARD\nDTSTART:19700101T000000\n' +
    'TZOFFSETFROM:+0200\nTZOFFSETTO:+0200\nEND:STANDARD\nEND:VTIMEZONE\n';
  const text = buildCalendarText([
    'DTSTART;TZID=Club Time:20270307T180000',
  ]).replace('BEGIN:VEVENT', `${zoneLines}$&`);

  expect(previewText(text).events).toMatchObject([
    {start: '2027-03-07T16:00Z'},
  ]);
});

test.each([
  ['unknownTimeZone', ['DTSTART;TZID=Club Time:20270307T180000']],
  ['unreadableEvent', ['DTSTART:soon']],
  ['unreadableEvent', ['SUMMARY:No date']],
  [
    'unsupportedRepeat',
    [...PRACTICE, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
  ],
  ['unsupportedRepeat', [...PRACTICE, 'RRULE:FREQ=SECONDLY']],
])('reports %s for %j', (code, lines) => {
  expect(previewText(buildCalendarText(lines)).problems).toContainEqual({
    code,
    field: null,
  });
});

test('a UID that several events share is not used', () => {
  const text = buildCalendarText(
    ['UID:1', 'DTSTART:20270307T180000Z'],
    ['UID:1', 'DTSTART:20270308T180000Z'],
  );

  expect(previewText(text).importedEvents).toMatchObject([
    {uid: null},
    {uid: null},
  ]);
});
