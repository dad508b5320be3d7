/** Delivers notifications and schedules reminders for all of the user's teams. */
// TODO: implement.
export function NotificationSync() {
  return null;
}
