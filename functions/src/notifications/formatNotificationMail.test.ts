import type {
  EventSummary,
  NotificationContent,
} from '../../../domain/notifications/models';
import {formatNotificationMail} from './formatNotificationMail';

const event: EventSummary = {
  id: 'event',
  title: 'vs Oak Park',
  start: Date.parse('2027-03-13T18:00:00-08:00'),
  timing: 'timed',
  location: 'Field 2',
};

function formatMail(content: NotificationContent) {
  const {subject, text} = formatNotificationMail({
    content,
    teamName: 'Hawks',
    teamTimeZone: 'America/Los_Angeles',
  });
  // ICU versions differ in the space that precedes AM and PM.
  return {subject, text: text.replace(/\u202f/g, ' ')};
}

test.each<[NotificationContent, string]>([
  [
    {kind: 'eventMoved', event, previousEvent: event, eventCount: 1},
    'Hawks: Moved: vs Oak Park, Sat, Mar 13',
  ],
  [
    {kind: 'eventCancelled', event, eventCount: 1},
    'Hawks: Cancelled: vs Oak Park, Sat, Mar 13',
  ],
  [
    {kind: 'eventRestored', event, eventCount: 1},
    'Hawks: Back on: vs Oak Park, Sat, Mar 13',
  ],
  [
    {kind: 'replyNeeded', event},
    'Hawks: Reply needed: vs Oak Park, Sat, Mar 13',
  ],
  [{kind: 'announcement', body: 'Bring water.'}, 'Hawks: New announcement'],
  [
    {kind: 'liveNow', event, broadcastId: 'broadcast'},
    'Hawks: Live now: vs Oak Park, Sat, Mar 13',
  ],
])('subject %# names the team and the topic', (content, expectedSubject) => {
  expect(formatMail(content).subject).toBe(expectedSubject);
});

test("a move gives the new and the old time in the team's zone", () => {
  const {text} = formatMail({
    kind: 'eventMoved',
    previousEvent: event,
    event: {...event, start: Date.parse('2027-03-14T10:00:00-07:00')},
    eventCount: 1,
  });

  expect(text).toContain(
    'Now: Sunday, March 14, 10:00 AM PDT · Field 2\nWas: Saturday, March 13, 6:00 PM PST · Field 2',
  );
});

test('a move names both the time and the location when both changed', () => {
  const {text} = formatMail({
    kind: 'eventMoved',
    previousEvent: event,
    event: {...event, timing: 'allDay', location: 'Field 4'},
    eventCount: 1,
  });

  expect(text).toContain('"vs Oak Park" has a new time and location.');
});

test('an event without a time states no clock time', () => {
  const {text} = formatMail({
    kind: 'replyNeeded',
    event: {...event, timing: 'timeToBeDecided'},
  });

  expect(text).toContain('Saturday, March 13, time to be decided');
});

test('a cancelled series counts its later events', () => {
  const {text} = formatMail({kind: 'eventCancelled', event, eventCount: 4});

  expect(text).toContain('3 later events were also cancelled.');
});
