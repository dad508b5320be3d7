import {isBroadcastActive} from '../../../domain/broadcasts/models';
import {assertCanManageBroadcast} from '../../../domain/broadcasts/permissions';
import {DomainError} from '../../../domain/common/errors';
import {parseVideoLink} from '../../../domain/media/videoLink';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocument} from '../common/database';
import {
  createTeamCallable,
  runTeamTransaction,
} from '../common/teamTransaction';
import {STREAMING_SECRETS} from '../destinations/youtubeClient';
import {finishBroadcast} from './finishBroadcast';

export const endBroadcast = createUserCallable(
  'endBroadcast',
  async ({teamId, broadcastId, finalState, timeline}, {userId}) => {
    await runTeamTransaction(
      {teamId, userId, permission: 'viewTeam'},
      async ({transaction, membership}) => {
        const broadcast = await readDocument(
          transaction,
          getTeamCollection(teamId, 'broadcasts').doc(broadcastId),
        );
        assertCanManageBroadcast(membership, broadcast);
      },
    );
    await finishBroadcast({teamId, broadcastId}, {finalState, timeline});
  },
  {secrets: STREAMING_SECRETS},
);

/** A Facebook stream key gives no playback URL, so a member pastes the live video's link. */
export const setBroadcastVideoLink = createTeamCallable(
  'setBroadcastVideoLink',
  'viewTeam',
  async ({teamId, broadcastId, videoLink}, {transaction, membership}) => {
    const reference = getTeamCollection(teamId, 'broadcasts').doc(broadcastId);
    const broadcast = await readDocument(transaction, reference);
    assertCanManageBroadcast(membership, broadcast);
    if (!isBroadcastActive(broadcast)) {
      throw new DomainError(
        'broadcastEnded',
        `broadcastId ${broadcastId} has state ${broadcast.state}`,
      );
    }
    const video = parseVideoLink(videoLink);
    if (video?.platform !== broadcast.platform) {
      throw new DomainError(
        'invalidRequest',
        `videoLink does not belong to platform ${broadcast.platform}`,
      );
    }
    transaction.update(reference, {playbackId: video.playbackId});
  },
);
