import type {AccountErrorCode} from '../../../domain/accounts/contract';

export const accounts = {} as const;

export const accountErrors: Record<AccountErrorCode, string> = {};
