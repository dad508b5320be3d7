import {
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import pTimeout from 'p-timeout';
import type {ResponseEnvelope} from '../../../domain/common/callable';
import {DomainError, type ErrorDetails} from '../../../domain/common/errors';
import {SECOND_MS, type EpochMs} from '../../../domain/common/time';
import type {CallableResponse, CallFunction} from '../../../domain/contract';

const CALL_TIMEOUT_MS = 60 * SECOND_MS;

function convertFunctionsError({
  code,
  message,
  details,
}: FunctionsError): DomainError {
  if (details) {
    const {code: errorCode, ...context} = details as ErrorDetails;
    return new DomainError(errorCode, message, context);
  }
  if (code === 'functions/unauthenticated') {
    return new DomainError('unauthenticated', message);
  }
  // The SDK appends the HTTP status to the message. Status 0 means that no response arrived.
  const hasNoResponse =
    code === 'functions/deadline-exceeded' || message.endsWith('[0]');
  return new DomainError(
    hasNoResponse ? 'offline' : 'unexpected',
    `${code}: ${message}`,
  );
}

/** Returns a typed caller whose every failure is a DomainError. */
export function createFunctionCaller(
  functions: Functions,
  onServerTime?: (serverTime: EpochMs, sentAt: EpochMs) => void,
): CallFunction {
  return async (name, request) => {
    const callable = httpsCallable<
      unknown,
      ResponseEnvelope<CallableResponse<typeof name>>
    >(functions, name);
    const sentAt = Date.now();
    // The SDK's own timeout starts only after it has obtained an ID token.
    const {data} = await pTimeout(
      callable(request).catch(error =>
        Promise.reject(convertFunctionsError(error)),
      ),
      CALL_TIMEOUT_MS,
      new DomainError(
        'offline',
        `${name} did not respond in ${CALL_TIMEOUT_MS} ms`,
      ),
    );
    onServerTime?.(data.serverTime, sentAt);
    return data.response;
  };
}
