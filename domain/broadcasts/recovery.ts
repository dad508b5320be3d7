import {SECOND_MS, type EpochMs} from '../common/time';
import {
  INITIAL_RECOVERY_STATE,
  isActivePhase,
  type BroadcastOutcome,
  type Interruption,
  type RecoveryEvent,
  type RecoveryState,
} from './recoveryState';
import {
  MAX_CONNECTION_GAP_COUNT,
  MAX_CONNECTION_GAP_MS,
  MAX_HIGHLIGHT_MARK_COUNT,
} from './timeline';

/** An encoder can drop an attempt without any event. */
export const ATTEMPT_TIMEOUT_MS = 10 * SECOND_MS;

/** An encoder closes its previous connection asynchronously, and needs this time to do so. */
export const RETRY_DELAY_MS = SECOND_MS;

function finishBroadcast(
  state: RecoveryState,
  outcome: BroadcastOutcome,
  now: EpochMs,
): RecoveryState {
  return {
    ...state,
    phase: 'finished',
    attemptStartedAt: null,
    deadline: null,
    result: {outcome, finishedAt: now},
  };
}

function finishActiveBroadcast(
  state: RecoveryState,
  outcome: BroadcastOutcome,
  now: EpochMs,
) {
  return isActivePhase(state.phase)
    ? finishBroadcast(state, outcome, now)
    : state;
}

function applyDeadline(state: RecoveryState, now: EpochMs): RecoveryState {
  if (state.deadline === null || now <= state.deadline) {
    return state;
  }
  return finishBroadcast(
    state,
    state.phase === 'connecting' ? 'connectionFailed' : 'connectionLost',
    now,
  );
}

function closeAttempt(state: RecoveryState, now: EpochMs): RecoveryState {
  if (state.attemptStartedAt === null) {
    return state;
  }
  const closedState = {
    ...state,
    attemptStartedAt: null,
    retryAt: now + RETRY_DELAY_MS,
  };
  if (state.phase !== 'live') {
    return closedState;
  }
  if (state.timeline.connectionGaps.length >= MAX_CONNECTION_GAP_COUNT) {
    return finishBroadcast(state, 'connectionLost', now);
  }
  return {
    ...closedState,
    phase: 'reconnecting',
    deadline: now + MAX_CONNECTION_GAP_MS,
    timeline: {...state.timeline, disconnectedAt: now},
  };
}

function applyConnection(state: RecoveryState, now: EpochMs): RecoveryState {
  if (state.attemptStartedAt === null || state.phase === 'live') {
    return state;
  }
  const {startedAt, disconnectedAt, connectionGaps} = state.timeline;
  return {
    ...state,
    phase: 'live',
    deadline: null,
    timeline: {
      ...state.timeline,
      startedAt: startedAt ?? now,
      disconnectedAt: null,
      connectionGaps:
        disconnectedAt === null
          ? connectionGaps
          : [...connectionGaps, {start: disconnectedAt, end: now}],
    },
  };
}

/** Starts an attempt that is due, or abandons one that has timed out. */
function advanceAttempt(state: RecoveryState, now: EpochMs): RecoveryState {
  const {phase, attemptStartedAt, interruptions, retryAt} = state;
  if (phase !== 'connecting' && phase !== 'reconnecting') {
    return state;
  }
  if (attemptStartedAt !== null) {
    return now - attemptStartedAt >= ATTEMPT_TIMEOUT_MS
      ? closeAttempt(state, now)
      : state;
  }
  return interruptions.length === 0 && now >= retryAt
    ? {...state, attemptStartedAt: now}
    : state;
}

function applyInterruption(
  state: RecoveryState,
  interruption: Interruption,
  isActive: boolean,
  now: EpochMs,
): RecoveryState {
  if (state.interruptions.includes(interruption) === isActive) {
    return state;
  }
  return isActive
    ? closeAttempt(
        {...state, interruptions: [...state.interruptions, interruption]},
        now,
      )
    : {
        ...state,
        interruptions: state.interruptions.filter(
          other => other !== interruption,
        ),
      };
}

function applyEncoderFailure(
  state: RecoveryState,
  now: EpochMs,
): RecoveryState {
  // The camera is expected to be unavailable during a call and in the background.
  const isCameraSuspended = state.interruptions.some(
    interruption => interruption !== 'network',
  );
  return isCameraSuspended || state.phase === 'finished'
    ? state
    : finishBroadcast(state, 'encoderFailed', now);
}

function addHighlightMark(state: RecoveryState, now: EpochMs): RecoveryState {
  const {phase, timeline} = state;
  if (
    phase !== 'live' ||
    timeline.highlightMarks.length >= MAX_HIGHLIGHT_MARK_COUNT
  ) {
    return state;
  }
  return {
    ...state,
    timeline: {...timeline, highlightMarks: [...timeline.highlightMarks, now]},
  };
}

/**
 * The broadcasting device's state machine. The deadline is checked before every event, because timers do
 * not run while the app is in the background. An event that changes nothing returns the same object.
 */
export function reduceRecovery(
  previousState: RecoveryState,
  recoveryEvent: RecoveryEvent,
  now: EpochMs,
): RecoveryState {
  const state = applyDeadline(previousState, now);
  const {phase, interruptions} = state;
  switch (recoveryEvent.type) {
    case 'reset':
      return {...INITIAL_RECOVERY_STATE, interruptions};
    case 'startRequested':
      return isActivePhase(phase)
        ? state
        : {...INITIAL_RECOVERY_STATE, interruptions, phase: 'preparing'};
    case 'prepared':
      return phase === 'preparing'
        ? advanceAttempt(
            {
              ...state,
              phase: 'connecting',
              deadline: now + MAX_CONNECTION_GAP_MS,
            },
            now,
          )
        : state;
    case 'clockTicked':
      return advanceAttempt(state, now);
    case 'connected':
      return applyConnection(state, now);
    case 'disconnected':
      return closeAttempt(state, now);
    case 'rejected':
      // A key that worked before is refused only while the ingest still holds the previous connection.
      return phase === 'connecting'
        ? finishBroadcast(state, 'keyRejected', now)
        : closeAttempt(state, now);
    case 'encoderFailed':
      return applyEncoderFailure(state, now);
    case 'interruptionChanged':
      return applyInterruption(
        state,
        recoveryEvent.interruption,
        recoveryEvent.isActive,
        now,
      );
    case 'highlightMarked':
      return addHighlightMark(state, now);
    case 'stopRequested':
      return finishActiveBroadcast(state, 'stopped', now);
    case 'endedByServer':
      return finishActiveBroadcast(state, 'endedRemotely', now);
    case 'failedByServer':
      return finishActiveBroadcast(state, 'connectionLost', now);
  }
}
