import NativeCrashReporter from '../../../../modules/crash-reporter/src/NativeCrashReporter';
import type {CrashReporter} from '../../deviceServices';
import {createCrashReport, createRedactedError} from './createCrashReport';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

function recordError(error: unknown) {
  const {name, message, frames} = createCrashReport(error);
  NativeCrashReporter.recordError(name, message, frames);
}

/** Starts reporting uncaught errors and unhandled rejections. Call it once. */
export function startCrashlyticsReporter(): CrashReporter {
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    recordError(error);
    // React Native turns a fatal error into a native crash, whose message Crashlytics also uploads.
    handleUncaughtError(createRedactedError(createCrashReport(error)), isFatal);
  });
  // React Native tracks rejections only in debug builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => recordError(error),
  });
  return {recordError};
}
