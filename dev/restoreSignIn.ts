import {signInWithEmailAndPassword} from 'firebase/auth';
import {
  createRecordStorage,
  getUserStorage,
} from '../src/services/recordStorage';
import type {RuntimeServices} from '../src/stores/appRuntime';
import {SELECTED_TEAM_KEY} from '../src/stores/teamSelectionStore';
import {TEST_PASSWORD} from './testLogins';

/** Puts a device in the state that it has after a test account signed in and opened `teamId`. */
export async function restoreSignIn(
  {firebase, storage, crashReporter}: RuntimeServices,
  email: string,
  teamId: string | null,
): Promise<void> {
  const {user} = await signInWithEmailAndPassword(
    firebase.auth,
    email,
    TEST_PASSWORD,
  );
  await getUserStorage(
    createRecordStorage(storage, crashReporter),
    user.uid,
  ).writeRecord(SELECTED_TEAM_KEY, teamId);
}
