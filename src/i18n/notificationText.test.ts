import {HOUR_MS} from '../../domain/common/time';
import type {
  EventSummary,
  NotificationContent,
} from '../../domain/notifications/models';
import {TEST_TIME_ZONE} from '../../tests/support/factories';
import {createI18n} from './createI18n';
import {createDateFormatter} from './dateFormatter';
import {formatNotificationBody} from './notificationText';

const event: EventSummary = {
  id: 'event',
  title: 'Practice',
  start: Date.parse('2027-03-09T17:30:00-08:00'),
  timing: 'timed',
  location: 'Lincoln School',
};

function formatBody(content: NotificationContent, timeZone = TEST_TIME_ZONE) {
  const dateFormatter = createDateFormatter({
    locale: 'en-US',
    timeZone,
    is24HourClock: true,
  });
  return formatNotificationBody(createI18n().t, dateFormatter, {
    content,
    teamTimeZone: TEST_TIME_ZONE,
  });
}

function buildMove(changes: Partial<EventSummary>): NotificationContent {
  return {
    kind: 'eventMoved',
    previousEvent: event,
    event: {...event, ...changes},
    eventCount: 1,
  };
}

test('a move gives the old and the new time', () => {
  expect(formatBody(buildMove({start: event.start + HOUR_MS}))).toBe(
    'Practice moved from Tue, Mar 9, 17:30 to Tue, Mar 9, 18:30',
  );
});

test('a move gives the old and the new location', () => {
  expect(formatBody(buildMove({location: 'Mill Park'}))).toBe(
    'Practice moved from Lincoln School to Mill Park',
  );
});

test('an import gives its event count', () => {
  expect(formatBody({kind: 'eventAdded', event, eventCount: 40})).toBe(
    '40 events added, starting with Practice, Tue, Mar 9, 17:30',
  );
});

test('a mixed import counts its other changes', () => {
  const otherChanges = {movedCount: 1, addedCount: 2};

  expect(
    formatBody({kind: 'eventCancelled', event, eventCount: 1, otherChanges}),
  ).toBe(
    'Cancelled: Practice, Tue, Mar 9, 17:30 · 1 other event moved · 2 events added',
  );
});

test("a device in another zone shows the team's time as well", () => {
  expect(
    formatBody(
      {kind: 'eventCancelled', event, eventCount: 1},
      'America/New_York',
    ),
  ).toBe('Cancelled: Practice, Tue, Mar 9, 20:30 (17:30 team time)');
});

test('a final score gives the outcome', () => {
  const game = {...event, title: 'vs Oak Park'};

  expect(
    formatBody({
      kind: 'finalScore',
      event: game,
      result: {teamScore: 2, opponentScore: 1},
    }),
  ).toBe('Final: Win 2–1, vs Oak Park');
});
