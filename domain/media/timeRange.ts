import {clampValue} from '../common/clampValue';
import {MAX_HIGHLIGHT_DURATION_SEC, type TimeRange} from './models';

export function getEndSec({startSec, durationSec}: TimeRange): number {
  return startSec + durationSec;
}

export function createRange(startSec: number, endSec: number): TimeRange {
  return {startSec, durationSec: endSec - startSec};
}

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return (
    first.startSec < getEndSec(second) && second.startSec < getEndSec(first)
  );
}

/** Cuts `range` to the video and keeps at least one second. A `videoDurationSec` of 0 sets no upper bound. */
export function clampRange(
  range: TimeRange,
  videoDurationSec: number,
): TimeRange {
  const maxEndSec = videoDurationSec || Infinity;
  const startSec = clampValue(range.startSec, 0, maxEndSec - 1);
  return createRange(
    startSec,
    clampValue(getEndSec(range), startSec + 1, maxEndSec),
  );
}

/** Moves `range` as far as the video allows, without changing its duration. */
export function shiftRange(
  range: TimeRange,
  deltaSec: number,
  videoDurationSec: number,
): TimeRange {
  const {startSec, durationSec} = range;
  const maxStartSec = (videoDurationSec || Infinity) - durationSec;
  return {
    startSec: clampValue(startSec + deltaSec, 0, maxStartSec),
    durationSec,
  };
}

/** Sets one edge of `range`. The other edge follows where the duration would become invalid. */
export function trimRange(
  range: TimeRange,
  edge: 'start' | 'end',
  edgeSec: number,
  videoDurationSec: number,
): TimeRange {
  const requestedDurationSec =
    edge === 'start' ? getEndSec(range) - edgeSec : edgeSec - range.startSec;
  const isValid =
    requestedDurationSec >= 1 &&
    requestedDurationSec <= MAX_HIGHLIGHT_DURATION_SEC;
  const durationSec = isValid ? requestedDurationSec : range.durationSec;
  const startSec = edge === 'start' ? edgeSec : edgeSec - durationSec;
  return clampRange({startSec, durationSec}, videoDurationSec);
}
