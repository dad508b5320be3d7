import * as z from 'zod';
import {epochMsSchema} from '../common/fields';
import {SECOND_MS, type EpochMs} from '../common/time';

/** A longer interruption fails the broadcast. */
export const MAX_CONNECTION_GAP_MS = 30 * SECOND_MS;

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;

/** Covers the longest gap, and one heartbeat interval on each side of it. */
export const HEARTBEAT_TIMEOUT_MS =
  MAX_CONNECTION_GAP_MS + 2 * HEARTBEAT_INTERVAL_MS;

export const MAX_CONNECTION_GAP_COUNT = 500;
export const MAX_HIGHLIGHT_MARK_COUNT = 200;

/**
 * What the broadcasting device observed, in server time. Each report carries all of it, so a lost or
 * repeated report changes nothing.
 */
export const timelineSchema = z.strictObject({
  /** When video first reached the platform. */
  startedAt: epochMsSchema.nullable(),
  /** The start of the interruption that is in progress. */
  disconnectedAt: epochMsSchema.nullable(),
  connectionGaps: z
    .array(z.strictObject({start: epochMsSchema, end: epochMsSchema}))
    .max(MAX_CONNECTION_GAP_COUNT),
  highlightMarks: z.array(epochMsSchema).max(MAX_HIGHLIGHT_MARK_COUNT),
});

export type Timeline = z.output<typeof timelineSchema>;

export const EMPTY_TIMELINE: Timeline = {
  startedAt: null,
  disconnectedAt: null,
  connectionGaps: [],
  highlightMarks: [],
};

type StoredTimeline = Omit<Timeline, 'disconnectedAt'>;

/**
 * Adds the new entries of `report` to a broadcast's timeline. Instants are clamped to the broadcast's
 * lifetime, and a report that arrives out of order removes nothing.
 */
export function mergeTimeline(
  {
    createdAt,
    startedAt,
    connectionGaps,
    highlightMarks,
  }: StoredTimeline & {createdAt: EpochMs},
  report: Timeline,
  now: EpochMs,
): StoredTimeline {
  const clampInstant = (instant: EpochMs) =>
    Math.min(Math.max(instant, createdAt), now);
  const newGaps = report.connectionGaps
    .slice(connectionGaps.length)
    .map(({start, end}) => ({
      start: clampInstant(start),
      end: clampInstant(Math.max(start, end)),
    }));
  const newMarks = report.highlightMarks
    .slice(highlightMarks.length)
    .map(clampInstant);
  return {
    startedAt:
      startedAt ??
      (report.startedAt === null ? null : clampInstant(report.startedAt)),
    connectionGaps: [...connectionGaps, ...newGaps],
    highlightMarks: [...highlightMarks, ...newMarks],
  };
}

/** The last instant at which video reached the platform, according to a report received at `now`. */
export function getLastVideoTime(
  {disconnectedAt}: Timeline,
  now: EpochMs,
): EpochMs {
  return Math.min(disconnectedAt ?? now, now);
}

/** The length of the video that reached the platform up to `now`. */
export function getVideoDurationMs(timeline: Timeline, now: EpochMs): number {
  const {startedAt, connectionGaps} = timeline;
  const gapDurationMs = connectionGaps.reduce(
    (sum, {start, end}) => sum + end - start,
    0,
  );
  return startedAt === null
    ? 0
    : getLastVideoTime(timeline, now) - startedAt - gapDurationMs;
}
