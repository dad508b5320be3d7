import type {EpochMs} from '../common/time';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export type SideScores = Record<Side, number>;

export const ACTION_TYPES = [
  'goal',
  'point',
  'assist',
  'foul',
  'save',
  'substitution',
] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** A player's total per action. `goal` and `point` add up the score, and the others count plays. */
export type ActionTotals = Partial<Record<ActionType, number>>;

/** `id` equals `eventId`. A game has no document until its first change. */
export interface GameState {
  id: string;
  eventId: string;
  /**
   * `homeScore` and `awayScore` are the two numbers to display. In volleyball they are the current
   * set's points during play, and the sets won once the game is final.
   */
  homeScore: number;
  awayScore: number;
  period: number;
  /** True in the bottom of a baseball inning. */
  isBottomHalf: boolean;
  /** For example "2nd half", "Top 3rd" or "OT1". */
  periodLabel: string;
  /** The score made in each period, from period 1 to the current or the last scored period. */
  periodScores: SideScores[];
  /** By player ID. */
  playerTotals: Record<string, ActionTotals>;
  isFinal: boolean;
  /** The result that a coach or manager entered for a game that nobody scored. */
  enteredScores: SideScores | null;
  /** The latest event that is not undone, which the next undo reverses. */
  lastScoreEventId: string | null;
  /** Includes the undone events. */
  scoreEventCount: number;
  version: number;
  updatedAt: EpochMs;
}

/** After its creation, the only change to a game's event is that it becomes undone. */
export interface ScoreEvent {
  id: string;
  eventId: string;
  kind: 'score' | 'period' | 'action' | 'final';
  /** The side whose score changes. */
  side: Side | null;
  /** The points for `side` and for `playerId`, or the step for kind `period`. */
  delta: number | null;
  playerId: string | null;
  actionType: ActionType | null;
  period: number;
  /** The earlier score that this event credits to a player or deducts a point from. */
  amendedScoreEventId: string | null;
  /** The player who loses the credit that this event gives to `playerId`. */
  replacedPlayerId: string | null;
  /** Set on a `final` event that carries an entered result. */
  enteredScores: SideScores | null;
  /** `GameState.lastScoreEventId` before this event, so that an undo needs no query. */
  previousScoreEventId: string | null;
  /** The `GameState.version` that this event produced, which orders a game's events. */
  version: number;
  /** `null` after that user's account is deleted. */
  createdBy: string | null;
  /** The time of the scorekeeper's tap. */
  createdAt: EpochMs;
  undone: boolean;
  /** The `changeId` of the undo, by which a retry of it is recognized. */
  undoChangeId: string | null;
}

/** A game's state with some or all of its events. */
export interface GameSnapshot {
  gameState: GameState;
  scoreEvents: ScoreEvent[];
}

/** A player's totals in final games. `id` equals `playerId`. */
export interface PlayerStatistics {
  id: string;
  playerId: string;
  totalsByEventId: Record<string, ActionTotals>;
}
