import {
  HEARTBEAT_INTERVAL_MS,
  MAX_CONNECTION_GAP_MS,
} from '../../../domain/broadcasts/timeline';
import {DomainError} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import {buildDestination} from '../../../tests/support/streamingFactories';
import {createBroadcastStore, type BroadcastStore} from './broadcastStore';

const OFFLINE_ERROR = new DomainError('offline', 'no response');
const callFunction = jest.fn();
let store: BroadcastStore;

function startBroadcast() {
  return store.startBroadcast(
    buildDestination(),
    {title: 'Game', privacyStatus: 'unlisted', isMadeForKids: false},
    null,
  );
}

/** Forgets the earlier calls, and gives each later one a response that suits any broadcast callable. */
function restoreServer() {
  callFunction.mockReset().mockResolvedValue({
    ingestUrl: 'rtmps://ingest.example',
    streamKey: 'key',
    state: 'live',
  });
}

async function goLive() {
  await startBroadcast();
  store.handlePublisherEvent({type: 'connected'});
  restoreServer();
}

async function failWhileOffline() {
  await goLive();
  callFunction.mockRejectedValue(OFFLINE_ERROR);
  store.setInterruption('network', true);
  await jest.advanceTimersByTimeAsync(MAX_CONNECTION_GAP_MS + SECOND_MS);
  store.setInterruption('network', false);
  restoreServer();
}

function listCalledNames() {
  return callFunction.mock.calls.map(([callableName]) => callableName);
}

beforeEach(() => {
  jest.useFakeTimers();
  restoreServer();
  store = createBroadcastStore({
    teamId: 'team',
    eventId: 'game',
    callFunction,
    crashReporter: {recordError: jest.fn()},
    getServerTime: () => Date.now(),
  });
});

afterEach(() => {
  store.dispose();
  jest.useRealTimers();
});

test('a live broadcast sends a heartbeat at each interval', async () => {
  await goLive();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(listCalledNames()).toEqual([
    'sendBroadcastHeartbeat',
    'sendBroadcastHeartbeat',
  ]);
});

test('a lost heartbeat does not interrupt the video', async () => {
  await goLive();
  callFunction.mockRejectedValue(OFFLINE_ERROR);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(store.getState().recovery.phase).toBe('live');
});

test('a refused heartbeat stops the video', async () => {
  await goLive();
  callFunction.mockRejectedValue(
    new DomainError('featureDisabled', 'streaming is off'),
  );

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(store.getState()).toMatchObject({
    ingestTarget: null,
    recovery: {result: {outcome: 'endedRemotely'}},
  });
});

test('a failure while offline is reported once after the connection returns', async () => {
  await failWhileOffline();

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS);

  expect(callFunction.mock.calls).toMatchObject([
    ['endBroadcast', {finalState: 'failed'}],
  ]);
});

test('a restart ends the failed broadcast first', async () => {
  await failWhileOffline();

  await startBroadcast();

  expect(listCalledNames()).toEqual(['endBroadcast', 'startBroadcast']);
});

test('a start whose response was lost is ended on the server', async () => {
  callFunction.mockRejectedValueOnce(OFFLINE_ERROR);

  await expect(startBroadcast()).rejects.toBe(OFFLINE_ERROR);

  expect(listCalledNames()).toEqual(['startBroadcast', 'endBroadcast']);
});

test('leaving while the server prepares the broadcast ends it', async () => {
  const start = startBroadcast();

  store.dispose();
  await start;

  expect(listCalledNames()).toEqual(['startBroadcast', 'endBroadcast']);
});

test('a double tap on Start starts one broadcast', async () => {
  await Promise.all([startBroadcast(), startBroadcast()]);

  expect(listCalledNames()).toEqual(['startBroadcast']);
});
