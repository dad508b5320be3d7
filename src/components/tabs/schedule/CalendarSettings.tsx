/** The Calendar section of Team settings. The parent scrolls. */
// TODO: implement.
export function CalendarSettings() {
  return null;
}
