import {createFakeConnectivityMonitor} from '../../dev/fakes/deviceFakes';
import {createConnectionStore} from './connectionStore';

jest.useFakeTimers();

const fetchMock = jest.spyOn(globalThis, 'fetch');

function respondToProbes() {
  fetchMock.mockResolvedValue(new Response(null, {status: 404}));
}

function ignoreProbes() {
  fetchMock.mockImplementation(
    (_url, options) =>
      new Promise((_resolve, reject) =>
        options?.signal?.addEventListener('abort', reject),
      ),
  );
}

function setUpStore() {
  const monitor = createFakeConnectivityMonitor();
  return {monitor, store: createConnectionStore(monitor, 'http://127.0.0.1/')};
}

beforeEach(respondToProbes);
afterEach(() => jest.clearAllTimers());

test('losing the network is offline at once', () => {
  const {monitor, store} = setUpStore();

  monitor.setNetworkAvailable(false);

  expect(store.getState().isOnline).toBe(false);
});

test('a network that passes no traffic is offline', async () => {
  const {store} = setUpStore();

  ignoreProbes();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(store.getState().isOnline).toBe(false);
});

test('one failed request is not an outage', async () => {
  const {store} = setUpStore();
  fetchMock.mockRejectedValueOnce(new TypeError('connection reset'));

  await store.probeConnection();

  expect(store.getState().isOnline).toBe(true);
});

test('the end of an outage is reported once, although earlier probes time out after it', async () => {
  const {store} = setUpStore();
  ignoreProbes();
  await jest.advanceTimersByTimeAsync(20_000);
  const handleReconnect = jest.fn();
  store.onReconnect(handleReconnect);

  respondToProbes();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(handleReconnect).toHaveBeenCalledTimes(1);
});

test('a healthy connection reports no reconnect', async () => {
  const {store} = setUpStore();
  const handleReconnect = jest.fn();
  store.onReconnect(handleReconnect);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(handleReconnect).not.toHaveBeenCalled();
});

test('no probe is sent in the background', async () => {
  const {store} = setUpStore();
  fetchMock.mockClear();

  store.setForeground(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
