/** The Destinations section of Team settings. The parent scrolls. */
// TODO: implement.
export function DestinationSettings() {
  return null;
}
