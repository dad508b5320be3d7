import {useMemo} from 'react';
import {listReplayParts} from '../../../domain/media/mediaItems';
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
  const drafts = useDrafts();
  const games: ReviewGame[] = useMemo(
    () =>
      [...new Set(replays.map(({eventId}) => eventId))].map(eventId => ({
        eventId,
        replays: listReplayParts(
          replays.filter(replay => replay.eventId === eventId),
        ),
        draftCount: drafts.filter(draft => draft.eventId === eventId).length,
      })),
    [replays, drafts],
  );
  return {...queryStatus, games};
}
