/** The team's wins, losses and draws. */
// TODO: implement.
export function SeasonRecordCard() {
  return null;
}
