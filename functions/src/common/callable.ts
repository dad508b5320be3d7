import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as z from 'zod';
import type {ResponseEnvelope} from '../../../domain/common/callable';
import {DomainError} from '../../../domain/common/errors';
import {
  requestSchemas,
  type CallableName,
  type CallableResponse,
  type ErrorCode,
  type ParsedRequest,
} from '../../../domain/contract';
import {authenticateCaller, type Caller} from './authentication';

export type CallableHandler<Name extends CallableName, Context> = (
  request: ParsedRequest<Name>,
  context: Context,
) => Promise<CallableResponse<Name>>;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  notMember: 'permission-denied',
  notPermitted: 'permission-denied',
  notFound: 'not-found',
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
};

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const result = requestSchemas[name].safeParse(data);
  if (!result.success) {
    throw new DomainError(
      'invalidRequest',
      `${name} request is invalid: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data as ParsedRequest<Name>;
}

/** A callable that needs no sign-in. It validates the request and sends a DomainError as `details`. */
export function createPublicCallable<Name extends CallableName>(
  name: Name,
  handleRequest: CallableHandler<Name, CallableRequest<unknown>>,
  options: CallableOptions = {},
) {
  return onCall(
    options,
    async (
      callableRequest,
    ): Promise<ResponseEnvelope<CallableResponse<Name>>> => {
      try {
        const response = await handleRequest(
          parseRequest(name, callableRequest.data),
          callableRequest,
        );
        return {response, serverTime: Date.now()};
      } catch (error) {
        if (error instanceof DomainError) {
          const status =
            STATUS_BY_ERROR_CODE[error.details.code] ?? 'failed-precondition';
          throw new HttpsError(status, error.message, error.details);
        }
        throw error;
      }
    },
  );
}

/** A callable for any signed-in user. */
export function createUserCallable<Name extends CallableName>(
  name: Name,
  handleRequest: CallableHandler<Name, Caller>,
  options?: CallableOptions,
) {
  return createPublicCallable(
    name,
    async (request, {auth}) =>
      handleRequest(request, await authenticateCaller(auth)),
    options,
  );
}
