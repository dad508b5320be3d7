import type {EpochMs} from '../../../domain/common/time';
import type {Membership} from '../../../domain/teams/models';
import {getPrivateCollection} from '../common/database';

/** The secret in one member's subscription link for one team. */
export interface CalendarToken {
  token: string;
  teamId: string;
  userId: string;
  /** Ties the token to one membership, so that leaving and joining again does not revive it. */
  joinedAt: EpochMs;
}

export function getCalendarTokens() {
  return getPrivateCollection<CalendarToken>('calendarTokens');
}

export function isTokenCurrent(
  calendarToken: CalendarToken,
  membership: Membership | undefined,
): boolean {
  return calendarToken.joinedAt === membership?.joinedAt;
}
