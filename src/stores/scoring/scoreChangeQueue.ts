import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  hasErrorCode,
  RETRYABLE_ERROR_CODES,
} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import type {CallableRequest} from '../../../domain/contract';
import type {GameSnapshot} from '../../../domain/scoring/models';
import {mergeGameSnapshots} from '../../../domain/scoring/scoreChanges';
import type {UserContext} from '../../services/UserContext';
import type {ConnectionStore} from '../connectionStore';

/** A request without a response after this time is sent again. The server applies it only once. */
export const RESEND_INTERVAL_MS = 4 * SECOND_MS;

const STORAGE_KEY = 'scoreChanges';

export interface PendingScoreChange {
  request: CallableRequest<'applyScoreChange'>;
  /** The reducer's result for `request`, which is shown before the server responds. */
  update: GameSnapshot;
}

/** The part of the state that is stored on the device. */
interface StoredState {
  /** Oldest first. */
  pendingChanges: PendingScoreChange[];
  /** The changes that were shown and then refused, until the user dismisses the notice. */
  discardedChangeCount: number;
}

interface ScoreChangeQueueState extends StoredState {
  /** The accepted changes, which a listener can deliver later than the response. */
  confirmedUpdateByEventId: Record<string, GameSnapshot>;
  /** Why the game's last change was refused. */
  errorByEventId: Record<string, unknown>;
}

/**
 * Sends score changes one at a time, so that each arrives at the version that the previous one produced.
 * It is stored on the device, so neither leaving the scoreboard nor a restart loses a tap.
 */
export interface ScoreChangeQueue extends StoreApi<ScoreChangeQueueState> {
  enqueueChange(change: PendingScoreChange): void;
  setError(eventId: string, error: unknown): void;
  dismissErrors(): void;
  dispose(): void;
}

export function listPendingChanges(
  {pendingChanges}: ScoreChangeQueueState,
  eventId: string,
): PendingScoreChange[] {
  return pendingChanges.filter(({request}) => request.eventId === eventId);
}

/** This device's confirmed and pending updates of one game, oldest first. */
export function listLocalUpdates(
  state: ScoreChangeQueueState,
  eventId: string,
): GameSnapshot[] {
  const confirmedUpdate = state.confirmedUpdateByEventId[eventId];
  const pendingUpdates = listPendingChanges(state, eventId).map(
    ({update}) => update,
  );
  return confirmedUpdate
    ? [confirmedUpdate, ...pendingUpdates]
    : pendingUpdates;
}

export async function loadScoreChangeQueue(
  {
    callFunction,
    storage,
    crashReporter,
  }: Pick<UserContext, 'callFunction' | 'storage' | 'crashReporter'>,
  connectionStore: Pick<ConnectionStore, 'getState' | 'onReconnect'>,
): Promise<ScoreChangeQueue> {
  const storedState = await storage.readRecord<StoredState>(STORAGE_KEY);
  const store = createStore<ScoreChangeQueueState>(() => ({
    pendingChanges: [],
    discardedChangeCount: 0,
    confirmedUpdateByEventId: {},
    errorByEventId: {},
    ...storedState,
  }));
  const stopStoringState = store.subscribe(
    ({pendingChanges, discardedChangeCount}) =>
      storage
        .writeRecord(STORAGE_KEY, {pendingChanges, discardedChangeCount})
        .catch(crashReporter.recordError),
  );
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  function setError(eventId: string, error: unknown) {
    store.setState(({errorByEventId}) => ({
      errorByEventId: {...errorByEventId, [eventId]: error},
    }));
  }

  function confirmChange({request: {eventId}, update}: PendingScoreChange) {
    store.setState(({pendingChanges, confirmedUpdateByEventId}) => ({
      pendingChanges: pendingChanges.slice(1),
      confirmedUpdateByEventId: {
        ...confirmedUpdateByEventId,
        [eventId]: mergeGameSnapshots(
          confirmedUpdateByEventId[eventId] ?? update,
          update,
        ),
      },
    }));
  }

  /** The game's later changes were computed from the refused one, so they are discarded with it. */
  function rejectChange(
    {request: {eventId}}: PendingScoreChange,
    error: unknown,
  ) {
    store.setState(state => ({
      pendingChanges: state.pendingChanges.filter(
        ({request}) => request.eventId !== eventId,
      ),
      discardedChangeCount:
        state.discardedChangeCount + listPendingChanges(state, eventId).length,
    }));
    setError(eventId, error);
  }

  async function sendChange(change: PendingScoreChange) {
    const error: unknown = await callFunction(
      'applyScoreChange',
      change.request,
    ).then(
      () => null,
      callError => callError,
    );
    if (hasErrorCode(error, 'unexpected')) {
      crashReporter.recordError(error);
    }
    const isAlreadySettled = store.getState().pendingChanges[0] !== change;
    if (
      isAlreadySettled ||
      RETRYABLE_ERROR_CODES.some(code => hasErrorCode(error, code))
    ) {
      return;
    }
    if (error) {
      rejectChange(change, error);
    } else {
      confirmChange(change);
    }
    sendOldestChange();
  }

  function sendOldestChange() {
    clearTimeout(resendTimer);
    const [change] = store.getState().pendingChanges;
    if (!change) {
      return;
    }
    resendTimer = setTimeout(sendOldestChange, RESEND_INTERVAL_MS);
    if (connectionStore.getState().isOnline) {
      void sendChange(change);
    }
  }

  const unsubscribeFromReconnect =
    connectionStore.onReconnect(sendOldestChange);
  sendOldestChange();

  return {
    ...store,
    setError,
    dismissErrors: () =>
      store.setState({errorByEventId: {}, discardedChangeCount: 0}),
    enqueueChange(change) {
      const {pendingChanges} = store.getState();
      store.setState({pendingChanges: [...pendingChanges, change]});
      if (pendingChanges.length === 0) {
        sendOldestChange();
      }
    },
    dispose() {
      unsubscribeFromReconnect();
      stopStoringState();
      clearTimeout(resendTimer);
      store.setState({pendingChanges: []});
    },
  };
}
