import {useMemo} from 'react';
import {isHighlight} from '../../../domain/media/mediaItems';
import type {Replay} from '../../../domain/media/models';
import {createAllReplaysQuery} from '../../services/queries/mediaQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';
import {useDrafts} from './useDrafts';

export interface ReviewGame {
  eventId: string;
  replays: Replay[];
  draftCount: number;
}

/** The games that have a replay, published or not, by their newest replay. */
export function useReviewGames() {
  const {documents: replays, ...queryStatus} = useQuery(
    createAllReplaysQuery(useTeam().team.id),
  );
  const newestDrafts = useDrafts();
  const games: ReviewGame[] = useMemo(() => {
    // An older game's replay can be a draft without being among the newest drafts.
    const drafts = [
      ...replays.filter(({published}) => !published),
      ...newestDrafts.filter(isHighlight),
    ];
    return [...new Set(replays.map(({eventId}) => eventId))].map(eventId => ({
      eventId,
      replays: replays.filter(replay => replay.eventId === eventId),
      draftCount: drafts.filter(draft => draft.eventId === eventId).length,
    }));
  }, [replays, newestDrafts]);
  return {...queryStatus, games};
}
