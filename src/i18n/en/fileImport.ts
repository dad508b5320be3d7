import type {ImportErrorCode} from '../../../domain/import/contract';

export const fileImport = {} as const;

export const importErrors: Record<ImportErrorCode, string> = {};
