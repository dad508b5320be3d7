import {randomUUID} from 'node:crypto';
import {createApiUser} from '../../dev/apiClient';
import type {CallableRequest} from '../../domain/contract';
import {TEST_TIME_ZONE} from './factories';

export function buildCreateTeamRequest(
  overrides: Partial<CallableRequest<'createTeam'>> = {},
): CallableRequest<'createTeam'> {
  return {
    teamId: randomUUID(),
    name: 'Lakeside Otters',
    sport: 'hockey',
    seasonLabel: 'Winter 2027',
    color: 'teal',
    timeZone: TEST_TIME_ZONE,
    ...overrides,
  };
}

/** A team made by the createTeam callable, so that its invite code works. Its only member is the coach. */
export async function createJoinableTeam() {
  const coach = await createApiUser({displayName: 'Kim Novak'});
  const request = buildCreateTeamRequest();
  const {inviteCode} = await coach.callFunction('createTeam', request);
  return {coach, teamId: request.teamId, inviteCode};
}
