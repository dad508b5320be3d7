import type {EpochMs} from '../common/time';

export const EVENT_TYPES = ['game', 'practice', 'other'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export type EventStatus = 'scheduled' | 'live' | 'final' | 'cancelled';

/**
 * For `timeToBeDecided` and `allDay`, `start` is midnight of the first day in the team's zone and `end`
 * is midnight after the last day.
 */
export const EVENT_TIMINGS = ['timed', 'timeToBeDecided', 'allDay'] as const;
type EventTiming = (typeof EVENT_TIMINGS)[number];

/** A game's result from this team's side. Volleyball counts sets. */
export interface GameResult {
  teamScore: number;
  opponentScore: number;
}

export interface TeamEvent {
  id: string;
  teamId: string;
  type: EventType;
  title: string;
  opponent: string | null;
  start: EpochMs;
  end: EpochMs;
  timing: EventTiming;
  location: string | null;
  isHome: boolean | null;
  notes: string | null;
  /** How many minutes before `start` the players arrive. */
  arrivalMinutes: number | null;
  uniform: string | null;
  status: EventStatus;
  /** Set only while `status` is `final`. */
  result: GameResult | null;
  /** Shared by the occurrences of one weekly series. */
  seriesId: string | null;
  /** Identifies the source record of an imported event, so that a second import updates it. */
  importKey: string | null;
  /** The iCalendar SEQUENCE. It increases with each edit, cancellation and restoration. */
  sequence: number;
  updatedAt: EpochMs;
}

/** Which occurrences of a series an operation applies to: one, or one and all later ones. */
export const SERIES_SCOPES = ['single', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];
