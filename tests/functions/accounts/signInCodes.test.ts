import {randomUUID} from 'node:crypto';
import {signInWithCustomToken} from 'firebase/auth';
import {createApiClient, createApiUser} from '../../../dev/apiClient';
import {MINUTE_MS} from '../../../domain/common/time';
import {readDocument, writeDocuments} from '../../support/adminDatabase';
import {
  createEmailAddress,
  createIncorrectCode,
  getCodeRecordPath,
  receiveSignInCode,
  requestSignInCode,
  submitSignInCode,
} from '../../support/oneTimeCodes';
import {scanDatabase} from '../../support/scanDatabase';

const client = createApiClient();

function redeemCode(email: string, code: string) {
  return client.callFunction('redeemSignInCode', {email, code});
}

async function sendIncorrectAttempts(
  email: string,
  code: string,
  attemptCount: number,
) {
  for (let index = 0; index < attemptCount; index++) {
    await submitSignInCode(email, createIncorrectCode(code));
  }
}

describe('sendSignInCode', () => {
  test('responds alike for a known and an unknown address', async () => {
    const {email} = await createApiUser();

    const knownResponse = await client.callFunction('sendSignInCode', {email});
    const unknownResponse = await client.callFunction('sendSignInCode', {
      email: createEmailAddress(),
    });

    expect(knownResponse).toEqual(unknownResponse);
  });

  test('stores neither the code nor the address', async () => {
    const email = createEmailAddress();

    const code = await receiveSignInCode(email);

    expect(await scanDatabase(email, `"${code}"`)).toEqual([]);
  });

  test('makes the code valid for 10 minutes', async () => {
    const email = createEmailAddress();
    const requestedAt = Date.now();

    await receiveSignInCode(email);

    const record = await readDocument<{codeExpiresAt: number}>(
      getCodeRecordPath(email),
    );
    expect(record?.codeExpiresAt).toBeGreaterThanOrEqual(
      requestedAt + 10 * MINUTE_MS,
    );
    expect(record?.codeExpiresAt).toBeLessThanOrEqual(
      Date.now() + 10 * MINUTE_MS,
    );
  });

  test('reports an address that the SMTP server rejects', async () => {
    expect(await requestSignInCode(`${randomUUID()}@fieldlight.invalid`)).toBe(
      'mailAddressRejected',
    );
  });

  test('refuses a sixth code for one address, in any letter case', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index++) {
      await receiveSignInCode(email);
    }

    expect(await requestSignInCode(email.toUpperCase())).toBe('rateLimited');
  });

  test('refuses the 61st request of one caller, whatever the caller prepends to the header', async () => {
    const caller = randomUUID();
    const email = createEmailAddress();
    for (let index = 0; index < 60; index++) {
      await requestSignInCode(email, caller);
    }

    expect(
      await requestSignInCode(createEmailAddress(), `other, ${caller}`),
    ).toBe('rateLimited');
  });
});

describe('redeemSignInCode', () => {
  test('creates a verified account for an unknown address', async () => {
    const email = createEmailAddress();

    const {customToken} = await redeemCode(
      email,
      await receiveSignInCode(email),
    );

    const {user} = await signInWithCustomToken(
      createApiClient().auth,
      customToken,
    );
    expect(user).toMatchObject({email, emailVerified: true});
  });

  test('signs in to the existing account of the address', async () => {
    const {id, email} = await createApiUser();

    const {customToken} = await redeemCode(
      email,
      await receiveSignInCode(email),
    );

    const {user} = await signInWithCustomToken(
      createApiClient().auth,
      customToken,
    );
    expect(user.uid).toBe(id);
  });

  test('refuses an incorrect code', async () => {
    const email = createEmailAddress();
    const code = await receiveSignInCode(email);

    expect(await submitSignInCode(email, createIncorrectCode(code))).toBe(
      'codeIncorrect',
    );
  });

  test('refuses a code that was used', async () => {
    const email = createEmailAddress();
    const code = await receiveSignInCode(email);
    await redeemCode(email, code);

    expect(await submitSignInCode(email, code)).toBe('codeExpired');
  });

  test('refuses a code after codeExpiresAt', async () => {
    const email = createEmailAddress();
    const code = await receiveSignInCode(email);
    await writeDocuments({
      [getCodeRecordPath(email)]: {codeExpiresAt: Date.now() - 1},
    });

    expect(await submitSignInCode(email, code)).toBe('codeExpired');
  });

  test.each([
    [4, null],
    [5, 'codeExpired'],
  ])(
    'after %i incorrect attempts the correct code gives %s',
    async (attemptCount, expected) => {
      const email = createEmailAddress();
      const code = await receiveSignInCode(email);
      await sendIncorrectAttempts(email, code, attemptCount);

      expect(await submitSignInCode(email, code)).toBe(expected);
    },
  );

  test('refuses the 121st attempt of one caller across addresses', async () => {
    const caller = randomUUID();
    const email = createEmailAddress();
    const code = await receiveSignInCode(email);
    for (let index = 0; index < 120; index++) {
      await submitSignInCode(createEmailAddress(), code, caller);
    }

    expect(await submitSignInCode(email, code, caller)).toBe('rateLimited');
  });

  test('locks the address after 15 incorrect attempts across resends', async () => {
    const email = createEmailAddress();
    for (let index = 0; index < 3; index++) {
      await sendIncorrectAttempts(email, await receiveSignInCode(email), 4);
    }
    const code = await receiveSignInCode(email);
    await sendIncorrectAttempts(email, code, 3);

    expect(await submitSignInCode(email, code)).toBe('codesLocked');
  });
});
