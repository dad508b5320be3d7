export const rosterRequestSchemas = {};

export interface RosterResponses {}

export type RosterErrorCode = 'jerseyNumberTaken' | 'playerLimitReached';
