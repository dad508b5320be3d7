export const chatRequestSchemas = {};

export interface ChatResponses {}

export type ChatErrorCode = never;
