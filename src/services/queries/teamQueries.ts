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

export function createTeamPreferencesQuery(userId: string, teamId: string) {
  return createDocumentQuery<Partial<TeamPreferences>>(
    getTeamPreferencesPath(userId, teamId),
  );
}
