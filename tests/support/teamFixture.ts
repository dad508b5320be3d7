import {createApiUser, type ApiUser} from '../../dev/apiClient';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getTeamPath} from '../../domain/paths';
import type {Player} from '../../domain/roster/models';
import type {TeamEvent} from '../../domain/schedule/models';
import type {Membership, Team} from '../../domain/teams/models';
import {writeDocuments, writeTeamDocuments} from './adminDatabase';
import {buildEvent, buildMembership, buildPlayer, buildTeam} from './factories';

const STAFF_FLAGS = {isScorekeeper: true, isBroadcaster: true};

const MEMBERSHIP_FIELDS = {
  coach: {
    displayName: TEST_LOGINS.coach.displayName,
    role: 'coach',
    ...STAFF_FLAGS,
  },
  manager: {
    displayName: TEST_LOGINS.manager.displayName,
    role: 'manager',
    ...STAFF_FLAGS,
  },
  scorekeeper: {
    displayName: TEST_LOGINS.scorekeeper.displayName,
    isScorekeeper: true,
  },
  broadcaster: {
    displayName: TEST_LOGINS.broadcaster.displayName,
    isBroadcaster: true,
  },
  family: {displayName: TEST_LOGINS.family.displayName},
  unlinkedFamily: {displayName: 'Erik Lind'},
} satisfies Record<string, Partial<Membership>>;

export type MemberName = keyof typeof MEMBERSHIP_FIELDS;

export const MEMBER_NAMES = Object.keys(MEMBERSHIP_FIELDS) as MemberName[];

export type TeamUsers = Record<MemberName, ApiUser>;

export interface EmptyTeamFixture extends TeamUsers {
  team: Team;
  teamId: string;
}

export interface TeamFixture extends EmptyTeamFixture {
  /** #9 Maya Chen, who is linked to `family`. */
  linkedPlayer: Player;
  /** #1 Noor Haddad, who is linked to no one. */
  otherPlayer: Player;
  /** Tomorrow's home game, "vs Oak Park United". */
  game: TeamEvent;
}

export async function createTeamUsers(): Promise<TeamUsers> {
  const entries = MEMBER_NAMES.map(async name => [
    name,
    await createApiUser({displayName: MEMBERSHIP_FIELDS[name].displayName}),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** A new team with one member of each kind and no other record. Pass `sharedUsers` to reuse accounts. */
export async function createEmptyTeamFixture(
  teamOverrides: Partial<Team> = {},
  sharedUsers?: TeamUsers,
): Promise<EmptyTeamFixture> {
  const users = sharedUsers ?? (await createTeamUsers());
  const team = buildTeam({createdBy: users.coach.id, ...teamOverrides});
  await writeDocuments({[getTeamPath(team.id)]: team});
  await writeTeamDocuments(team.id, {
    memberships: MEMBER_NAMES.map(name =>
      buildMembership({
        teamId: team.id,
        userId: users[name].id,
        ...MEMBERSHIP_FIELDS[name],
      }),
    ),
  });
  return {...users, team, teamId: team.id};
}

/** A new team with one member of each kind, two players and one game. */
export async function createTeamFixture(
  teamOverrides: Partial<Team> = {},
  sharedUsers?: TeamUsers,
): Promise<TeamFixture> {
  const fixture = await createEmptyTeamFixture(teamOverrides, sharedUsers);
  const {teamId} = fixture;
  const linkedPlayer = buildPlayer({
    teamId,
    number: 9,
    familyUserIds: [fixture.family.id],
  });
  const otherPlayer = buildPlayer({
    teamId,
    number: 1,
    firstName: 'Noor',
    lastName: 'Haddad',
  });
  const game = buildEvent({teamId});
  await writeTeamDocuments(teamId, {
    players: [linkedPlayer, otherPlayer],
    events: [game],
  });
  return {...fixture, linkedPlayer, otherPlayer, game};
}
