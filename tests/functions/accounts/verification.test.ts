import {signInWithCustomToken, signInWithEmailAndPassword} from 'firebase/auth';
import {
  createApiClient,
  createApiUser,
  type ApiUser,
} from '../../../dev/apiClient';
import {TEST_PASSWORD} from '../../../dev/testLogins';
import {getTeamPath} from '../../../domain/paths';
import {createDatabase} from '../../../src/services/firebase/database';
import {readTeamDocument} from '../../support/adminDatabase';
import {buildCreateTeamRequest} from '../../support/createJoinableTeam';
import {getErrorCode} from '../../support/getErrorCode';
import {readLatestCode, receiveSignInCode} from '../../support/oneTimeCodes';

async function createUnverifiedCoach() {
  const user = await createApiUser({isEmailVerified: false});
  const request = buildCreateTeamRequest();
  await user.callFunction('createTeam', request);
  return {user, teamId: request.teamId};
}

async function signInByCode(email: string) {
  const client = createApiClient();
  const {customToken, isPasswordRemoved} = await client.callFunction(
    'redeemSignInCode',
    {email, code: await receiveSignInCode(email)},
  );
  await signInWithCustomToken(client.auth, customToken);
  return {...client, isPasswordRemoved};
}

function signInByPassword({email}: ApiUser) {
  return signInWithEmailAndPassword(
    createApiClient().auth,
    email,
    TEST_PASSWORD,
  );
}

async function receiveVerificationCode(user: ApiUser) {
  await user.callFunction('sendVerificationCode', {});
  return readLatestCode(user.email);
}

describe('the first code sign-in to an unverified account', () => {
  let registrant: ApiUser;
  let owner: Awaited<ReturnType<typeof signInByCode>>;
  let teamId: string;
  let calendarUrl: string;

  beforeAll(async () => {
    ({user: registrant, teamId} = await createUnverifiedCoach());
    calendarUrl = (await registrant.callFunction('getCalendarLink', {teamId}))
      .url;
    owner = await signInByCode(registrant.email);
  });

  test('reports that the password was removed', () => {
    expect(owner.isPasswordRemoved).toBe(true);
  });

  test('makes the password fail', async () => {
    await expect(signInByPassword(registrant)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('makes callables refuse the earlier ID token', async () => {
    expect(
      await getErrorCode(
        registrant.callFunction('regenerateInviteCode', {teamId}),
      ),
    ).toBe('unauthenticated');
  });

  test('makes the rules refuse the earlier ID token', async () => {
    const database = createDatabase(registrant.openFirestore());

    expect(
      await getErrorCode(database.fetchDocument(getTeamPath(teamId))),
    ).toBe('notPermitted');
  });

  test('revokes the calendar link', async () => {
    expect((await fetch(calendarUrl)).status).toBe(404);
  });

  test("accepts the owner's new ID token", async () => {
    expect(
      await getErrorCode(owner.callFunction('regenerateInviteCode', {teamId})),
    ).toBeNull();
  });

  test('marks the membership as verified', async () => {
    expect(
      await readTeamDocument(teamId, 'memberships', registrant.id),
    ).toMatchObject({isEmailVerified: true});
  });
});

test('a code sign-in to a verified account keeps the password', async () => {
  const user = await createApiUser();

  await signInByCode(user.email);

  expect((await signInByPassword(user)).user.uid).toBe(user.id);
});

describe('redeemVerificationCode', () => {
  test('verifies the address and keeps the password', async () => {
    const user = await createApiUser({isEmailVerified: false});

    await user.callFunction('redeemVerificationCode', {
      code: await receiveVerificationCode(user),
    });

    expect((await signInByPassword(user)).user.emailVerified).toBe(true);
  });

  test('marks the membership as verified', async () => {
    const {user, teamId} = await createUnverifiedCoach();

    await user.callFunction('redeemVerificationCode', {
      code: await receiveVerificationCode(user),
    });

    expect(
      await readTeamDocument(teamId, 'memberships', user.id),
    ).toMatchObject({isEmailVerified: true});
  });

  test('refuses a sign-in code', async () => {
    const user = await createApiUser({isEmailVerified: false});
    const code = await receiveSignInCode(user.email);

    expect(
      await getErrorCode(user.callFunction('redeemVerificationCode', {code})),
    ).toBe('codeIncorrect');
  });
});

describe('updateDisplayName', () => {
  test('renames the membership', async () => {
    const {user, teamId} = await createUnverifiedCoach();

    await user.callFunction('updateDisplayName', {displayName: ' Robin Ames '});

    expect(
      await readTeamDocument(teamId, 'memberships', user.id),
    ).toMatchObject({displayName: 'Robin Ames'});
  });

  test.each([0, 61])('rejects a name of %i characters', async length => {
    const user = await createApiUser();

    expect(
      await getErrorCode(
        user.callFunction('updateDisplayName', {
          displayName: 'a'.repeat(length),
        }),
      ),
    ).toBe('invalidRequest');
  });
});
