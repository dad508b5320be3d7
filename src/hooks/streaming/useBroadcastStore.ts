import {useCallback, useEffect} from 'react';
import {AppState} from 'react-native';
import {readBroadcastPreferences} from '../../services/streaming/broadcastPreferences';
import {getTeamStorage} from '../../services/UserContext';
import {createBroadcastStore} from '../../stores/streaming/broadcastStore';
import {useRuntime, useServices, useSession, useTeam} from '../contexts';
import {useDisposable} from '../useDisposable';

/**
 * The store of this device's broadcast of a game, with the last broadcast's choices, or `null` while they
 * load. Unmounting stops the broadcast.
 */
export function useBroadcastStore(eventId: string) {
  const teamId = useTeam().team.id;
  const {storage, callFunction, crashReporter} = useSession();
  const {serverClock, connectionStore} = useRuntime();
  const {connectivityMonitor} = useServices();

  const resources = useDisposable(
    useCallback(async () => {
      const preferences = await readBroadcastPreferences(
        getTeamStorage(storage, teamId),
      );
      const store = createBroadcastStore({
        teamId,
        eventId,
        callFunction,
        crashReporter,
        getServerTime: serverClock.getTime,
      });
      return {store, preferences, dispose: store.dispose};
    }, [storage, teamId, eventId, callFunction, crashReporter, serverClock]),
  );

  useEffect(() => {
    if (!resources) {
      return;
    }
    const {setInterruption, syncWithServer} = resources.store;
    // The device's network state counts, not the backend probe, which can time out behind the video.
    const unsubscribeFromNetwork = connectivityMonitor.subscribe(isAvailable =>
      setInterruption('network', !isAvailable),
    );
    const unsubscribeFromReconnect =
      connectionStore.onReconnect(syncWithServer);
    const appStateSubscription = AppState.addEventListener('change', appState =>
      setInterruption('background', appState === 'background'),
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [resources, connectivityMonitor, connectionStore]);

  return resources;
}
