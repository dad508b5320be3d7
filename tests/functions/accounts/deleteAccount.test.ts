import {signInWithEmailAndPassword} from 'firebase/auth';
import {createApiClient} from '../../../dev/apiClient';
import {TEST_PASSWORD} from '../../../dev/testLogins';
import {
  readDocument,
  readTeamCollection,
  readTeamDocument,
} from '../../support/adminDatabase';
import {
  buildCreateTeamRequest,
  createJoinableTeam,
} from '../../support/createJoinableTeam';
import {getErrorCode} from '../../support/getErrorCode';
import {getCodeRecordPath} from '../../support/oneTimeCodes';
import {
  createCoaches,
  createPopulatedTeam,
  type PopulatedTeam,
} from '../../support/populatedTeam';
import {scanDatabase} from '../../support/scanDatabase';
import {createTeamFixture} from '../../support/teamFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

describe('deleting an account with records in current and former teams', () => {
  let fixture: PopulatedTeam;

  beforeAll(async () => {
    fixture = await createPopulatedTeam(await createCoaches());
    const {founder} = fixture;
    const formerTeam = await createPopulatedTeam(fixture);
    await founder.callFunction('leaveTeam', {teamId: formerTeam.teamId});
    // Joining puts the founder's name in a notification to that team's coach.
    const joinedTeam = await createJoinableTeam();
    await founder.callFunction('joinTeam', {inviteCode: joinedTeam.inviteCode});
    await waitForNotificationDelivery(joinedTeam.teamId);
    await founder.callFunction('sendVerificationCode', {});

    await founder.callFunction('deleteAccount', {});
  });

  test('leaves only the expiring token revocation in the database', async () => {
    const {id, email, displayName} = fixture.founder;

    expect(await scanDatabase(id, email, displayName)).toEqual([
      `tokenRevocations/${id}`,
    ]);
  });

  test('deletes the code record, which a scan for the address cannot find', async () => {
    expect(
      await readDocument(getCodeRecordPath(fixture.founder.email)),
    ).toBeUndefined();
  });

  test("keeps the team's availability without the user ID", async () => {
    expect(
      await readTeamCollection(fixture.teamId, 'availability'),
    ).toMatchObject([{status: 'going', updatedBy: null}]);
  });

  test('deletes the Firebase Auth account', async () => {
    await expect(
      signInWithEmailAndPassword(
        createApiClient().auth,
        fixture.founder.email,
        TEST_PASSWORD,
      ),
    ).rejects.toMatchObject({code: 'auth/user-not-found'});
  });

  test('makes callables refuse the remaining ID token', async () => {
    expect(
      await getErrorCode(
        fixture.founder.callFunction('createTeam', buildCreateTeamRequest()),
      ),
    ).toBe('unauthenticated');
  });
});

test('deleteAccount refuses a last coach and keeps their other memberships', async () => {
  const {family, teamId} = await createTeamFixture();
  await family.callFunction('createTeam', buildCreateTeamRequest());

  expect(await getErrorCode(family.callFunction('deleteAccount', {}))).toBe(
    'lastCoach',
  );
  expect(
    await readTeamDocument(teamId, 'memberships', family.id),
  ).toBeDefined();
});
