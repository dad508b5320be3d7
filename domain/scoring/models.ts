import type {EpochMs} from '../common/time';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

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
  homeScore: number;
  awayScore: number;
  period: number;
  /** For example "2nd half", "Top 3rd" or "OT1". */
  periodLabel: string;
  /** The score made in each period, from period 1. */
  periodScores: Record<Side, number>[];
  /** By player ID. */
  playerTotals: Record<string, ActionTotals>;
  isFinal: boolean;
  version: number;
  updatedAt: EpochMs;
}

export interface ScoreEvent {
  id: string;
  eventId: string;
  kind: 'score' | 'period' | 'action' | 'final';
  side: Side | null;
  /** The change of `side`'s score, or of the period for kind `period`. */
  delta: number | null;
  playerId: string | null;
  actionType: ActionType | null;
  period: number;
  /** The `GameState.version` that this event produced, which orders a game's events. */
  version: number;
  /** `null` after that user's account is deleted. */
  createdBy: string | null;
  createdAt: EpochMs;
  undone: boolean;
}

/** A player's totals in final games. `id` equals `playerId`. */
export interface PlayerStatistics {
  id: string;
  playerId: string;
  totalsByEventId: Record<string, ActionTotals>;
}
