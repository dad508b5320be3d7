import type {TeamEvent} from '../../../../domain/schedule/models';

/** The score graphic on a transparent 16:9 frame of the given width. */
// TODO: implement.
export function ScoreOverlay(_props: {event: TeamEvent; width: number}) {
  return null;
}
