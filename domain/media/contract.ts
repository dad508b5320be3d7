export const mediaRequestSchemas = {};

export interface MediaResponses {}

export type MediaErrorCode = never;
