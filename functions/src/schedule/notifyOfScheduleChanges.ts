import {
  summarizeScheduleChanges,
  type ScheduleChanges,
} from '../../../domain/schedule/scheduleChanges';
import type {TeamTransaction} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';

export function notifyOfScheduleChanges(
  context: TeamTransaction,
  changes: ScheduleChanges,
): void {
  const content = summarizeScheduleChanges(changes, context.now);
  if (content) {
    enqueueNotification(context, content);
  }
}
