export const broadcastRequestSchemas = {};

export interface BroadcastResponses {}

export type BroadcastErrorCode = never;
