export const scoringRequestSchemas = {};

export interface ScoringResponses {}

export type ScoringErrorCode = never;
