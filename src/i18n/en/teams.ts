import type {TeamErrorCode} from '../../../domain/teams/contract';

export const teams = {} as const;

export const teamErrors: Record<TeamErrorCode, string> = {};
