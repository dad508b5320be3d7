import {isDeepStrictEqual} from 'node:util';
import {DomainError} from '../../../domain/common/errors';
import type {HighlightDetails} from '../../../domain/media/contract';
import {
  getInheritedFields,
  isHighlight,
} from '../../../domain/media/mediaItems';
import {
  MAX_HIGHLIGHTS_PER_REPLAY,
  type Highlight,
  type Replay,
  type TimeRange,
} from '../../../domain/media/models';
import {applySyncOffset} from '../../../domain/media/replayTimeline';
import {getEndSec} from '../../../domain/media/timeRange';
import {
  countDocuments,
  getTeamCollection,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {
  assertFilmingAllowed,
  createReplayHighlightsQuery,
  getMediaItemReference,
  readReplay,
  writeMediaItem,
} from './mediaDocuments';

export const updateReplay = createTeamCallable(
  'updateReplay',
  'manageTeam',
  async ({teamId, replayId, ...details}, {transaction}) => {
    const [storedReplay, highlights] = await Promise.all([
      readReplay(transaction, teamId, replayId),
      readDocuments(transaction, createReplayHighlightsQuery(teamId, replayId)),
    ]);
    const replay = {...storedReplay, ...details};
    writeMediaItem(transaction, replay);
    if (replay.syncOffsetSec === storedReplay.syncOffsetSec) {
      return;
    }
    for (const highlight of highlights) {
      if (highlight.generatedRange) {
        writeMediaItem(transaction, {
          ...highlight,
          ...applySyncOffset(replay, highlight.generatedRange),
        });
      }
    }
  },
);

function assertRangeInReplay(range: TimeRange, {durationSec}: Replay) {
  if (durationSec > 0 && getEndSec(range) > durationSec) {
    throw new DomainError(
      'highlightOutOfRange',
      `range ends at ${getEndSec(range)} s, after replay.durationSec ${durationSec}`,
    );
  }
}

function applyDetails(
  highlight: Highlight,
  {title, range, playerIds}: HighlightDetails,
): Highlight {
  const isRangeChanged =
    range.startSec !== highlight.startSec ||
    range.durationSec !== highlight.durationSec;
  return {
    ...highlight,
    ...range,
    title,
    playerIds,
    generatedRange: isRangeChanged ? null : highlight.generatedRange,
    hasCustomDetails:
      highlight.hasCustomDetails ||
      title !== highlight.title ||
      !isDeepStrictEqual(playerIds, highlight.playerIds),
  };
}

/** Cuts a new highlight from a replay, or edits an existing one. */
export const saveHighlight = createTeamCallable(
  'saveHighlight',
  'manageTeam',
  async (request, {transaction, now}) => {
    const {teamId, highlightId, replayId, title, range} = request;
    const [replay, storedItem, highlightCount, namedPlayers] =
      await Promise.all([
        readReplay(transaction, teamId, replayId),
        readOptionalDocument(
          transaction,
          getMediaItemReference(teamId, highlightId),
        ),
        countDocuments(
          transaction,
          createReplayHighlightsQuery(teamId, replayId),
        ),
        Promise.all(
          [...new Set(request.playerIds)].map(playerId =>
            readOptionalDocument(
              transaction,
              getTeamCollection(teamId, 'players').doc(playerId),
            ),
          ),
        ),
      ]);
    // A stored highlight can name a player who has since left the roster.
    const players = namedPlayers.filter(player => player !== undefined);
    const playerIds = players.map(({id}) => id);
    assertRangeInReplay(range, replay);
    assertFilmingAllowed(playerIds, players);

    if (storedItem) {
      if (!isHighlight(storedItem) || storedItem.replayId !== replayId) {
        throw new DomainError(
          'invalidRequest',
          `highlightId ${highlightId} is not a highlight of replayId ${replayId}`,
        );
      }
      writeMediaItem(
        transaction,
        applyDetails(storedItem, {title, range, playerIds}),
      );
      return;
    }
    if (highlightCount >= MAX_HIGHLIGHTS_PER_REPLAY) {
      throw new DomainError(
        'highlightLimitReached',
        `replayId ${replayId} has ${highlightCount} highlights`,
        {
          values: {limit: MAX_HIGHLIGHTS_PER_REPLAY},
        },
      );
    }
    writeMediaItem(transaction, {
      ...getInheritedFields(replay),
      ...range,
      id: highlightId,
      title,
      playerIds,
      playIds: [],
      isMarked: false,
      generatedRange: null,
      hasCustomDetails: true,
      createdAt: now,
    });
  },
);
