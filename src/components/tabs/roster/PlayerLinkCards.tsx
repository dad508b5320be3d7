/** Asks an unlinked family to pick their player, and staff to confirm the requests. */
// TODO: implement.
export function PlayerLinkCards() {
  return null;
}
