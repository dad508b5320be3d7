import assert from 'node:assert';
import {DomainError} from '../../../domain/common/errors';
import {getNextPartNumber} from '../../../domain/media/mediaItems';
import {MAX_REPLAYS_PER_GAME} from '../../../domain/media/models';
import {parseVideoLink, type VideoLink} from '../../../domain/media/videoLink';
import {isStaff} from '../../../domain/teams/permissions';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {
  createGameReplaysQuery,
  createReplayHighlightsQuery,
  getMediaItemReference,
  readReplay,
  writeMediaItem,
} from './mediaDocuments';

function parseValidatedLink(videoLink: string): VideoLink {
  const video = parseVideoLink(videoLink);
  assert(video, 'videoLink passed the request schema but does not parse');
  return video;
}

export const addLinkedReplay = createTeamCallable(
  'addLinkedReplay',
  'manageTeam',
  async ({teamId, replayId, eventId, title, videoLink}, {transaction, now}) => {
    const [game, storedItem, gameReplays] = await Promise.all([
      readDocument(
        transaction,
        getTeamCollection(teamId, 'events').doc(eventId),
      ),
      readOptionalDocument(
        transaction,
        getMediaItemReference(teamId, replayId),
      ),
      readDocuments(transaction, createGameReplaysQuery(teamId, eventId)),
    ]);
    if (game.type !== 'game') {
      throw new DomainError(
        'invalidRequest',
        `eventId ${eventId} has type ${game.type}`,
      );
    }
    // A retried request finds the replay that it already added.
    if (storedItem) {
      return;
    }
    if (gameReplays.length >= MAX_REPLAYS_PER_GAME) {
      throw new DomainError(
        'replayLimitReached',
        `eventId ${eventId} has ${gameReplays.length} replays`,
        {
          field: 'eventId',
          values: {limit: MAX_REPLAYS_PER_GAME},
        },
      );
    }
    writeMediaItem(transaction, {
      ...parseValidatedLink(videoLink),
      kind: 'replay',
      id: replayId,
      teamId,
      eventId,
      title,
      pageUrl: null,
      durationSec: 0,
      published: false,
      isAnnounced: false,
      availableUntil: null,
      partNumber: getNextPartNumber(gameReplays),
      recordingStartedAt: null,
      connectionGaps: [],
      syncOffsetSec: 0,
      createdAt: now,
    });
  },
);

/**
 * Sets the link of a Facebook replay. Its broadcaster can only supply a missing link, so that a video
 * which a coach or manager has reviewed cannot be replaced by another member.
 */
export const setReplayVideoLink = createTeamCallable(
  'setReplayVideoLink',
  'viewTeam',
  async ({teamId, replayId, videoLink}, {transaction, membership}) => {
    const broadcastReference = getTeamCollection(teamId, 'broadcasts').doc(
      replayId,
    );
    const [replay, highlights, broadcast] = await Promise.all([
      readReplay(transaction, teamId, replayId),
      readDocuments(transaction, createReplayHighlightsQuery(teamId, replayId)),
      readOptionalDocument(transaction, broadcastReference),
    ]);
    const {platform, playbackId} = parseValidatedLink(videoLink);
    const isBroadcaster = broadcast?.broadcasterId === membership.userId;
    const isReplacement =
      replay.playbackId !== null && replay.playbackId !== playbackId;
    if (!isStaff(membership) && (!isBroadcaster || isReplacement)) {
      throw new DomainError(
        'notPermitted',
        `userId ${membership.userId} cannot set the link of replayId ${replayId}`,
      );
    }
    if (replay.platform !== platform) {
      throw new DomainError(
        'invalidRequest',
        `replayId ${replayId} has platform ${replay.platform}`,
      );
    }
    for (const item of [replay, ...highlights]) {
      writeMediaItem(transaction, {...item, playbackId});
    }
    if (broadcast) {
      transaction.update(broadcastReference, {isReplayLinkMissing: false});
    }
  },
);
