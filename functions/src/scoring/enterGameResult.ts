import {DomainError} from '../../../domain/common/errors';
import {DAY_MS} from '../../../domain/common/time';
import {summarizeEvent} from '../../../domain/notifications/models';
import {
  convertToSideScores,
  hasRecordedPlays,
} from '../../../domain/scoring/results';
import {
  appendScoreEvent,
  mergeGameSnapshots,
} from '../../../domain/scoring/scoreChanges';
import {getTeamSide} from '../../../domain/scoring/sides';
import {createTeamCallable} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {
  createChangeContext,
  readGame,
  readReopenedGame,
  writeEventStatus,
  writeGame,
} from './gameDocuments';
import {
  addGameToSeason,
  readSeasonContext,
  removeGameFromSeason,
} from './seasonTotals';

/** A result entered later than this after the game's end sends no notification. */
const NOTIFICATION_WINDOW_MS = DAY_MS;

/** Sets or corrects the result of a game that nobody scored. */
export const enterGameResult = createTeamCallable(
  'enterGameResult',
  'manageResults',
  async ({eventId, teamScore, opponentScore}, context) => {
    const {event, gameState} = await readGame(context, eventId);
    if (hasRecordedPlays(gameState)) {
      throw new DomainError(
        'gameAlreadyScored',
        `eventId ${eventId} has score events that are not undone`,
      );
    }
    if (
      event.result?.teamScore === teamScore &&
      event.result.opponentScore === opponentScore
    ) {
      return;
    }
    const reopenedGame = await readReopenedGame(context, event, gameState);
    const enteredScores = convertToSideScores(
      {teamScore, opponentScore},
      getTeamSide(event),
    );
    const finalGame = appendScoreEvent(
      reopenedGame.gameState,
      {kind: 'final', enteredScores},
      createChangeContext(context, event),
    );
    const seasonContext = await readSeasonContext(context, [gameState]);

    removeGameFromSeason(seasonContext, event, gameState);
    const result = addGameToSeason(seasonContext, event, finalGame.gameState);
    writeGame(context, mergeGameSnapshots(reopenedGame, finalGame));
    writeEventStatus(context, eventId, {status: 'final', result});
    if (context.now - event.end < NOTIFICATION_WINDOW_MS) {
      enqueueNotification(context, {
        kind: 'finalScore',
        event: summarizeEvent(event),
        result,
      });
    }
  },
);
