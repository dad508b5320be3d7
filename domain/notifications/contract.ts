export const notificationRequestSchemas = {};

export interface NotificationResponses {}

export type NotificationErrorCode = never;
