import {randomUUID} from 'node:crypto';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {createApiClient} from '../../../dev/apiClient';
import {connectDevYouTubeChannel} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {TEST_PASSWORD} from '../../../dev/testLogins';
import {getTeamPath, getUserPath} from '../../../domain/paths';
import {
  readTeamCollection,
  readTeamDocument,
  writeDocuments,
} from '../../support/adminDatabase';
import {buildCreateTeamRequest} from '../../support/createJoinableTeam';
import {getErrorCode} from '../../support/getErrorCode';
import {scanDatabase} from '../../support/scanDatabase';
import {createTeamFixture, type TeamFixture} from '../../support/teamFixture';
import {writeMemberRecords} from '../../support/writeMemberRecords';

describe("deleting an active member's account", () => {
  const displayName = randomUUID();
  let fixture: TeamFixture;

  beforeAll(async () => {
    fixture = await createTeamFixture();
    const {manager, broadcaster, teamId} = fixture;
    await writeMemberRecords(fixture, manager.id);
    await writeDocuments({
      [getUserPath(manager.id)]: {email: manager.email, displayName},
      [getTeamPath(teamId)]: {createdBy: manager.id},
    });
    await manager.callFunction('updateDisplayName', {displayName});
    await manager.callFunction('sendVerificationCode', {});
    await connectDevYouTubeChannel(manager, teamId);
    const destinationId = await connectDevYouTubeChannel(broadcaster, teamId);
    await broadcaster.callFunction('setDestinationSharing', {
      teamId,
      destinationId,
      teamShared: true,
    });
    await manager.callFunction('setDestinationApproval', {
      teamId,
      destinationId,
      isApproved: true,
    });

    await manager.callFunction('deleteAccount', {});
  });

  test('leaves only the expiring token revocation in the database', async () => {
    const {id, email} = fixture.manager;

    expect(await scanDatabase(id, email, displayName)).toEqual([
      `tokenRevocations/${id}`,
    ]);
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
        fixture.manager.email,
        TEST_PASSWORD,
      ),
    ).rejects.toMatchObject({code: 'auth/user-not-found'});
  });

  test('makes callables refuse the remaining ID token', async () => {
    expect(
      await getErrorCode(
        fixture.manager.callFunction('createTeam', buildCreateTeamRequest()),
      ),
    ).toBe('unauthenticated');
  });
});

test('deleteAccount erases records in a team that the user left earlier', async () => {
  const fixture = await createTeamFixture();
  const {family, teamId} = fixture;
  await writeMemberRecords(fixture, family.id);
  await family.callFunction('leaveTeam', {teamId});

  await family.callFunction('deleteAccount', {});

  expect(await scanDatabase(family.id)).toEqual([
    `tokenRevocations/${family.id}`,
  ]);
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
