import type {TeamEvent} from '../../../../domain/schedule/models';

/** Scorekeeping in one row, for the Go live screen. */
// TODO: implement.
export function CompactScoreControls(_props: {event: TeamEvent}) {
  return null;
}
