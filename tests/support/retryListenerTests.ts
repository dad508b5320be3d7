// The Firestore emulator has two faults when a listener is added while a commit is in progress:
// - The listener never receives that commit. If the commit created its document, a reconnect does not help.
// - The stream carries a corrupt gRPC frame, after which the SDK backs off for about a minute:
//   https://github.com/firebase/firebase-tools/issues/8654
// A test that depends on listeners therefore runs again after a failure, which is still logged.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
