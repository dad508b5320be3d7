import {createHash} from 'node:crypto';
import {Timestamp} from 'firebase/firestore';
import {
  connectDevYouTubeChannel,
  submitDevConsent,
} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {
  readDocument,
  readTeamCollection,
  writeDocuments,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {readDevChannel, updateDevChannel} from '../../support/devYouTube';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createStreamingFixture,
  getSecretPath,
} from '../../support/streamingFixture';
import {createTeamFixture} from '../../support/teamFixture';

async function startConnection() {
  const fixture = await createTeamFixture();
  const {teamId, broadcaster} = fixture;
  return {
    ...fixture,
    ...(await broadcaster.callFunction('startYouTubeConnection', {teamId})),
  };
}

test('consent creates an unshared destination that the caller owns', async () => {
  const {teamId, broadcaster, authorizationUrl} = await startConnection();

  await submitDevConsent(authorizationUrl, {
    channelId: teamId,
    title: 'Touchline TV',
  });

  expect(await readTeamCollection(teamId, 'destinations')).toMatchObject([
    {
      ownerUserId: broadcaster.id,
      platform: 'youtube',
      label: 'Touchline TV',
      teamShared: false,
      approvedBy: null,
      status: 'connected',
    },
  ]);
});

test('denied consent creates no destination', async () => {
  const {teamId, authorizationUrl} = await startConnection();

  const page = await submitDevConsent(authorizationUrl, {isAllowed: false});

  expect(page.status).toBe(400);
  expect(await readTeamCollection(teamId, 'destinations')).toEqual([]);
});

test('a state is valid for one use', async () => {
  const {teamId, authorizationUrl} = await startConnection();
  await submitDevConsent(authorizationUrl, {channelId: teamId});

  const page = await submitDevConsent(authorizationUrl, {channelId: teamId});

  expect(await page.text()).toContain('This link has expired.');
});

test('an expired state is refused', async () => {
  const {teamId, authorizationUrl} = await startConnection();
  const stateHash = createHash('sha256')
    .update(String(new URL(authorizationUrl).searchParams.get('state')))
    .digest('hex');
  await writeDocuments({
    [`oauthStates/${stateHash}`]: {
      expiresAt: Timestamp.fromMillis(Date.now() - 1),
    },
  });

  const page = await submitDevConsent(authorizationUrl, {channelId: teamId});

  expect(await page.text()).toContain('This link has expired.');
});

test('a member who lost the broadcaster flag during consent gets no destination', async () => {
  const {teamId, broadcaster, authorizationUrl} = await startConnection();
  await writeTeamDocuments(teamId, {
    memberships: [{id: broadcaster.id, isBroadcaster: false}],
  });

  const page = await submitDevConsent(authorizationUrl, {channelId: teamId});

  expect(page.status).toBe(403);
  expect(await readTeamCollection(teamId, 'destinations')).toEqual([]);
});

test('the result page shows a channel title as text', async () => {
  const {teamId, authorizationUrl} = await startConnection();

  const page = await submitDevConsent(authorizationUrl, {
    channelId: teamId,
    title: '<b>Hawks</b>',
  });

  expect(await page.text()).toContain('&#60;b&#62;Hawks');
});

test('the result page warns about a channel that cannot stream yet', async () => {
  const {teamId, authorizationUrl} = await startConnection();

  const page = await submitDevConsent(authorizationUrl, {
    channelId: teamId,
    isLiveEnabled: false,
  });

  expect(await page.text()).toContain('it can take 24 hours');
});

test('reconnecting a channel keeps its destination and approval', async () => {
  const {teamId, manager, channelId, destinationId} =
    await createStreamingFixture();
  await writeTeamDocuments(teamId, {
    destinations: [{id: destinationId, status: 'needs_reconnect'}],
  });

  await connectDevYouTubeChannel(manager, teamId, {channelId});

  expect(await readTeamCollection(teamId, 'destinations')).toMatchObject([
    {id: destinationId, status: 'connected', approvedBy: manager.id},
  ]);
});

test('disconnecting revokes the token and deletes the secret', async () => {
  const {teamId, manager, channelId, destinationId} =
    await createStreamingFixture();

  await manager.callFunction('disconnectDestination', {teamId, destinationId});

  expect((await readDevChannel(channelId)).tokens).toBeNull();
  expect(
    await readDocument(getSecretPath(teamId, destinationId)),
  ).toBeUndefined();
});

test('disconnecting leaves the same channel usable in another team', async () => {
  const {teamId, manager, channelId, destinationId} =
    await createStreamingFixture();
  const otherTeam = await createStreamingFixture({channelId});

  await manager.callFunction('disconnectDestination', {teamId, destinationId});

  expect(
    await getErrorCode(
      startDevBroadcast(otherTeam.broadcaster, otherTeam.startFields),
    ),
  ).toBeNull();
});

test('a channel whose token is already revoked can be disconnected', async () => {
  const {teamId, manager, channelId, destinationId} =
    await createStreamingFixture();
  await updateDevChannel(channelId, {tokens: null});

  await manager.callFunction('disconnectDestination', {teamId, destinationId});

  expect(await readTeamCollection(teamId, 'destinations')).toEqual([]);
});

test("removing a destination's owner disconnects it", async () => {
  const {teamId, coach, manager, channelId} = await createStreamingFixture();

  await coach.callFunction('removeMember', {teamId, userId: manager.id});

  expect(await readTeamCollection(teamId, 'destinations')).toEqual([]);
  expect((await readDevChannel(channelId)).tokens).toBeNull();
});

test('deleting the team revokes the token', async () => {
  const {teamId, coach, channelId} = await createStreamingFixture();

  await coach.callFunction('deleteTeam', {teamId});

  expect((await readDevChannel(channelId)).tokens).toBeNull();
});
