import {applyScoreEvent, createInitialGameState} from './gameState';
import type {GameSnapshot, GameState, ScoreEvent, Side} from './models';
import {isScoredBySets, type GameFormat} from './sports';

/** An event that stands, with its later credits and deductions applied, and the state just after it. */
export type Play = ScoreEvent &
  Pick<GameState, 'homeScore' | 'awayScore' | 'periodLabel'>;

/** Whether the play or event adds `delta` points to `side`. */
export function isScoringPlay<Event extends ScoreEvent>(
  play: Event,
): play is Event & {side: Side; delta: number} {
  return play.side !== null && play.delta !== null && play.delta > 0;
}

/**
 * The events that are not undone, oldest first. Each credit and deduction is merged into the score that
 * it amends, and a score with no point left is dropped.
 */
export function listEffectiveEvents(
  scoreEvents: readonly ScoreEvent[],
): ScoreEvent[] {
  const activeEvents = scoreEvents
    .filter(({undone}) => !undone)
    .sort((first, second) => first.version - second.version);
  const eventById = new Map<string, ScoreEvent>();
  for (const scoreEvent of activeEvents) {
    const {amendedScoreEventId, kind, delta, playerId, actionType} = scoreEvent;
    if (!amendedScoreEventId) {
      eventById.set(scoreEvent.id, scoreEvent);
      continue;
    }
    const amendedEvent = eventById.get(amendedScoreEventId);
    if (amendedEvent) {
      const amendedFields =
        kind === 'action'
          ? {playerId, actionType}
          : {delta: (amendedEvent.delta ?? 0) + (delta ?? 0)};
      eventById.set(amendedScoreEventId, {...amendedEvent, ...amendedFields});
    }
  }
  return [...eventById.values()].filter(({delta}) => delta !== 0);
}

/** A game's plays, oldest first. A play has the `id` and `createdAt` of the original tap. */
export function listPlays(
  scoreEvents: readonly ScoreEvent[],
  format: GameFormat,
): Play[] {
  let gameState: GameState | undefined;
  return listEffectiveEvents(scoreEvents).map(scoreEvent => {
    gameState = applyScoreEvent(
      gameState ?? createInitialGameState(scoreEvent.eventId, format),
      // A play shows no player totals, and copying them for each event is slow for a large roster.
      {...scoreEvent, playerId: null, replacedPlayerId: null},
      format,
    );
    const {homeScore, awayScore, period, periodLabel} = gameState;
    return {...scoreEvent, homeScore, awayScore, period, periodLabel};
  });
}

/** The score that "−" takes a point from: the side's latest one among those in the displayed score. */
export function findDeductiblePlay(
  {gameState, scoreEvents}: GameSnapshot,
  side: Side,
  {sport}: GameFormat,
): ScoreEvent | undefined {
  return listEffectiveEvents(scoreEvents)
    .filter(
      play =>
        play.side === side &&
        (!isScoredBySets(sport) || play.period === gameState.period),
    )
    .pop();
}
