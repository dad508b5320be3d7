export type UserIdField = [collectionName: string, fieldName: string];

/** A document that names the user in one of these fields is the user's personal data. */
export const AUTHOR_FIELDS: UserIdField[] = [
  ['announcements', 'authorId'],
  ['messageReports', 'submittedBy'],
  ['messages', 'authorId'],
  ['notificationJobs', 'actorUserId'],
  ['notifications', 'actorUserId'],
];

/** A document that names the user in one of these fields belongs to the team, and loses only the ID. */
export const ATTRIBUTION_FIELDS: UserIdField[] = [
  ['availability', 'updatedBy'],
  ['broadcasts', 'broadcasterId'],
  ['destinations', 'approvedBy'],
  ['scoreEvents', 'createdBy'],
  ['teams', 'createdBy'],
];
