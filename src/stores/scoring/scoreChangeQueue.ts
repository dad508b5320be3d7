import {createStore, type StoreApi} from 'zustand/vanilla';
import {hasErrorCode} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import type {CallableRequest, CallFunction} from '../../../domain/contract';
import type {GameSnapshot} from '../../../domain/scoring/models';
import {mergeGameSnapshots} from '../../../domain/scoring/scoreChanges';
import type {ConnectionStore} from '../connectionStore';

/** A request without a response after this time is sent again. The server applies it only once. */
export const RESEND_INTERVAL_MS = 4 * SECOND_MS;

export interface PendingScoreChange {
  request: CallableRequest<'applyScoreChange'>;
  /** The reducer's result for `request`, which is shown before the server responds. */
  update: GameSnapshot;
}

interface ScoreChangeQueueState {
  /** Oldest first. */
  pendingChanges: PendingScoreChange[];
  /** The accepted changes, which a listener can deliver later than the response. */
  confirmedUpdateByEventId: Record<string, GameSnapshot>;
  /** Why the game's last change was refused. */
  errorByEventId: Record<string, unknown>;
}

/**
 * Sends score changes one at a time, so that each arrives at the version that the previous one produced.
 * It belongs to the session, so leaving the scoreboard loses no tap.
 */
export interface ScoreChangeQueue extends StoreApi<ScoreChangeQueueState> {
  enqueueChange(change: PendingScoreChange): void;
  /** `null` clears the game's error. */
  setError(eventId: string, error: unknown): void;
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

export function createScoreChangeQueue(
  callFunction: CallFunction,
  connectionStore: Pick<ConnectionStore, 'getState' | 'onReconnect'>,
): ScoreChangeQueue {
  const store = createStore<ScoreChangeQueueState>(() => ({
    pendingChanges: [],
    confirmedUpdateByEventId: {},
    errorByEventId: {},
  }));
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
    store.setState(({pendingChanges}) => ({
      pendingChanges: pendingChanges.filter(
        ({request}) => request.eventId !== eventId,
      ),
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
    const isAlreadySettled = store.getState().pendingChanges[0] !== change;
    if (isAlreadySettled || hasErrorCode(error, 'offline')) {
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

  return {
    ...store,
    setError,
    enqueueChange(change) {
      const {pendingChanges} = store.getState();
      store.setState({pendingChanges: [...pendingChanges, change]});
      setError(change.request.eventId, null);
      if (pendingChanges.length === 0) {
        sendOldestChange();
      }
    },
    dispose() {
      unsubscribeFromReconnect();
      clearTimeout(resendTimer);
      store.setState({pendingChanges: []});
    },
  };
}
