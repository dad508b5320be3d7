import type {NotificationErrorCode} from '../../../domain/notifications/contract';

export const notifications = {} as const;

export const notificationErrors: Record<NotificationErrorCode, string> = {};
