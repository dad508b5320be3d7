// The Firestore emulator loses a commit for a listener that is added while that commit is in progress.
// A test that depends on listeners therefore runs again after a failure, which is still logged.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
