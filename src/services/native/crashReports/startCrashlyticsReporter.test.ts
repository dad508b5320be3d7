import {inspect} from 'node:util';
import NativeCrashReporter from '../../../../modules/crash-reporter/src/NativeCrashReporter';
import {startCrashlyticsReporter} from './startCrashlyticsReporter';

jest.mock('../../../../modules/crash-reporter/src/NativeCrashReporter', () => ({
  recordError: jest.fn(),
}));

const error = new Error('no member dana@example.com', {cause: 'dana'});
const expectedArguments = ['Error', 'no member [e-mail]', []];

function startReporter() {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: {getGlobalHandler: () => defaultHandler, setGlobalHandler},
    HermesInternal: {enablePromiseRejectionTracker},
  });
  const crashReporter = startCrashlyticsReporter();
  return {
    crashReporter,
    defaultHandler,
    globalHandler: setGlobalHandler.mock.lastCall[0],
    rejectionTracker: enablePromiseRejectionTracker.mock.lastCall[0],
  };
}

afterEach(() => jest.clearAllMocks());

test('records a handled error in redacted form', () => {
  startReporter().crashReporter.recordError(error);

  expect(NativeCrashReporter.recordError).toHaveBeenCalledWith(
    ...expectedArguments,
  );
});

test('records an uncaught error', () => {
  startReporter().globalHandler(error, true);

  expect(NativeCrashReporter.recordError).toHaveBeenCalledWith(
    ...expectedArguments,
  );
});

test('records an unhandled rejection', () => {
  startReporter().rejectionTracker.onUnhandled(1, error);

  expect(NativeCrashReporter.recordError).toHaveBeenCalledWith(
    ...expectedArguments,
  );
});

test('passes a fatal error on to React Native without personal data', () => {
  const {globalHandler, defaultHandler} = startReporter();

  globalHandler(error, true);

  expect(defaultHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expect(inspect(defaultHandler.mock.lastCall)).not.toContain('dana');
});
