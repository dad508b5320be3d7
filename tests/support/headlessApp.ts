import {signInWithEmailAndPassword} from 'firebase/auth';
import type {ApiUser} from '../../dev/apiClient';
import {createFakePushService} from '../../dev/fakes/createFakePushService';
import {TEST_PASSWORD} from '../../dev/testLogins';
import {createFirestoreMediaStore} from '../../src/services/media/createFirestoreMediaStore';
import {loadAppRuntime} from '../../src/stores/appRuntime';
import {loadUserSession} from '../../src/stores/userSession';
import type {TestDevice} from './testDevice';

export type HeadlessApp = Awaited<ReturnType<typeof startHeadlessApp>>;

/** Starts the app's real stores on `device`, without any screen. It signs `user` in if no one is. */
export async function startHeadlessApp(
  device: TestDevice,
  user: Pick<ApiUser, 'id' | 'email'>,
) {
  const firebase = await device.startFirebase();
  const reportedErrors: unknown[] = [];
  const runtime = await loadAppRuntime({
    firebase,
    storage: device.storage,
    secretStorage: device.secretStorage,
    connectivityMonitor: device.connectivityMonitor,
    crashReporter: {recordError: error => reportedErrors.push(error)},
    createMediaStore: createFirestoreMediaStore,
    createPushService: createFakePushService,
  });
  const signInUser = () =>
    signInWithEmailAndPassword(firebase.auth, user.email, TEST_PASSWORD);
  if (!runtime.authStore.getState().user) {
    await signInUser();
  }
  const session = await loadUserSession(runtime, user.id);
  return {
    runtime,
    session,
    reportedErrors,
    signInUser,
    listUnsentItems: () =>
      session.writeQueue
        .getState()
        .items.filter(item => item.status !== 'delivered'),
    async stopApp() {
      runtime.dispose();
      await session.dispose();
    },
  };
}
