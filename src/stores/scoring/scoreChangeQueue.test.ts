import {createMemoryStorage} from '../../../dev/fakes/deviceFakes';
import {HOME_POINT} from '../../../tests/support/localGame';
import {buildGameState} from '../../../tests/support/scoringFactories';
import {DomainError} from '../../../domain/common/errors';
import {createRecordStorage} from '../../services/recordStorage';
import {
  loadScoreChangeQueue,
  listLocalUpdates,
  RESEND_INTERVAL_MS,
} from './scoreChangeQueue';

const EVENT_ID = 'game';
const OFFLINE_ERROR = new DomainError('offline', 'no response');
const CONFLICT_ERROR = new DomainError(
  'scoreConflict',
  'stale expectedVersion',
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const crashReporter = {recordError: jest.fn()};

async function loadTestQueue(
  storage = createRecordStorage(createMemoryStorage(), crashReporter),
) {
  const callFunction = jest.fn().mockResolvedValue(undefined);
  const connection = {isOnline: true};
  let notifyOfReconnect = () => {};
  const queue = await loadScoreChangeQueue(
    {callFunction, storage, crashReporter},
    {
      getState: () => connection,
      onReconnect(listener) {
        notifyOfReconnect = listener;
        return () => {};
      },
    },
  );
  return {
    queue,
    storage,
    callFunction,
    setOnline(isOnline: boolean) {
      connection.isOnline = isOnline;
      if (isOnline) {
        notifyOfReconnect();
      }
    },
    enqueueAtVersions(...expectedVersions: number[]) {
      for (const expectedVersion of expectedVersions) {
        queue.enqueueChange({
          request: {
            teamId: 'team',
            eventId: EVENT_ID,
            changeId: `change-${expectedVersion}`,
            expectedVersion,
            changedAt: 0,
            change: HOME_POINT,
          },
          update: {
            gameState: buildGameState({
              eventId: EVENT_ID,
              version: expectedVersion + 1,
            }),
            scoreEvents: [],
          },
        });
      }
    },
    listSentChangeIds: () =>
      callFunction.mock.calls.map(([, {changeId}]) => changeId),
  };
}

test('a change waits for the response to the previous one', async () => {
  const {callFunction, enqueueAtVersions, listSentChangeIds} =
    await loadTestQueue();
  callFunction.mockReturnValueOnce(new Promise(() => {}));

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentChangeIds()).toEqual(['change-0']);
});

test('a request without a response is sent again under the same changeId', async () => {
  const {callFunction, enqueueAtVersions, listSentChangeIds} =
    await loadTestQueue();
  callFunction.mockRejectedValueOnce(OFFLINE_ERROR);

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-0', 'change-1']);
});

test('a server error discards no change', async () => {
  const {callFunction, enqueueAtVersions, listSentChangeIds} =
    await loadTestQueue();
  callFunction.mockRejectedValueOnce(
    new DomainError('unexpected', 'status 500'),
  );

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-0', 'change-1']);
});

test('a late response to a resent request does not confirm the next change', async () => {
  const {queue, callFunction, enqueueAtVersions} = await loadTestQueue();
  callFunction
    .mockReturnValueOnce(
      new Promise<void>(resolve => setTimeout(resolve, RESEND_INTERVAL_MS + 1)),
    )
    .mockResolvedValueOnce(undefined)
    .mockReturnValueOnce(new Promise(() => {}));

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS + 1);

  expect(queue.getState().pendingChanges).toMatchObject([
    {request: {changeId: 'change-1'}},
  ]);
});

test('pending changes are sent at once on reconnect', async () => {
  const {setOnline, enqueueAtVersions, listSentChangeIds} =
    await loadTestQueue();
  setOnline(false);
  enqueueAtVersions(0, 1);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-1']);
});

test('a conflict discards the changes that were computed from the refused one', async () => {
  const {queue, callFunction, enqueueAtVersions, listSentChangeIds} =
    await loadTestQueue();
  callFunction.mockRejectedValueOnce(CONFLICT_ERROR);

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0']);
  expect(listLocalUpdates(queue.getState(), EVENT_ID)).toEqual([]);
});

test('a confirmed change remains a local update', async () => {
  const {queue, enqueueAtVersions} = await loadTestQueue();

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(0);

  expect(listLocalUpdates(queue.getState(), EVENT_ID)).toMatchObject([
    {gameState: {version: 2}},
  ]);
});

test('a disposed queue sends nothing more', async () => {
  const {queue, enqueueAtVersions, listSentChangeIds} = await loadTestQueue();
  enqueueAtVersions(0, 1);

  queue.dispose();
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0']);
});

test('pending changes are sent after a restart', async () => {
  const {queue, storage, setOnline, enqueueAtVersions} = await loadTestQueue();
  setOnline(false);
  enqueueAtVersions(0, 1);
  queue.dispose();

  const {listSentChangeIds} = await loadTestQueue(storage);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-1']);
});

describe('after a conflict', () => {
  async function loadRefusedQueue() {
    const testQueue = await loadTestQueue();
    testQueue.callFunction.mockRejectedValueOnce(CONFLICT_ERROR);
    testQueue.enqueueAtVersions(0, 1);
    await jest.advanceTimersByTimeAsync(0);
    return testQueue;
  }

  test('the next change leaves the error in the state', async () => {
    const {queue, enqueueAtVersions} = await loadRefusedQueue();

    enqueueAtVersions(5);

    expect(queue.getState().errorByEventId[EVENT_ID]).toBe(CONFLICT_ERROR);
  });

  test('a restart keeps the count of discarded changes', async () => {
    const {queue, storage} = await loadRefusedQueue();
    queue.dispose();

    const {queue: restartedQueue} = await loadTestQueue(storage);

    expect(restartedQueue.getState().discardedChangeCount).toBe(2);
  });
});
