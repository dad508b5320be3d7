export const accountRequestSchemas = {};

export interface AccountResponses {}

export type AccountErrorCode = never;
