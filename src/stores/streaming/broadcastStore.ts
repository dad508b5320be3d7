import {createStore, type StoreApi} from 'zustand/vanilla';
import type {BroadcastDetails} from '../../../domain/broadcasts/contract';
import type {BroadcastState} from '../../../domain/broadcasts/models';
import {reduceRecovery} from '../../../domain/broadcasts/recovery';
import {
  INITIAL_RECOVERY_STATE,
  isActivePhase,
  isFailureOutcome,
  isPublishingPhase,
  type Interruption,
  type RecoveryEvent,
  type RecoveryState,
} from '../../../domain/broadcasts/recoveryState';
import {HEARTBEAT_INTERVAL_MS} from '../../../domain/broadcasts/timeline';
import {hasErrorCode} from '../../../domain/common/errors';
import type {EpochMs} from '../../../domain/common/time';
import type {Destination} from '../../../domain/destinations/models';
import {createId} from '../../services/createId';
import {createBroadcastReporter} from '../../services/streaming/broadcastReporter';
import type {
  IngestTarget,
  PublisherEvent,
} from '../../services/streaming/StreamPublisher';
import type {UserContext} from '../../services/UserContext';

const TICK_INTERVAL_MS = 250;

export interface DeviceBroadcast {
  id: string;
  destination: Destination;
  details: BroadcastDetails;
}

interface BroadcastStoreState {
  recovery: RecoveryState;
  /** The broadcast that this device started last. */
  broadcast: DeviceBroadcast | null;
  /** It holds the stream key, so it exists only in memory and only until the broadcast finishes. */
  ingestTarget: IngestTarget | null;
  bitrateKbps: number | null;
}

export interface BroadcastStore extends StoreApi<BroadcastStoreState> {
  /** `facebookStreamKey` is `null` for YouTube. Rejects, and returns to phase `idle`, if the server refuses. */
  startBroadcast(
    destination: Destination,
    details: BroadcastDetails,
    facebookStreamKey: string | null,
  ): Promise<void>;
  dispatchEvent(recoveryEvent: RecoveryEvent): void;
  setInterruption(interruption: Interruption, isActive: boolean): void;
  handlePublisherEvent(publisherEvent: PublisherEvent): void;
  handleServerState(broadcastId: string, state: BroadcastState | null): void;
  /** Sends a heartbeat, or retries an end that did not reach the server. */
  syncWithServer(): void;
  dispose(): void;
}

interface BroadcastStoreOptions extends Pick<
  UserContext,
  'callFunction' | 'crashReporter'
> {
  teamId: string;
  eventId: string;
  getServerTime(): EpochMs;
}

/** Runs the recovery state machine for one game: it supplies the clock and keeps the server informed. */
export function createBroadcastStore(
  options: BroadcastStoreOptions,
): BroadcastStore {
  const {teamId, eventId, callFunction, getServerTime} = options;
  const reporter = createBroadcastReporter(options);
  const store = createStore<BroadcastStoreState>(() => ({
    recovery: INITIAL_RECOVERY_STATE,
    broadcast: null,
    ingestTarget: null,
    bitrateKbps: null,
  }));

  function dispatchEvent(recoveryEvent: RecoveryEvent) {
    const {recovery: previousRecovery, broadcast} = store.getState();
    const recovery = reduceRecovery(
      previousRecovery,
      recoveryEvent,
      getServerTime(),
    );
    if (recovery === previousRecovery) {
      return;
    }
    store.setState({recovery});
    if (
      broadcast &&
      recovery.result &&
      isPublishingPhase(previousRecovery.phase)
    ) {
      store.setState({ingestTarget: null, bitrateKbps: null});
      const finalState = isFailureOutcome(recovery.result.outcome)
        ? 'failed'
        : 'ended';
      reporter.reportEnd({
        teamId,
        broadcastId: broadcast.id,
        finalState,
        timeline: recovery.timeline,
      });
    } else if (
      isPublishingPhase(recovery.phase) &&
      recovery.timeline !== previousRecovery.timeline
    ) {
      syncWithServer();
    }
  }

  function handleServerState(
    broadcastId: string,
    state: BroadcastState | null,
  ) {
    const {broadcast, recovery} = store.getState();
    const isCurrent =
      broadcast?.id === broadcastId && isPublishingPhase(recovery.phase);
    if (isCurrent && (state === 'ended' || state === 'failed')) {
      dispatchEvent({type: `${state}ByServer`});
    }
  }

  function syncWithServer() {
    const {broadcast, recovery} = store.getState();
    if (broadcast && isPublishingPhase(recovery.phase)) {
      void reporter
        .sendHeartbeat({
          teamId,
          broadcastId: broadcast.id,
          timeline: recovery.timeline,
        })
        .then(state => handleServerState(broadcast.id, state));
    } else {
      reporter.retryPendingEnd();
    }
  }

  async function requestIngestTarget(
    {id: broadcastId, destination, details}: DeviceBroadcast,
    facebookStreamKey: string | null,
  ) {
    await reporter.sendPendingEnd();
    try {
      const request = {
        teamId,
        eventId,
        broadcastId,
        destinationId: destination.id,
        ...details,
      };
      const {ingestUrl, streamKey} = await callFunction(
        'startBroadcast',
        request,
      );
      return {ingestUrl, streamKey: streamKey ?? facebookStreamKey ?? ''};
    } catch (error) {
      // Only the response may have been lost, and the broadcast would then block the next start.
      if (hasErrorCode(error, 'offline')) {
        reporter.reportEnd({teamId, broadcastId, finalState: 'failed'});
      }
      throw error;
    }
  }

  function setInterruption(interruption: Interruption, isActive: boolean) {
    dispatchEvent({type: 'interruptionChanged', interruption, isActive});
  }

  const timers = [
    setInterval(() => dispatchEvent({type: 'clockTicked'}), TICK_INTERVAL_MS),
    setInterval(syncWithServer, HEARTBEAT_INTERVAL_MS),
  ];

  return {
    ...store,
    dispatchEvent,
    setInterruption,
    handleServerState,
    syncWithServer,
    async startBroadcast(destination, details, facebookStreamKey) {
      if (isActivePhase(store.getState().recovery.phase)) {
        return;
      }
      const broadcast = {id: createId(), destination, details};
      dispatchEvent({type: 'startRequested'});
      store.setState({broadcast});
      const ingestTarget = await requestIngestTarget(
        broadcast,
        facebookStreamKey,
      ).catch(error => {
        dispatchEvent({type: 'reset'});
        throw error;
      });
      if (store.getState().recovery.phase === 'preparing') {
        store.setState({ingestTarget});
        dispatchEvent({type: 'prepared'});
      } else {
        // The user left, or the encoder failed, while the server was creating the broadcast.
        reporter.reportEnd({teamId, broadcastId: broadcast.id});
      }
    },
    handlePublisherEvent(publisherEvent) {
      const {type} = publisherEvent;
      if (type === 'bitrateMeasured') {
        store.setState({bitrateKbps: publisherEvent.bitrateKbps});
      } else if (type === 'captureInterrupted' || type === 'captureResumed') {
        setInterruption('capture', type === 'captureInterrupted');
      } else {
        dispatchEvent({type});
      }
    },
    dispose() {
      timers.forEach(clearInterval);
      reporter.retryPendingEnd();
      dispatchEvent({type: 'stopRequested'});
    },
  };
}
