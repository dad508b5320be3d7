export const importRequestSchemas = {};

export interface ImportResponses {}

export type ImportErrorCode = never;
