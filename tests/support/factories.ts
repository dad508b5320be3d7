import {randomUUID} from 'node:crypto';
import {getAvailabilityId} from '../../domain/availability/availability';
import type {Availability} from '../../domain/availability/models';
import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import type {Player} from '../../domain/roster/models';
import type {TeamEvent} from '../../domain/schedule/models';
import type {Membership, Team} from '../../domain/teams/models';

export const TEST_TIME_ZONE = 'America/Los_Angeles';

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: randomUUID(),
    name: 'Riverside Hawks',
    sport: 'soccer',
    seasonLabel: 'Spring 2027',
    inviteCode: 'HAWK7M3X',
    periodsPerGame: 2,
    features: {chat: true, streaming: true, scorekeeping: true},
    color: 'blue',
    timeZone: TEST_TIME_ZONE,
    isScoreOverlayEnabled: true,
    record: {wins: 0, losses: 0, draws: 0},
    createdBy: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildMembership(
  overrides: Partial<Membership> = {},
): Membership {
  const userId = overrides.userId ?? randomUUID();
  return {
    id: userId,
    userId,
    teamId: 'team',
    displayName: 'Jordan Lee',
    role: 'family',
    isScorekeeper: false,
    isBroadcaster: false,
    isEmailVerified: true,
    joinedAt: Date.now() - 30 * DAY_MS,
    ...overrides,
  };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: randomUUID(),
    teamId: 'team',
    firstName: 'Maya',
    lastName: 'Chen',
    number: null,
    position: null,
    photoKey: null,
    familyUserIds: [],
    isFilmingDeclined: false,
    ...overrides,
  };
}

/** By default, a one-hour home game that starts in about a day. */
export function buildEvent(overrides: Partial<TeamEvent> = {}): TeamEvent {
  const start =
    overrides.start ?? Math.floor(Date.now() / HOUR_MS) * HOUR_MS + DAY_MS;
  return {
    id: randomUUID(),
    teamId: 'team',
    type: 'game',
    title: 'vs Oak Park United',
    opponent: 'Oak Park United',
    start,
    end: start + HOUR_MS,
    timing: 'timed',
    location: 'Riverside Field 2',
    isHome: true,
    notes: null,
    arrivalMinutes: null,
    uniform: null,
    status: 'scheduled',
    result: null,
    seriesId: null,
    importKey: null,
    sequence: 0,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildAvailability(
  fields: Pick<Availability, 'eventId' | 'playerId'> & Partial<Availability>,
): Availability {
  const changedAt = Date.now() - HOUR_MS;
  return {
    id: getAvailabilityId(fields.eventId, fields.playerId),
    status: 'going',
    note: null,
    changedAt,
    updatedBy: null,
    updatedAt: changedAt,
    ...fields,
  };
}
