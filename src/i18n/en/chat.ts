import type {ChatErrorCode} from '../../../domain/chat/contract';

export const chat = {} as const;

export const chatErrors: Record<ChatErrorCode, string> = {};
