export const destinationRequestSchemas = {};

export interface DestinationResponses {}

export type DestinationErrorCode = never;
