import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {Broadcast} from '../../../domain/broadcasts/models';
import {createTeamDocumentQuery} from '../../services/firebase/queryDescriptor';
import type {BroadcastStore} from '../../stores/streaming/broadcastStore';
import {useTeam} from '../contexts';
import {useDocument} from '../useQuery';

/** The server's record of this device's broadcast. The device stops publishing as soon as it has ended. */
export function useServerBroadcast(store: BroadcastStore): Broadcast | null {
  const {team} = useTeam();
  const broadcastId = useStore(store, state => state.broadcast?.id);
  const {data: broadcast} = useDocument(
    broadcastId
      ? {
          ...createTeamDocumentQuery(team.id, 'broadcasts', broadcastId),
          isTransient: true,
        }
      : null,
  );
  useEffect(() => {
    if (broadcast) {
      store.handleServerState(broadcast.id, broadcast.state);
    }
  }, [store, broadcast]);
  return broadcast;
}
