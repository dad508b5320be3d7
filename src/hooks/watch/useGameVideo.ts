import {listReplayParts} from '../../../domain/media/mediaItems';
import type {WatchRoutes} from '../../navigation/routes/watchRoutes';
import {createGameReplaysQuery} from '../../services/queries/mediaQueries';
import {useTeam} from '../contexts';
import {useEvent} from '../schedule/useEvent';
import {useActiveBroadcasts} from '../streaming/useActiveBroadcasts';
import {useCurrentTime} from '../useCurrentTime';
import {useQuery} from '../useQuery';

/** The VideoPlayer parameters for a game's live broadcast or published replay, if it has one. */
export function useGameVideo(
  eventId: string,
): WatchRoutes['VideoPlayer'] | null {
  const {team} = useTeam();
  const {data: game} = useEvent(eventId);
  const now = useCurrentTime();
  const hasStarted =
    game !== null &&
    (game.status === 'live' || game.status === 'final' || game.start <= now);
  const broadcast = useActiveBroadcasts().documents.find(
    candidate => candidate.eventId === eventId && candidate.state === 'live',
  );
  const {documents: replays} = useQuery(
    hasStarted ? createGameReplaysQuery(team.id, eventId) : null,
  );
  if (broadcast) {
    return {broadcastId: broadcast.id};
  }
  return replays.length > 0
    ? {mediaItemIds: listReplayParts(replays).map(({id}) => id)}
    : null;
}
