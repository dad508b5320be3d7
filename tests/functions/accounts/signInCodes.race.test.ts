import {
  createEmailAddress,
  createIncorrectCode,
  receiveSignInCode,
  submitSignInCode,
} from '../../support/oneTimeCodes';

function redeemInParallel(email: string, code: string, requestCount: number) {
  return Promise.all(
    Array.from({length: requestCount}, () => submitSignInCode(email, code)),
  );
}

test('one code that is sent twice at once signs in once', async () => {
  const email = createEmailAddress();
  const code = await receiveSignInCode(email);

  const errorCodes = await redeemInParallel(email, code, 2);

  expect(new Set(errorCodes)).toEqual(new Set([null, 'codeExpired']));
});

test('only 5 of 7 parallel attempts are compared with the code', async () => {
  const email = createEmailAddress();
  const code = await receiveSignInCode(email);

  const errorCodes = await redeemInParallel(
    email,
    createIncorrectCode(code),
    7,
  );

  expect(
    errorCodes.filter(errorCode => errorCode === 'codeIncorrect'),
  ).toHaveLength(5);
});
