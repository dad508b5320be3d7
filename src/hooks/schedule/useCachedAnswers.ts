import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Availability} from '../../../domain/availability/models';
import {getTeamCollectionPath} from '../../../domain/paths';
import {useSession, useTeam} from '../contexts';

/**
 * The answers to `eventIds` in every cached result. It starts no listener. Offline, the Schedule's result
 * can hold a later answer than the one that was stored when the event was last open.
 */
export function useCachedAnswers(eventIds: readonly string[]): Availability[] {
  const collectionPath = getTeamCollectionPath(
    useTeam().team.id,
    'availability',
  );
  return useStore(
    useSession().queryCache,
    useShallow(entries =>
      Object.values(entries)
        .filter(({path}) => path === collectionPath)
        .flatMap(({documents}) => documents as Availability[])
        .filter(({eventId}) => eventIds.includes(eventId)),
    ),
  );
}
