/** Opens the screen of a notification that the user pressed. */
// TODO: implement.
export function NotificationRouter() {
  return null;
}
