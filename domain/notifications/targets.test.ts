import {buildEvent} from '../../tests/support/factories';
import {summarizeEvent, type NotificationContent} from './models';
import {getNotificationTarget} from './targets';

const event = summarizeEvent(buildEvent());
const eventTarget = {screen: 'event', eventId: event.id};

test.each<{
  content: NotificationContent;
  expected: {screen: string; [id: string]: string};
}>([
  {content: {kind: 'eventAdded', event, eventCount: 1}, expected: eventTarget},
  {
    content: {kind: 'eventAdded', event, eventCount: 40},
    expected: {screen: 'schedule'},
  },
  {
    content: {kind: 'eventMoved', event, previousEvent: event, eventCount: 1},
    expected: eventTarget,
  },
  {
    content: {kind: 'eventCancelled', event, eventCount: 1},
    expected: eventTarget,
  },
  {content: {kind: 'replyNeeded', event}, expected: eventTarget},
  {
    content: {
      kind: 'finalScore',
      event,
      result: {teamScore: 2, opponentScore: 1},
    },
    expected: eventTarget,
  },
  {
    content: {kind: 'announcement', body: 'Bring water.'},
    expected: {screen: 'chat'},
  },
  {
    content: {kind: 'memberJoined', displayName: 'Erik Lind'},
    expected: {screen: 'members'},
  },
  {
    content: {kind: 'liveNow', event, broadcastId: 'live'},
    expected: {screen: 'broadcast', broadcastId: 'live'},
  },
  {
    content: {kind: 'replayPublished', mediaItemId: 'item', title: 'Replay'},
    expected: {screen: 'replay', mediaItemId: 'item'},
  },
])('$content.kind opens $expected.screen', ({content, expected}) => {
  expect(getNotificationTarget({teamId: 'team', content})).toEqual({
    teamId: 'team',
    ...expected,
  });
});
