import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import {FUNCTIONS_BASE_URL} from '../../dev/config';
import type {ErrorDetails} from '../../domain/common/errors';
import type {ErrorCode} from '../../domain/contract';
import {readInbox} from './inbox';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 13)}@fieldlight.test`;
}

export function createIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function readLatestCode(email: string): Promise<string> {
  const code = (await readInbox(email)).at(-1)?.text.match(/\d{6}/)?.[0];
  assert(code, `the latest mail to ${email} has no code`);
  return code;
}

/**
 * Calls sendSignInCode with the header by which Google's front end identifies the caller. The default is
 * a new caller, so that tests do not use up each other's rate limit.
 */
export async function requestSignInCode(
  email: string,
  forwardedFor: string = randomUUID(),
): Promise<ErrorCode | null> {
  const response = await fetch(`${FUNCTIONS_BASE_URL}/sendSignInCode`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': forwardedFor,
    },
    body: JSON.stringify({data: {email}}),
  });
  const {error}: {error?: {details?: ErrorDetails}} = await response.json();
  return error ? (error.details?.code ?? 'unexpected') : null;
}

export async function receiveSignInCode(email: string): Promise<string> {
  assert.equal(await requestSignInCode(email), null);
  return readLatestCode(email);
}
