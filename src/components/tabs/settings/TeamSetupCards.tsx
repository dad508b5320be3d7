/** The new team's checklist and the e-mail verification prompt, at the top of Schedule. */
// TODO: implement.
export function TeamSetupCards() {
  return null;
}
