import {buildEvent} from '../../tests/support/factories';
import {isContentMuted} from './delivery';
import type {NotificationContent} from './models';

const cancellationAndMove: NotificationContent = {
  kind: 'eventCancelled',
  event: buildEvent(),
  eventCount: 1,
  otherChanges: {movedCount: 1, addedCount: 0},
};

test('muting cancellations does not mute a notification that also reports a move', () => {
  expect(isContentMuted(cancellationAndMove, ['eventCancelled'])).toBe(false);
});

test('muting each reported kind mutes the notification', () => {
  expect(
    isContentMuted(cancellationAndMove, ['eventCancelled', 'eventMoved']),
  ).toBe(true);
});
