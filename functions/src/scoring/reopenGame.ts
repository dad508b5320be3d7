import {createTeamCallable} from '../common/teamTransaction';
import {
  readGame,
  readReopenedGame,
  readUnfinishedStatus,
  writeEventStatus,
  writeGame,
} from './gameDocuments';
import {readSeasonContext, removeGameFromSeason} from './seasonTotals';

/** Undoes "Final" or an entered result. A game that is not final is left as it is. */
export const reopenGame = createTeamCallable(
  'reopenGame',
  'manageResults',
  async ({eventId}, context) => {
    const {event, gameState} = await readGame(context, eventId);
    if (event.status !== 'final') {
      return;
    }
    const reopenedGame = await readReopenedGame(context, event, gameState);
    const status = await readUnfinishedStatus(
      context,
      event,
      reopenedGame.gameState,
    );
    const seasonContext = await readSeasonContext(context, [gameState]);

    removeGameFromSeason(seasonContext, event, gameState);
    writeGame(context, reopenedGame);
    writeEventStatus(context, eventId, {status, result: null});
  },
);
