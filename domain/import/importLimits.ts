import {DomainError} from '../common/errors';
import {LIMITS} from '../common/limits';

const BYTES_PER_MEGABYTE = 1_000_000;

export function assertByteLimit(byteCount: number): void {
  if (byteCount > LIMITS.importFileBytes) {
    throw new DomainError(
      'importTooLarge',
      `byteCount ${byteCount} exceeds the limit of ${LIMITS.importFileBytes}`,
      {
        values: {limit: LIMITS.importFileBytes / BYTES_PER_MEGABYTE},
      },
    );
  }
}

export function assertRowLimit(rowCount: number): void {
  const limit = LIMITS.importRows;
  if (rowCount > limit) {
    throw new DomainError(
      'importTooManyRows',
      `rowCount ${rowCount} exceeds the limit of ${limit}`,
      {values: {limit}},
    );
  }
}
