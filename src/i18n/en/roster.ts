import type {RosterErrorCode} from '../../../domain/roster/contract';

export const roster = {} as const;

export const rosterErrors: Record<RosterErrorCode, string> = {
  jerseyNumberTaken: 'Another player already has this number.',
  playerLimitReached: 'A team can have up to {{limit}} players.',
};
