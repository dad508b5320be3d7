import {
  createApiClient,
  createApiUser,
  type ApiClient,
} from '../../dev/apiClient';
import {
  requestSchemas,
  type CallableName,
  type CallableRequest,
  type ErrorCode,
} from '../../domain/contract';
import {getTeamDocumentPath, getTeamPath} from '../../domain/paths';
import {
  deleteDocument,
  writeDocuments,
  writeTeamDocuments,
} from './adminDatabase';
import {buildMembership, buildTeam} from './factories';
import {getErrorCode} from './getErrorCode';
import {
  createTeamFixture,
  createTeamUsers,
  MEMBER_NAMES,
  type MemberName,
  type TeamFixture,
} from './teamFixture';

const NON_MEMBER_NAMES = [
  'outsider',
  'otherTeamCoach',
  'removedMember',
] as const;

export type ActorName =
  MemberName | (typeof NON_MEMBER_NAMES)[number] | 'signedOut';

export const STAFF: ActorName[] = ['coach', 'manager'];
export const MEMBERS: ActorName[] = MEMBER_NAMES;
export const SIGNED_IN_USERS: ActorName[] = [...MEMBERS, ...NON_MEMBER_NAMES];
export const ALL_ACTORS: ActorName[] = [...SIGNED_IN_USERS, 'signedOut'];

export interface PermissionCase<Name extends CallableName> {
  allowedActors: ActorName[];
  /** Arranges the records that the call needs, and returns a request that succeeds for an allowed caller. */
  createRequest(
    fixture: TeamFixture,
    caller: ApiClient,
  ): CallableRequest<Name> | Promise<CallableRequest<Name>>;
  /**
   * The outcome when another team's coach sends the request with their own `teamId`. It is `notFound`
   * by default, and `null` (success) for a request that names no existing record of the team.
   */
  foreignIdErrorCode?: ErrorCode | null;
  /** Gives each test new accounts, for a callable that changes or rate-limits the caller's account. */
  needsNewAccounts?: boolean;
}

/** Requires a case for each callable in a feature's request schemas. */
export type PermissionCases<Schemas> = {
  [Name in keyof Schemas & CallableName]: PermissionCase<Name>;
};

async function createAccounts() {
  const [members, outsider, otherTeamCoach, removedMember] = await Promise.all([
    createTeamUsers(),
    createApiUser(),
    createApiUser(),
    createApiUser(),
  ]);
  return {
    ...members,
    outsider,
    otherTeamCoach,
    removedMember,
    signedOut: createApiClient(),
  };
}

type Accounts = Awaited<ReturnType<typeof createAccounts>>;

/** Creates a team whose only member is `otherTeamCoach`, and returns its ID. */
async function createOtherTeam({otherTeamCoach}: Accounts) {
  const team = buildTeam({name: 'Other team'});
  const membership = buildMembership({
    teamId: team.id,
    userId: otherTeamCoach.id,
    role: 'coach',
    isScorekeeper: true,
    isBroadcaster: true,
  });
  await writeDocuments({
    [getTeamPath(team.id)]: team,
    [getTeamDocumentPath(team.id, 'memberships', membership.id)]: membership,
  });
  return team.id;
}

async function arrangeActor(
  actorName: ActorName,
  accounts: Accounts,
  {teamId}: TeamFixture,
) {
  if (actorName === 'otherTeamCoach') {
    await createOtherTeam(accounts);
  }
  if (actorName === 'removedMember') {
    const userId = accounts.removedMember.id;
    await writeTeamDocuments(teamId, {
      memberships: [buildMembership({teamId, userId, role: 'coach'})],
    });
    await deleteDocument(getTeamDocumentPath(teamId, 'memberships', userId));
  }
}

function getDenialCode(actorName: ActorName): ErrorCode {
  if (actorName === 'signedOut') {
    return 'unauthenticated';
  }
  return MEMBERS.includes(actorName) ? 'notPermitted' : 'notMember';
}

function describeCallable(
  name: CallableName,
  permissionCase: PermissionCase<CallableName>,
  getSharedAccounts: () => Accounts,
) {
  const {
    allowedActors,
    createRequest,
    foreignIdErrorCode = 'notFound',
    needsNewAccounts,
  } = permissionCase;
  const [firstAllowedActor = 'coach'] = allowedActors;
  const fieldNames = Object.keys(requestSchemas[name].shape);

  async function arrangeCall(actorName: ActorName) {
    const accounts = needsNewAccounts
      ? await createAccounts()
      : getSharedAccounts();
    const fixture = await createTeamFixture({}, accounts);
    await arrangeActor(actorName, accounts, fixture);
    const caller = accounts[actorName];
    const request = await createRequest(fixture, caller);
    const sendRequest = (changes: object = {}) =>
      getErrorCode(caller.callFunction(name, {...request, ...changes}));
    return {accounts, sendRequest};
  }

  for (const actorName of ALL_ACTORS) {
    const isAllowed = allowedActors.includes(actorName);
    test(`${isAllowed ? 'allows' : 'denies'} ${actorName}`, async () => {
      const {sendRequest} = await arrangeCall(actorName);

      expect(await sendRequest()).toBe(
        isAllowed ? null : getDenialCode(actorName),
      );
    });
  }

  test('rejects an unknown field', async () => {
    const {sendRequest} = await arrangeCall(firstAllowedActor);

    expect(await sendRequest({unknownField: true})).toBe('invalidRequest');
  });

  for (const fieldName of fieldNames.filter(field => /Ids?$/.test(field))) {
    test(`rejects a slash in ${fieldName}`, async () => {
      const {sendRequest} = await arrangeCall(firstAllowedActor);
      const id = 'one/two/three';

      expect(
        await sendRequest({[fieldName]: fieldName.endsWith('Ids') ? [id] : id}),
      ).toBe('invalidRequest');
    });
  }

  if (fieldNames.includes('teamId')) {
    test(`gives ${foreignIdErrorCode ?? 'success'} for the same request in another team`, async () => {
      const {accounts, sendRequest} = await arrangeCall('otherTeamCoach');
      const otherTeamId = await createOtherTeam(accounts);

      expect(await sendRequest({teamId: otherTeamId})).toBe(foreignIdErrorCode);
    });
  }
}

/** Tests each callable as every actor, and with an unknown field, a slash in each ID and another team's IDs. */
export function describePermissions<Schemas extends object>(
  featureSchemas: Schemas,
  cases: PermissionCases<Schemas>,
): void {
  let sharedAccounts: Accounts;
  beforeAll(async () => {
    sharedAccounts = await createAccounts();
  });

  test('every callable of the feature has a permission case', () => {
    expect(Object.keys(cases).sort()).toEqual(
      Object.keys(featureSchemas).sort(),
    );
  });

  describe.each(
    Object.entries(cases) as [CallableName, PermissionCase<CallableName>][],
  )('%s', (name, permissionCase) => {
    describeCallable(name, permissionCase, () => sharedAccounts);
  });
}
