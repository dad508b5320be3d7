import {FieldValue} from 'firebase-admin/firestore';
import type {GameResult, TeamEvent} from '../../../domain/schedule/models';
import {getSideScores} from '../../../domain/scoring/gameState';
import type {ActionTotals, GameState} from '../../../domain/scoring/models';
import {convertToResult, getGameOutcome} from '../../../domain/scoring/results';
import {getTeamSide} from '../../../domain/scoring/sides';
import {getTeamCollection, getTeamReference} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

const RECORD_FIELD_BY_OUTCOME = {
  win: 'record.wins',
  loss: 'record.losses',
  draw: 'record.draws',
} as const;

/** A transaction that knows who is on the roster, so that a removed player gets no statistics. */
export interface SeasonContext extends TeamTransaction {
  rosterPlayerIds: ReadonlySet<string>;
}

/** Reads only the players who have totals in `gameStates`. */
export async function readSeasonContext(
  context: TeamTransaction,
  gameStates: Iterable<GameState>,
): Promise<SeasonContext> {
  const players = getTeamCollection(context.team.id, 'players');
  const playerIds = new Set(
    [...gameStates].flatMap(({playerTotals}) => Object.keys(playerTotals)),
  );
  const references = [...playerIds].map(playerId => players.doc(playerId));
  // `getAll` throws for an empty list of references.
  const snapshots =
    references.length > 0
      ? await context.transaction.getAll(...references)
      : [];
  return {
    ...context,
    rosterPlayerIds: new Set(
      snapshots.filter(({exists}) => exists).map(({id}) => id),
    ),
  };
}

/** Uses an increment, because one transaction can count several games. */
function incrementRecord(
  {transaction, team}: TeamTransaction,
  result: GameResult,
  amount: number,
) {
  transaction.update(
    getTeamReference(team.id),
    RECORD_FIELD_BY_OUTCOME[getGameOutcome(result)],
    FieldValue.increment(amount),
  );
}

function writePlayerTotals(
  {transaction, team, rosterPlayerIds}: SeasonContext,
  playerId: string,
  eventId: string,
  totals: ActionTotals | FieldValue,
) {
  if (!rosterPlayerIds.has(playerId)) {
    return;
  }
  transaction.set(
    getTeamCollection(team.id, 'playerStatistics').doc(playerId),
    {id: playerId, playerId, totalsByEventId: {[eventId]: totals}},
    {merge: true},
  );
}

/** Counts a final game in the team's record and the players' statistics. It makes no read. */
export function addGameToSeason(
  context: SeasonContext,
  event: TeamEvent,
  gameState: GameState,
): GameResult {
  const result = convertToResult(getSideScores(gameState), getTeamSide(event));
  incrementRecord(context, result, 1);
  for (const [playerId, totals] of Object.entries(gameState.playerTotals)) {
    writePlayerTotals(context, playerId, event.id, totals);
  }
  return result;
}

/** Reverses `addGameToSeason` for an event that has a `result`. It makes no read. */
export function removeGameFromSeason(
  context: SeasonContext,
  event: TeamEvent,
  gameState: GameState,
): void {
  if (!event.result) {
    return;
  }
  incrementRecord(context, event.result, -1);
  for (const playerId of Object.keys(gameState.playerTotals)) {
    writePlayerTotals(context, playerId, event.id, FieldValue.delete());
  }
}
