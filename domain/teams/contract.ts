import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {idSchema} from '../common/fields';
import {inviteCodeSchema} from './inviteCode';
import {ROLES, TEAM_FEATURES} from './models';
import {teamDetailsSchema} from './teamDetails';

export const teamRequestSchemas = {
  /** `periodsPerGame` defaults to the sport's usual count. */
  createTeam: createTeamRequestSchema(
    teamDetailsSchema.partial({periodsPerGame: true}).shape,
  ),
  /** Changes only the fields that are present. */
  updateTeam: createTeamRequestSchema({
    ...teamDetailsSchema.partial().shape,
    features: z.partialRecord(z.enum(TEAM_FEATURES), z.boolean()).optional(),
    isScoreOverlayEnabled: z.boolean().optional(),
  }),
  deleteTeam: createTeamRequestSchema({}),
  regenerateInviteCode: createTeamRequestSchema({}),
  joinTeam: z.strictObject({inviteCode: inviteCodeSchema}),
  leaveTeam: createTeamRequestSchema({}),
  /** Changes only the fields that are present. */
  updateMembership: createTeamRequestSchema({
    userId: idSchema,
    role: z.enum(ROLES).optional(),
    isScorekeeper: z.boolean().optional(),
    isBroadcaster: z.boolean().optional(),
  }),
  removeMember: createTeamRequestSchema({userId: idSchema}),
};

export interface TeamResponses {
  createTeam: {inviteCode: string};
  regenerateInviteCode: {inviteCode: string};
  joinTeam: {teamId: string};
}

export type TeamErrorCode =
  | 'inviteCodeMalformed'
  | 'inviteCodeUnknown'
  | 'lastCoach'
  | 'memberLimitReached'
  | 'sportLocked';
