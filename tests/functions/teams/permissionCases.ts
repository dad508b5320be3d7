import type {teamRequestSchemas} from '../../../domain/teams/contract';
import {writeTeamDocuments} from '../../support/adminDatabase';
import {
  MEMBERS,
  SIGNED_IN_USERS,
  STAFF,
  type PermissionCases,
} from '../../support/callablePermissions';
import {buildCreateTeamRequest} from '../../support/createJoinableTeam';
import {buildMembership} from '../../support/factories';

export const teamPermissionCases: PermissionCases<typeof teamRequestSchemas> = {
  createTeam: {
    allowedActors: SIGNED_IN_USERS,
    foreignIdErrorCode: 'notPermitted',
    createRequest: () => buildCreateTeamRequest(),
  },
  updateTeam: {
    allowedActors: STAFF,
    foreignIdErrorCode: null,
    createRequest: ({teamId}) => ({teamId, features: {chat: false}}),
  },
  deleteTeam: {
    allowedActors: ['coach'],
    foreignIdErrorCode: null,
    createRequest: ({teamId}) => ({teamId}),
  },
  regenerateInviteCode: {
    allowedActors: STAFF,
    foreignIdErrorCode: null,
    createRequest: ({teamId}) => ({teamId}),
  },
  joinTeam: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: ({coach, teamId}) =>
      coach.callFunction('regenerateInviteCode', {teamId}),
  },
  leaveTeam: {
    allowedActors: MEMBERS,
    foreignIdErrorCode: 'lastCoach',
    async createRequest({teamId}) {
      await writeTeamDocuments(teamId, {
        memberships: [buildMembership({teamId, role: 'coach'})],
      });
      return {teamId};
    },
  },
  updateMembership: {
    allowedActors: STAFF,
    createRequest: ({teamId, family}) => ({
      teamId,
      userId: family.id,
      role: 'manager',
    }),
  },
  removeMember: {
    allowedActors: STAFF,
    createRequest: ({teamId, family}) => ({teamId, userId: family.id}),
  },
};
