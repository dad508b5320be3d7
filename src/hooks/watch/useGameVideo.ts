import type {WatchRoutes} from '../../navigation/routes/watchRoutes';

/** The VideoPlayer parameters for a game's live broadcast or published replay, if it has one. */
// TODO: implement.
export function useGameVideo(
  _eventId: string,
): WatchRoutes['VideoPlayer'] | null {
  return null;
}
