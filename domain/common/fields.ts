import * as z from 'zod';
import type {ErrorCode} from '../contract';

const MAX_EPOCH_MS = Date.UTC(2100, 0, 1);

/** One Firestore path segment. It excludes `/` and the reserved form `__name__`. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

/** Parses blank text as `null`, because Firestore cannot store `undefined`. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform(text => text || null);
}

/** Options for `refine` that attach `errorCode` to the issue, on `field` when refining an object. */
export function createIssueOptions(errorCode: ErrorCode, field?: string) {
  const params: Record<string, string> = {errorCode};
  return {params, path: field ? [field] : []};
}
