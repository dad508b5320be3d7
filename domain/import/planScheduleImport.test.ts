import {buildEvent, TEST_TIME_ZONE} from '../../tests/support/factories';
import {
  buildCalendarText,
  previewText,
} from '../../tests/support/importFixtures';
import type {TeamEvent} from '../schedule/models';
import {planScheduleImport} from './planScheduleImport';

const TABLE_TEXT = 'Date,Time,Opponent\n2027-04-17,10:00 AM,Rovers';
const FEED_LINES = [
  'UID:1',
  'SUMMARY:Hawks vs Rovers',
  'DTSTART:20270417T170000Z',
];
const FEED_TEXT = buildCalendarText(FEED_LINES);

function planText(text: string, storedEvents: TeamEvent[]) {
  return planScheduleImport(
    previewText(text).importedEvents,
    storedEvents,
    TEST_TIME_ZONE,
  );
}

/** The events that a first import of `text` stores, after a coach has made `edits`. */
function buildStoredEvents(text: string, edits: Partial<TeamEvent> = {}) {
  return planText(text, []).map(({details, importKey}) =>
    buildEvent({...details, importKey, ...edits}),
  );
}

test('a feed event on another day updates the stored event', () => {
  const plan = planText(
    FEED_TEXT.replace('0417', '0424'),
    buildStoredEvents(FEED_TEXT),
  );

  expect(plan).toMatchObject([
    {action: 'update', changes: {start: Date.parse('2027-04-24T17:00Z')}},
  ]);
});

test('a row at another time of the same day updates the stored event', () => {
  const plan = planText(
    TABLE_TEXT.replace('10:00', '11:00'),
    buildStoredEvents(TABLE_TEXT),
  );

  expect(plan).toMatchObject([{action: 'update'}]);
});

test('the second game of a doubleheader is added', () => {
  const plan = planText(
    `${TABLE_TEXT}\n2027-04-17,8:00 AM,Rovers`,
    buildStoredEvents(TABLE_TEXT),
  );

  expect(plan).toMatchObject([{action: 'none'}, {action: 'add'}]);
});

test('a table row keeps the key by which a feed follows the event', () => {
  expect(planText(TABLE_TEXT, buildStoredEvents(FEED_TEXT))).toMatchObject([
    {action: 'none', importKey: 'uid:1'},
  ]);
});

test.each<[string, Partial<TeamEvent>]>([
  ['was typed in by a coach', {importKey: null}],
  ['has notes that the source lacks', {notes: 'Bring water.'}],
  [
    'a coach has moved',
    {
      start: Date.parse('2027-04-18T17:00Z'),
      end: Date.parse('2027-04-18T18:00Z'),
    },
  ],
  ['has an end that the source lacks', {end: Date.parse('2027-04-17T19:00Z')}],
  ['is final', {status: 'final', title: 'Cup final'}],
])('an event that %s is neither duplicated nor changed', (_, edits) => {
  expect(
    planText(TABLE_TEXT, buildStoredEvents(TABLE_TEXT, edits)),
  ).toMatchObject([{action: 'none'}]);
});

test('a cancelled feed event points to the event that is still scheduled', () => {
  const events = buildStoredEvents(FEED_TEXT);

  const {rows} = previewText(
    buildCalendarText([...FEED_LINES, 'STATUS:CANCELLED']),
    {events},
  );

  expect(rows).toMatchObject([
    {skipReason: 'cancelled', storedEvent: events[0]},
  ]);
});
