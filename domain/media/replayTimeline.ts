import {SECOND_MS, type EpochMs} from '../common/time';
import type {Replay, TimeRange} from './models';
import {clampRange} from './timeRange';

/** A scorekeeper taps some seconds after the play, so a range starts well before the tap. */
const PRE_ROLL_SEC = 20;
const POST_ROLL_SEC = 5;

export type ReplayTimeline = Pick<
  Replay,
  'recordingStartedAt' | 'connectionGaps' | 'durationSec' | 'syncOffsetSec'
>;

/** The seconds of video that were recorded up to `instant`. It is negative before `recordingStartedAt`. */
export function getVideoOffsetSec(
  instant: EpochMs,
  recordingStartedAt: EpochMs,
  connectionGaps: Replay['connectionGaps'],
): number {
  const missingMs = connectionGaps.reduce(
    (sum, {start, end}) =>
      sum +
      Math.max(0, Math.min(end, instant) - Math.max(start, recordingStartedAt)),
    0,
  );
  return Math.round((instant - recordingStartedAt - missingMs) / SECOND_MS);
}

/**
 * The range around a tap at `instant`, before `syncOffsetSec` is applied. It is `null` if the replay
 * holds none of the seconds that led up to the tap.
 */
export function findTapRange(
  timeline: ReplayTimeline,
  instant: EpochMs,
): TimeRange | null {
  const {recordingStartedAt, connectionGaps, durationSec, syncOffsetSec} =
    timeline;
  if (recordingStartedAt === null) {
    return null;
  }
  const getOffsetSec = (offsetInstant: EpochMs) =>
    getVideoOffsetSec(offsetInstant, recordingStartedAt, connectionGaps);
  const startSec = getOffsetSec(instant - PRE_ROLL_SEC * SECOND_MS);
  const tapSec = getOffsetSec(instant);
  const isRecorded =
    startSec < tapSec &&
    tapSec + syncOffsetSec > 0 &&
    startSec + syncOffsetSec < durationSec;
  return isRecorded
    ? {startSec, durationSec: tapSec - startSec + POST_ROLL_SEC}
    : null;
}

/** Where a generated range lies in the video. */
export function applySyncOffset(
  {syncOffsetSec, durationSec}: ReplayTimeline,
  range: TimeRange,
): TimeRange {
  return clampRange(
    {...range, startSec: range.startSec + syncOffsetSec},
    durationSec,
  );
}

/** The usual range of a highlight whose play ends at `positionSec`. */
export function getRangeAround(
  positionSec: number,
  videoDurationSec: number,
): TimeRange {
  return clampRange(
    {
      startSec: Math.max(0, positionSec - PRE_ROLL_SEC),
      durationSec: PRE_ROLL_SEC + POST_ROLL_SEC,
    },
    videoDurationSec,
  );
}

interface Chapter<Play> {
  play: Play;
  startSec: number;
}

/** The plays that the replay shows, each with the offset from which to watch it. */
export function listChapters<Play extends {createdAt: EpochMs}>(
  timeline: ReplayTimeline,
  plays: readonly Play[],
): Chapter<Play>[] {
  return plays.flatMap(play => {
    const range = findTapRange(timeline, play.createdAt);
    return range
      ? {play, startSec: applySyncOffset(timeline, range).startSec}
      : [];
  });
}
