import {DomainError} from '../../domain/common/errors';
import type {ErrorCode} from '../../domain/contract';

/** The code of the DomainError that `call` rejects with, or `null` if it resolves. */
export async function getErrorCode(
  call: Promise<unknown>,
): Promise<ErrorCode | null> {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.details.code;
    }
    throw error;
  }
}
