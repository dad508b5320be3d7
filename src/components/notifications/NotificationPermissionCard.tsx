/** Offers to turn on notifications, until the user has decided. */
// TODO: implement.
export function NotificationPermissionCard() {
  return null;
}
