import type {TeamEvent} from '../../../domain/schedule/models';
import {useCurrentTime} from '../useCurrentTime';

/** The events that get a card above the list: each live game, or else the next event. */
export function useFeaturedEvents(upcomingEvents: readonly TeamEvent[]) {
  const now = useCurrentTime();
  const liveGames = upcomingEvents.filter(({status}) => status === 'live');
  const nextEvent = upcomingEvents.find(
    ({status, end}) => status === 'scheduled' && end > now,
  );
  return {liveGames, nextEvent: liveGames.length > 0 ? undefined : nextEvent};
}
