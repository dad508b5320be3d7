import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {isBroadcastActive} from '../../../domain/broadcasts/models';
import {
  readTeamCollection,
  readTeamDocument,
} from '../../support/adminDatabase';
import {readDevChannel} from '../../support/devYouTube';
import {
  createLiveFixture,
  createStreamingFixture,
  type StreamingFixture,
} from '../../support/streamingFixture';

const CHANGES: Record<string, (fixture: StreamingFixture) => Promise<unknown>> =
  {
    'revoking approval': ({coach, teamId, destinationId}) =>
      coach.callFunction('setDestinationApproval', {
        teamId,
        destinationId,
        isApproved: false,
      }),
    'unsharing the destination': ({manager, teamId, destinationId}) =>
      manager.callFunction('setDestinationSharing', {
        teamId,
        destinationId,
        teamShared: false,
      }),
    'disconnecting the destination': ({coach, teamId, destinationId}) =>
      coach.callFunction('disconnectDestination', {teamId, destinationId}),
    "removing the destination's owner": ({coach, teamId, manager}) =>
      coach.callFunction('removeMember', {teamId, userId: manager.id}),
    'removing the broadcaster': ({coach, teamId, broadcaster}) =>
      coach.callFunction('removeMember', {teamId, userId: broadcaster.id}),
    'clearing the broadcaster flag': ({coach, teamId, broadcaster}) =>
      coach.callFunction('updateMembership', {
        teamId,
        userId: broadcaster.id,
        isBroadcaster: false,
      }),
    'turning streaming off': ({coach, teamId}) =>
      coach.callFunction('updateTeam', {teamId, features: {streaming: false}}),
    'cancelling the game': ({coach, teamId, game}) =>
      coach.callFunction('cancelEvent', {teamId, eventId: game.id}),
    'deleting the game': ({coach, teamId, game}) =>
      coach.callFunction('deleteEvent', {teamId, eventId: game.id}),
    'deleting the team': ({coach, teamId}) =>
      coach.callFunction('deleteTeam', {teamId}),
  };

test.each(Object.entries(CHANGES))(
  '%s ends the broadcast, also on YouTube',
  async (_changeName, applyChange) => {
    const fixture = await createLiveFixture();

    await applyChange(fixture);

    expect(
      (await readTeamCollection(fixture.teamId, 'broadcasts')).filter(
        isBroadcastActive,
      ),
    ).toEqual([]);
    expect((await readDevChannel(fixture.channelId)).broadcasts).toMatchObject([
      {status: {lifeCycleStatus: 'complete'}},
    ]);
  },
);

test("revoking approval leaves the owner's own broadcast live", async () => {
  const {teamId, coach, manager, destinationId, startFields} =
    await createStreamingFixture();
  const broadcastId = await startDevBroadcast(manager, startFields);

  await coach.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: false,
  });

  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({state: 'live'});
});
