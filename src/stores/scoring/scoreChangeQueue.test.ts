import {HOME_POINT} from '../../../tests/support/localGame';
import {buildGameState} from '../../../tests/support/scoringFactories';
import {DomainError} from '../../../domain/common/errors';
import {
  createScoreChangeQueue,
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

function createTestQueue() {
  const callFunction = jest.fn().mockResolvedValue(undefined);
  const connection = {isOnline: true};
  let notifyOfReconnect = () => {};
  const queue = createScoreChangeQueue(callFunction, {
    getState: () => connection,
    onReconnect(listener) {
      notifyOfReconnect = listener;
      return () => {};
    },
  });
  return {
    queue,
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
    createTestQueue();
  callFunction.mockReturnValueOnce(new Promise(() => {}));

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentChangeIds()).toEqual(['change-0']);
});

test('a request without a response is sent again under the same changeId', async () => {
  const {callFunction, enqueueAtVersions, listSentChangeIds} =
    createTestQueue();
  callFunction.mockRejectedValueOnce(OFFLINE_ERROR);

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-0', 'change-1']);
});

test('a late response to a resent request does not confirm the next change', async () => {
  const {queue, callFunction, enqueueAtVersions} = createTestQueue();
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
  const {setOnline, enqueueAtVersions, listSentChangeIds} = createTestQueue();
  setOnline(false);
  enqueueAtVersions(0, 1);

  setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentChangeIds()).toEqual(['change-0', 'change-1']);
});

test('a conflict discards the changes that were computed from the refused one', async () => {
  const {queue, callFunction, enqueueAtVersions, listSentChangeIds} =
    createTestQueue();
  callFunction.mockRejectedValueOnce(CONFLICT_ERROR);

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0']);
  expect(listLocalUpdates(queue.getState(), EVENT_ID)).toEqual([]);
});

test('a confirmed change remains a local update', async () => {
  const {queue, enqueueAtVersions} = createTestQueue();

  enqueueAtVersions(0, 1);
  await jest.advanceTimersByTimeAsync(0);

  expect(listLocalUpdates(queue.getState(), EVENT_ID)).toMatchObject([
    {gameState: {version: 2}},
  ]);
});

test('a disposed queue sends nothing more', async () => {
  const {queue, enqueueAtVersions, listSentChangeIds} = createTestQueue();
  enqueueAtVersions(0, 1);

  queue.dispose();
  await jest.advanceTimersByTimeAsync(RESEND_INTERVAL_MS);

  expect(listSentChangeIds()).toEqual(['change-0']);
});
