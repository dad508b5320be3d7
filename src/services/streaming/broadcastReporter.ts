import type {BroadcastState} from '../../../domain/broadcasts/models';
import {DomainError} from '../../../domain/common/errors';
import type {CallableRequest, ErrorCode} from '../../../domain/contract';
import type {UserContext} from '../UserContext';

/** The server answered, and will never again accept a report about this broadcast from this user. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'notFound',
  'notMember',
  'notPermitted',
  'featureDisabled',
];

/** The next report repeats everything, so these need no handling. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'unauthenticated'];

function hasAnyErrorCode(error: unknown, errorCodes: ErrorCode[]) {
  return (
    error instanceof DomainError && errorCodes.includes(error.details.code)
  );
}

/** Tells the server about a broadcast over a connection that can fail at any time. */
export function createBroadcastReporter({
  callFunction,
  crashReporter,
}: Pick<UserContext, 'callFunction' | 'crashReporter'>) {
  let pendingEndRequest: CallableRequest<'endBroadcast'> | null = null;

  function recordUnexpectedError(error: unknown) {
    if (!hasAnyErrorCode(error, TRANSIENT_ERROR_CODES)) {
      crashReporter.recordError(error);
    }
  }

  /** Rejects if the end of the previous broadcast still cannot be delivered. */
  async function sendPendingEnd(): Promise<void> {
    const request = pendingEndRequest;
    if (!request) {
      return;
    }
    try {
      await callFunction('endBroadcast', request);
    } catch (error) {
      if (!hasAnyErrorCode(error, PERMANENT_ERROR_CODES)) {
        throw error;
      }
    }
    if (pendingEndRequest === request) {
      pendingEndRequest = null;
    }
  }

  function retryPendingEnd(): void {
    sendPendingEnd().catch(recordUnexpectedError);
  }

  return {
    sendPendingEnd,
    retryPendingEnd,
    reportEnd(request: CallableRequest<'endBroadcast'>): void {
      pendingEndRequest = request;
      retryPendingEnd();
    },
    /** Resolves with the broadcast's state on the server, or `null` if the server did not answer. */
    async sendHeartbeat(
      request: CallableRequest<'sendBroadcastHeartbeat'>,
    ): Promise<BroadcastState | null> {
      try {
        return (await callFunction('sendBroadcastHeartbeat', request)).state;
      } catch (error) {
        if (hasAnyErrorCode(error, PERMANENT_ERROR_CODES)) {
          return 'ended';
        }
        recordUnexpectedError(error);
        return null;
      }
    },
  };
}
