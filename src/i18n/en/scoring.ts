import type {ScoringErrorCode} from '../../../domain/scoring/contract';

export const scoring = {} as const;

export const scoringErrors: Record<ScoringErrorCode, string> = {};
