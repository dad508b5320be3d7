/** The Notifications section of Team settings. The parent scrolls. */
// TODO: implement.
export function NotificationSettings() {
  return null;
}
