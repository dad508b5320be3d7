export const teamRequestSchemas = {};

export interface TeamResponses {}

export type TeamErrorCode = never;
