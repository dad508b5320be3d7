import assert from 'node:assert';
import {createHmac, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {FUNCTIONS_BASE_URL} from '../../dev/config';
import type {ErrorDetails} from '../../domain/common/errors';
import type {
  CallableName,
  CallableRequest,
  ErrorCode,
} from '../../domain/contract';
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

/** The record's ID is the address's hash under the emulator's key. */
export function getCodeRecordPath(email: string): string {
  const {SIGN_IN_CODE_KEY: key} = parseEnv(
    readFileSync('functions/.secret.local', 'utf8'),
  ) as {SIGN_IN_CODE_KEY: string};
  return `signInCodes/${createHmac('sha256', key)
    .update(JSON.stringify([email]))
    .digest('hex')}`;
}

/**
 * Sends the header by which Google's front end identifies the caller, and resolves with the error code.
 * The default is a new caller, so that tests do not use up each other's rate limit.
 */
async function callFromAddress<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  forwardedFor: string = randomUUID(),
): Promise<ErrorCode | null> {
  const response = await fetch(`${FUNCTIONS_BASE_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': forwardedFor,
    },
    body: JSON.stringify({data: request}),
  });
  const {error}: {error?: {details?: ErrorDetails}} = await response.json();
  return error ? (error.details?.code ?? 'unexpected') : null;
}

export function requestSignInCode(email: string, forwardedFor?: string) {
  return callFromAddress('sendSignInCode', {email}, forwardedFor);
}

export function submitSignInCode(
  email: string,
  code: string,
  forwardedFor?: string,
) {
  return callFromAddress('redeemSignInCode', {email, code}, forwardedFor);
}

export async function receiveSignInCode(email: string): Promise<string> {
  assert.equal(await requestSignInCode(email), null);
  return readLatestCode(email);
}
