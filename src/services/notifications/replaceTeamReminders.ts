import type {NotificationCenter, Reminder} from './NotificationCenter';

/** iOS keeps 64 scheduled notifications per app, and notifee documents 50 for Android. */
export const MAX_REMINDER_COUNT = 50;

/** Keeps the earliest reminders of all teams. Later ones are scheduled by a later sync. */
export async function replaceTeamReminders(
  center: NotificationCenter,
  teamId: string,
  reminders: Reminder[],
): Promise<void> {
  const scheduledReminders = await center.listReminders();
  const keptReminders = scheduledReminders
    .filter(({target}) => target.teamId !== teamId)
    .concat(reminders)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
  const keptIds = new Set(keptReminders.map(({id}) => id));

  await center.cancelReminders(
    scheduledReminders.map(({id}) => id).filter(id => !keptIds.has(id)),
  );
  for (const reminder of reminders) {
    // The system refuses a time in the past, and a reminder can become due during these calls.
    if (keptIds.has(reminder.id) && reminder.triggerAt > Date.now()) {
      await center.scheduleReminder(reminder);
    }
  }
}
