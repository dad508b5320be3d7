/** Upper bounds on record counts. A request beyond one is refused with an error that names it. */
export const LIMITS = {
  playersPerTeam: 250,
  membersPerTeam: 500,
  eventsPerTeam: 2000,
  scoreEventsPerGame: 5000,
  importFileBytes: 1_000_000,
  importRows: 2000,
  importRecords: 500,
} as const;
