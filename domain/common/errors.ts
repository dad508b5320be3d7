import type {ErrorCode} from '../contract';

export type CommonErrorCode =
  | 'offline'
  | 'unauthenticated'
  | 'notMember'
  | 'notPermitted'
  | 'featureDisabled'
  | 'notFound'
  | 'invalidRequest'
  | 'rateLimited'
  | 'queueFull'
  | 'unexpected';

/** The serializable part of an error. The app maps `code` to the text that the user sees. */
export interface ErrorDetails {
  code: ErrorCode;
  /** The form field that the error belongs to. */
  field?: string;
  /** Values to interpolate into the user-facing text, such as `limit`. */
  values?: Record<string, string | number>;
}

/** An expected failure. `message` is technical and is never shown to a user. */
export class DomainError extends Error {
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    context: Omit<ErrorDetails, 'code'> = {},
  ) {
    super(message);
    this.name = 'DomainError';
    this.details = {code, ...context};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof DomainError && error.details.code === code;
}

/** Failures that do not mean a refusal, so a queued request is kept and sent again. */
export const RETRYABLE_ERROR_CODES: readonly ErrorCode[] = [
  'offline',
  'unauthenticated',
  'rateLimited',
  'unexpected',
];
