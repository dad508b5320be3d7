import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** Each user session opens a Firestore instance and terminates it, so no document outlives sign-out. */
  openFirestore(): Firestore;
  /** Any HTTP response from this URL shows that the connection passes traffic. */
  reachabilityUrl: string;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    functions: getFunctions(app),
    openFirestore: () => getFirestore(app),
    reachabilityUrl: 'https://firestore.googleapis.com/',
  };
}
