import {DomainError, hasErrorCode} from '../../domain/common/errors';
import type {Player} from '../../domain/roster/models';
import type {Membership} from '../../domain/teams/models';
import type {PhotoReference} from '../services/media/MediaStore';
import {createPlayersQuery} from '../services/queries/rosterQueries';
import {createOwnMembershipsQuery} from '../services/queries/teamQueries';
import type {UserSession} from './userSession';

function listPhotos(players: Player[]): PhotoReference[] {
  return players.flatMap(({id: playerId, teamId, photoKey}) =>
    photoKey ? {kind: 'photo', teamId, playerId, photoKey} : [],
  );
}

/**
 * Matches the device's photos to each roster that the server confirms, so that they show offline and a
 * removed one leaves every device. Returns a function that stops watching.
 */
export function watchPlayerPhotos({
  userId,
  queryCache,
  mediaStore,
  crashReporter,
}: UserSession): () => void {
  const membershipsKey = createOwnMembershipsQuery(userId).key;
  const syncedRosters = new WeakSet<unknown[]>();
  let isStopped = false;

  async function syncRoster(teamId: string, players: Player[]) {
    syncedRosters.add(players);
    try {
      await mediaStore.syncPhotos(teamId, listPhotos(players));
    } catch (error) {
      if (hasErrorCode(error, 'offline')) {
        // The next change of the cache retries.
        syncedRosters.delete(players);
      } else if (!isStopped && !(error instanceof DomainError)) {
        crashReporter.recordError(error);
      }
    }
  }

  const unsubscribe = queryCache.subscribe(entries => {
    const memberships = (entries[membershipsKey]?.documents ??
      []) as Membership[];
    for (const {teamId} of memberships) {
      const roster = entries[createPlayersQuery(teamId).key];
      if (roster?.isSynced && !syncedRosters.has(roster.documents)) {
        void syncRoster(teamId, roster.documents as Player[]);
      }
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
