import type {MediaErrorCode} from '../../../domain/media/contract';

export const media = {} as const;

export const mediaErrors: Record<MediaErrorCode, string> = {};
