import type {EpochMs} from '../common/time';
import {EMPTY_TIMELINE, type Timeline} from './timeline';

export type BroadcastPhase =
  'idle' | 'preparing' | 'connecting' | 'live' | 'reconnecting' | 'finished';

/** A condition under which the device cannot publish, so no attempt is made until it ends. */
export type Interruption = 'network' | 'capture' | 'background';

export type BroadcastOutcome =
  | 'stopped'
  | 'endedRemotely'
  | 'connectionLost'
  | 'connectionFailed'
  | 'keyRejected'
  | 'encoderFailed';

export interface RecoveryState {
  phase: BroadcastPhase;
  interruptions: Interruption[];
  /** When the current connection attempt began. While it is `null`, the publisher only previews. */
  attemptStartedAt: EpochMs | null;
  /** The earliest instant for the next attempt. */
  retryAt: EpochMs;
  /** The broadcast fails unless it is connected by this instant. */
  deadline: EpochMs | null;
  timeline: Timeline;
  /** Set in phase `finished`. */
  result: {outcome: BroadcastOutcome; finishedAt: EpochMs} | null;
}

export type RecoveryEvent =
  | {
      type:
        | 'startRequested'
        | 'prepared'
        | 'connected'
        | 'disconnected'
        | 'rejected'
        | 'encoderFailed'
        | 'clockTicked'
        | 'highlightMarked'
        | 'stopRequested'
        | 'endedByServer'
        | 'failedByServer'
        | 'reset';
    }
  | {
      type: 'interruptionChanged';
      interruption: Interruption;
      isActive: boolean;
    };

export const INITIAL_RECOVERY_STATE: RecoveryState = {
  phase: 'idle',
  interruptions: [],
  attemptStartedAt: null,
  retryAt: 0,
  deadline: null,
  timeline: EMPTY_TIMELINE,
  result: null,
};

/** Whether the server has created the broadcast, and the device is sending video or trying to. */
export function isPublishingPhase(phase: BroadcastPhase): boolean {
  return phase === 'connecting' || phase === 'live' || phase === 'reconnecting';
}

export function isActivePhase(phase: BroadcastPhase): boolean {
  return phase === 'preparing' || isPublishingPhase(phase);
}

export function isFailureOutcome(outcome: BroadcastOutcome): boolean {
  return outcome !== 'stopped' && outcome !== 'endedRemotely';
}
