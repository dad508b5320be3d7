import {
  isHighlight,
  isReplay,
  listReplayParts,
} from '../../../domain/media/mediaItems';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {
  assertFilmingAllowed,
  getMediaItemReference,
  readItemWithHighlights,
  readReplay,
  writeMediaItem,
} from './mediaDocuments';

/** A highlight gives access to its whole video, so publishing one also publishes its replay. */
export const publishMediaItems = createTeamCallable(
  'publishMediaItems',
  'manageTeam',
  async ({teamId, mediaItemIds}, context) => {
    const {transaction} = context;
    const items = await Promise.all(
      mediaItemIds.map(id =>
        readDocument(transaction, getMediaItemReference(teamId, id)),
      ),
    );
    const highlights = items.filter(isHighlight);
    const replayIds = new Set(
      items.map(item => (isReplay(item) ? item.id : item.replayId)),
    );
    const [replays, declinedPlayers] = await Promise.all([
      Promise.all(
        [...replayIds].map(id => readReplay(transaction, teamId, id)),
      ),
      readDocuments(
        transaction,
        getTeamCollection(teamId, 'players').where(
          'isFilmingDeclined',
          '==',
          true,
        ),
      ),
    ]);
    assertFilmingAllowed(
      highlights.flatMap(({playerIds}) => playerIds),
      declinedPlayers,
    );

    for (const highlight of highlights) {
      writeMediaItem(transaction, {...highlight, published: true});
    }
    for (const replay of replays) {
      writeMediaItem(transaction, {
        ...replay,
        published: true,
        isAnnounced: true,
      });
    }
    const newReplay = listReplayParts(replays).find(
      ({isAnnounced}) => !isAnnounced,
    );
    if (newReplay) {
      enqueueNotification(context, {
        kind: 'replayPublished',
        mediaItemId: newReplay.id,
        title: newReplay.title,
      });
    }
  },
);

export const unpublishMediaItem = createTeamCallable(
  'unpublishMediaItem',
  'manageTeam',
  async ({teamId, mediaItemId}, {transaction}) => {
    const items = await readItemWithHighlights(
      transaction,
      teamId,
      mediaItemId,
    );
    for (const item of items) {
      writeMediaItem(transaction, {...item, published: false});
    }
  },
);

export const deleteMediaItem = createTeamCallable(
  'deleteMediaItem',
  'manageTeam',
  async ({teamId, mediaItemId}, {transaction}) => {
    const broadcastReference = getTeamCollection(teamId, 'broadcasts').doc(
      mediaItemId,
    );
    const [items, broadcast] = await Promise.all([
      readItemWithHighlights(transaction, teamId, mediaItemId),
      readOptionalDocument(transaction, broadcastReference),
    ]);
    for (const {id} of items) {
      transaction.delete(getMediaItemReference(teamId, id));
    }
    if (broadcast) {
      transaction.update(broadcastReference, {isReplayLinkMissing: false});
    }
  },
);
