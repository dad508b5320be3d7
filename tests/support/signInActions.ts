import {TEST_PASSWORD} from '../../dev/testLogins';
import {readLatestCode} from './oneTimeCodes';
import type {TestApp} from './renderApp';

export async function signInByPassword(
  app: TestApp,
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await app.enterText('E-mail address', email);
  await app.enterText('Password', password);
  await app.pressControl('Sign in');
}

/** The code field appears only after the mail was sent. */
export async function enterMailedCode(
  app: TestApp,
  email: string,
): Promise<void> {
  await app.findByLabelText('Six-digit code');
  await app.enterText('Six-digit code', await readLatestCode(email));
}
