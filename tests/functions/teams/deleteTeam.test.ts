import {connectDevYouTubeChannel} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {LIMITS} from '../../../domain/common/limits';
import {
  deleteDocument,
  writeDocuments,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildMessage} from '../../support/chatFactories';
import {createJoinableTeam} from '../../support/createJoinableTeam';
import {buildMembership} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {scanDatabase} from '../../support/scanDatabase';
import {createTeamFixture} from '../../support/teamFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';
import {writeMemberRecords} from '../../support/writeMemberRecords';
import {writeMessages} from '../../support/writeMessages';

test('deleteTeam leaves no document of a team with a live broadcast', async () => {
  const fixture = await createTeamFixture();
  const {coach, family, teamId, game} = fixture;
  await writeMemberRecords(fixture, coach.id);
  await writeMemberRecords(fixture, family.id);
  const {inviteCode} = await coach.callFunction('regenerateInviteCode', {
    teamId,
  });
  const destinationId = await connectDevYouTubeChannel(coach, teamId);
  const broadcastId = await startDevBroadcast(coach, {
    teamId,
    eventId: game.id,
    destinationId,
  });
  await waitForNotificationDelivery(teamId);

  await coach.callFunction('deleteTeam', {teamId});

  expect(
    await scanDatabase(teamId, inviteCode, destinationId, broadcastId),
  ).toEqual([]);
});

test("deleteTeam keeps the records of the members' other team", async () => {
  const fixture = await createTeamFixture();
  const otherFixture = await createTeamFixture({}, fixture);
  await writeMemberRecords(otherFixture, fixture.family.id);
  const expectedPaths = await scanDatabase(otherFixture.teamId);

  await fixture.coach.callFunction('deleteTeam', {teamId: fixture.teamId});

  expect(await scanDatabase(otherFixture.teamId)).toEqual(expectedPaths);
});

test('deleteTeam handles a full team with more messages than one batch', async () => {
  const {coach, teamId} = await createJoinableTeam();
  await writeTeamDocuments(teamId, {
    memberships: Array.from({length: LIMITS.membersPerTeam - 1}, () =>
      buildMembership({teamId}),
    ),
  });
  await writeMessages(Array.from({length: 501}, () => buildMessage({teamId})));

  await coach.callFunction('deleteTeam', {teamId});

  expect(await scanDatabase(teamId)).toEqual([]);
});

test('deleteTeam completes when it is run again after a failure', async () => {
  const fixture = await createTeamFixture();
  const {coach, teamId} = fixture;
  await writeMemberRecords(fixture, fixture.family.id);
  // A heartbeat without a broadcastId makes the run fail after it has removed the other members.
  const heartbeatPath = `broadcastHeartbeats/${teamId}`;
  await writeDocuments({[heartbeatPath]: {teamId, broadcastId: ''}});
  const firstErrorCode = await getErrorCode(
    coach.callFunction('deleteTeam', {teamId}),
  );
  await deleteDocument(heartbeatPath);

  await coach.callFunction('deleteTeam', {teamId});

  expect(firstErrorCode).toBe('unexpected');
  expect(await scanDatabase(teamId)).toEqual([]);
});
