import type {Team} from '../../domain/teams/models';
import {createScoringClient} from './scoringClient';
import {
  createTeamFixture,
  createTeamUsers,
  type TeamUsers,
} from './teamFixture';

let sharedUsers: Promise<TeamUsers> | undefined;

/** A new team with a scoring client for its game. The tests of one file share the accounts. */
export async function createScoringFixture(teamOverrides: Partial<Team> = {}) {
  sharedUsers ??= createTeamUsers();
  const fixture = await createTeamFixture(teamOverrides, await sharedUsers);
  return {
    ...fixture,
    ...createScoringClient(fixture),
    eventId: fixture.game.id,
  };
}
