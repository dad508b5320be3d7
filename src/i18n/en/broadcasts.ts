import type {BroadcastErrorCode} from '../../../domain/broadcasts/contract';

export const broadcasts = {} as const;

export const broadcastErrors: Record<BroadcastErrorCode, string> = {};
