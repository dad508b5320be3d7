import {createMemoryStorage} from '../../dev/fakes/deviceFakes';
import {HOUR_MS} from '../../domain/common/time';
import {createRecordStorage} from './recordStorage';
import {loadServerClock} from './serverClock';

const crashReporter = {recordError: jest.fn()};

jest.useFakeTimers();

test('a restarted clock applies the last known server offset', async () => {
  const storage = createRecordStorage(createMemoryStorage(), crashReporter);
  (await loadServerClock(storage, crashReporter)).recordServerTime(
    Date.now() + HOUR_MS,
    Date.now(),
  );

  const restartedClock = await loadServerClock(storage, crashReporter);

  expect(restartedClock.getTime()).toBe(Date.now() + HOUR_MS);
});

test('network delay does not move the clock', async () => {
  const clock = await loadServerClock(
    createRecordStorage(createMemoryStorage(), crashReporter),
    crashReporter,
  );

  clock.recordServerTime(Date.now() - 8000, Date.now() - 9000);

  expect(clock.getTime()).toBe(Date.now());
});

test('a device clock that runs ahead is corrected', async () => {
  const clock = await loadServerClock(
    createRecordStorage(createMemoryStorage(), crashReporter),
    crashReporter,
  );

  clock.recordServerTime(Date.now() - HOUR_MS - 100, Date.now() - 200);

  expect(clock.getTime()).toBe(Date.now() - HOUR_MS);
});
