import type {CrashReporter} from '../deviceServices';

// TODO: forward to the native Crashlytics module.
export const crashlyticsCrashReporter: CrashReporter = {
  recordError: error => console.error(error),
};
