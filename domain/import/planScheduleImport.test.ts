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
  return planScheduleImport(previewText(text).importedEvents, storedEvents, {
    timeZone: TEST_TIME_ZONE,
    today: '2027-01-01',
  });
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

describe('a cancelled row', () => {
  const CANCELLED_FEED_TEXT = buildCalendarText([
    ...FEED_LINES,
    'STATUS:CANCELLED',
  ]);

  test.each([
    ['STATUS', CANCELLED_FEED_TEXT],
    ['a title prefix', FEED_TEXT.replace('Hawks', '[CANCELED] Hawks')],
    ['an opponent suffix', `${TABLE_TEXT} - postponed`],
    ['the time cell', TABLE_TEXT.replace('10:00 AM', 'PPD')],
    [
      'a note',
      `${TABLE_TEXT.replace('Opponent', 'Opponent,Notes')},Rained out`,
    ],
  ])('marked by %s cancels the stored event', (_description, text) => {
    const events = buildStoredEvents(TABLE_TEXT);

    expect(previewText(text, {events}).rows).toMatchObject([
      {action: 'cancel', storedEvent: events[0]},
    ]);
  });

  test('is not one whose note is conditional', () => {
    const text = `${TABLE_TEXT.replace('Opponent', 'Opponent,Notes')},Cancelled if it rains`;

    expect(previewText(text).rows).toMatchObject([{action: 'add'}]);
  });

  test('does not cancel the other game of a doubleheader', () => {
    const text = `${TABLE_TEXT.replace('10:00', '8:00')} (cancelled)`;

    expect(
      previewText(text, {events: buildStoredEvents(TABLE_TEXT)}).skipReasons,
    ).toEqual(['cancelled']);
  });

  test('is not sent once the user skips it', () => {
    const {importedEvents} = previewText(CANCELLED_FEED_TEXT, {
      events: buildStoredEvents(FEED_TEXT),
      isIncludedByRowNumber: {1: false},
    });

    expect(importedEvents).toEqual([]);
  });
});

test.each([
  ['the same start', 'none', FEED_TEXT],
  ['a new start', 'update', FEED_TEXT.replace('0417', '0424')],
])(
  'a cancelled event that the feed lists with %s gets the action %s',
  (_description, action, text) => {
    expect(
      planText(text, buildStoredEvents(FEED_TEXT, {status: 'cancelled'})),
    ).toMatchObject([{action}]);
  },
);

describe('a game on a new day', () => {
  const SEASON_TEXT = `${TABLE_TEXT}\n2027-04-24,10:00 AM,Comets`;

  test('moves the game that the revised table no longer lists', () => {
    const plan = planText(
      SEASON_TEXT.replace('04-17', '05-01'),
      buildStoredEvents(SEASON_TEXT),
    );

    expect(plan).toMatchObject([{action: 'update'}, {action: 'none'}]);
  });

  test('is added when the table still lists the earlier game', () => {
    const plan = planText(
      `${SEASON_TEXT}\n2027-05-01,10:00 AM,Rovers`,
      buildStoredEvents(SEASON_TEXT),
    );

    expect(plan[2]).toMatchObject({action: 'add'});
  });

  test('is added when the table is another schedule', () => {
    const plan = planText(
      TABLE_TEXT.replace('04-17', '05-01'),
      buildStoredEvents(SEASON_TEXT),
    );

    expect(plan).toMatchObject([{action: 'add'}]);
  });

  test('is added when the earlier game is in the past', () => {
    const plan = planText(
      SEASON_TEXT,
      buildStoredEvents(SEASON_TEXT.replace('2027-04-17', '2026-12-05')),
    );

    expect(plan).toMatchObject([{action: 'add'}, {action: 'none'}]);
  });
});
