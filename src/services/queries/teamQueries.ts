import type {TeamPreferences} from '../../../domain/accounts/models';
import {LIMITS} from '../../../domain/common/limits';
import {getTeamPath, getTeamPreferencesPath} from '../../../domain/paths';
import type {Membership, Team} from '../../../domain/teams/models';
import {
  createDocumentQuery,
  createTeamQuery,
  type QueryDescriptor,
} from '../firebase/queryDescriptor';

export function createOwnMembershipsQuery(
  userId: string,
): QueryDescriptor<Membership> {
  return {
    key: 'ownMemberships',
    source: 'collectionGroup',
    path: 'memberships',
    filters: [['userId', '==', userId]],
  };
}

export function createTeamDetailsQuery(teamId: string) {
  return createDocumentQuery<Team>(getTeamPath(teamId));
}

export function createMembersQuery(teamId: string) {
  return createTeamQuery(teamId, 'memberships', 'all', {
    limit: LIMITS.membersPerTeam,
  });
}

/** Enough members to tell whether anyone has joined the team's creator. */
export function createFirstMembersQuery(teamId: string) {
  return createTeamQuery(teamId, 'memberships', 'first', {limit: 2});
}

/** Enough coaches to tell whether a coach is the team's only one. */
export function createFirstCoachesQuery(teamId: string) {
  return createTeamQuery(teamId, 'memberships', 'coaches', {
    filters: [['role', '==', 'coach']],
    limit: 2,
  });
}

/** Enough events to tell whether the team has a schedule. */
export function createFirstEventQuery(teamId: string) {
  return createTeamQuery(teamId, 'events', 'first', {limit: 1});
}

export function createTeamPreferencesQuery(userId: string, teamId: string) {
  return createDocumentQuery<Partial<TeamPreferences>>(
    getTeamPreferencesPath(userId, teamId),
  );
}
