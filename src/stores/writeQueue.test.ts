import {createMemoryStorage} from '../../dev/fakes/deviceFakes';
import {DomainError} from '../../domain/common/errors';
import {HOUR_MS} from '../../domain/common/time';
import type {AvailabilityStatus} from '../../domain/availability/models';
import type {Write} from '../services/queuedWrites';
import {createRecordStorage} from '../services/recordStorage';
import {
  DELIVERED_RETENTION_MS,
  loadWriteQueue,
  MAX_ATTEMPT_COUNT,
  MAX_QUEUE_LENGTH,
} from './writeQueue';

jest.useFakeTimers();

function buildMessageWrite(body: string): Write {
  return {
    kind: 'message',
    teamId: 'hawks',
    targetId: body,
    payload: {clientId: body, body},
  };
}

function buildAvailabilityWrite(status: AvailabilityStatus): Write {
  return {
    kind: 'availability',
    teamId: 'hawks',
    targetId: 'game_maya',
    payload: {
      eventId: 'game',
      playerId: 'maya',
      status,
      note: null,
      changedAt: 1,
    },
  };
}

async function setUpQueue({
  isOnline = true,
  deviceStorage = createMemoryStorage(),
} = {}) {
  const crashReporter = {recordError: jest.fn()};
  const sendWrite = jest.fn<Promise<void>, [Write]>().mockResolvedValue();
  const storage = createRecordStorage(deviceStorage, crashReporter);
  const queue = await loadWriteQueue({
    storage,
    crashReporter,
    sendWrite,
    isOnline: () => isOnline,
  });
  const listSentTargets = async (elapsedMs = 0) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return sendWrite.mock.calls.map(([write]) => write.targetId);
  };
  return {queue, sendWrite, listSentTargets, deviceStorage};
}

test('a write is in the state before enqueueWrite resolves', async () => {
  const {queue} = await setUpQueue();

  void queue.enqueueWrite(buildMessageWrite('first'));

  expect(queue.getState().items).toMatchObject([
    {targetId: 'first', status: 'pending'},
  ]);
});

test('writes that were queued offline are sent in order after a restart', async () => {
  const {queue, deviceStorage} = await setUpQueue({isOnline: false});
  await queue.enqueueWrite(buildMessageWrite('zebra'));
  await queue.enqueueWrite(buildMessageWrite('apple'));

  const {listSentTargets} = await setUpQueue({deviceStorage});

  expect(await listSentTargets()).toEqual(['zebra', 'apple']);
});

test('an item of format version 1 is sent', async () => {
  const deviceStorage = createMemoryStorage();
  await deviceStorage.setItem(
    'fieldlight/queue/message/hawks/a1',
    '{"formatVersion":1,"data":{"kind":"message","teamId":"hawks","targetId":"a1","payload":{"clientId":"a1","body":"Hi"},"id":"message/hawks/a1","sequence":1,"enqueuedAt":1,"status":"pending","rejection":null}}',
  );

  const {sendWrite} = await setUpQueue({deviceStorage});

  expect(sendWrite).toHaveBeenCalledWith(
    expect.objectContaining({
      kind: 'message',
      payload: {clientId: 'a1', body: 'Hi'},
    }),
  );
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"data":{"kind":"mess'],
  [
    'no payload',
    '{"formatVersion":1,"data":{"kind":"message","teamId":"hawks","id":"a1","sequence":0,"enqueuedAt":1,"status":"pending"}}',
  ],
])('a stored item with %s is skipped', async (_title, json) => {
  const {queue, deviceStorage} = await setUpQueue({isOnline: false});
  await queue.enqueueWrite(buildMessageWrite('valid'));
  await deviceStorage.setItem('fieldlight/queue/message/hawks/a1', json);

  const {listSentTargets} = await setUpQueue({deviceStorage});

  expect(await listSentTargets()).toEqual(['valid']);
});

describe('a delivered write', () => {
  async function setUpDeliveredWrite() {
    const context = await setUpQueue();
    await context.queue.enqueueWrite(buildAvailabilityWrite('going'));
    await jest.advanceTimersByTimeAsync(0);
    return context;
  }

  test('is not sent again after a restart', async () => {
    const {deviceStorage} = await setUpDeliveredWrite();

    const {listSentTargets} = await setUpQueue({deviceStorage});

    expect(await listSentTargets()).toEqual([]);
  });

  test('stays across a restart while no server result arrives', async () => {
    const {deviceStorage} = await setUpDeliveredWrite();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const {queue} = await setUpQueue({deviceStorage});

    expect(queue.getState().items).toMatchObject([{status: 'delivered'}]);
  });

  test('does not remove its replacement when it expires', async () => {
    const {queue} = await setUpDeliveredWrite();
    queue.expireDeliveredItems();

    await queue.enqueueWrite(buildAvailabilityWrite('maybe'));
    await jest.advanceTimersByTimeAsync(DELIVERED_RETENTION_MS);

    expect(queue.getState().items).toMatchObject([
      {payload: {status: 'maybe'}},
    ]);
  });
});

test('a later write to the same target replaces the queued one', async () => {
  const {queue} = await setUpQueue({isOnline: false});
  await queue.enqueueWrite(buildAvailabilityWrite('going'));

  await queue.enqueueWrite(buildAvailabilityWrite('maybe'));

  expect(queue.getState().items).toMatchObject([{payload: {status: 'maybe'}}]);
});

test('a write that replaces one in flight is still sent', async () => {
  const {queue, sendWrite} = await setUpQueue();

  await Promise.all([
    queue.enqueueWrite(buildAvailabilityWrite('going')),
    queue.enqueueWrite(buildAvailabilityWrite('maybe')),
  ]);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendWrite.mock.lastCall).toMatchObject([{payload: {status: 'maybe'}}]);
});

test.each(['offline', 'unauthenticated', 'unexpected'] as const)(
  'a write that fails with %s is retried before the next one',
  async code => {
    const {queue, sendWrite, listSentTargets} = await setUpQueue();
    sendWrite.mockRejectedValueOnce(new DomainError(code, 'injected failure'));

    await queue.enqueueWrite(buildMessageWrite('first'));
    await queue.enqueueWrite(buildMessageWrite('second'));

    expect(await listSentTargets(1000)).toEqual(['first', 'first', 'second']);
  },
);

test('a write that gets no response is never given up', async () => {
  const {queue, sendWrite} = await setUpQueue();
  sendWrite.mockRejectedValue(new DomainError('offline', 'injected failure'));

  await queue.enqueueWrite(buildMessageWrite('first'));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(queue.getState().items).toMatchObject([{status: 'pending'}]);
});

test('a write that always causes a server error stops blocking later ones', async () => {
  const {queue, sendWrite} = await setUpQueue();
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
    sendWrite.mockRejectedValueOnce(new Error('injected failure'));
  }

  await queue.enqueueWrite(buildMessageWrite('first'));
  await queue.enqueueWrite(buildMessageWrite('second'));
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(queue.getState().items).toMatchObject([
    {status: 'rejected', payload: {body: 'first'}},
    {status: 'delivered'},
  ]);
});

test('flushQueue resends a write whose attempt has not settled', async () => {
  const {queue, sendWrite, listSentTargets} = await setUpQueue();
  sendWrite.mockReturnValueOnce(new Promise(() => {}));
  await queue.enqueueWrite(buildMessageWrite('first'));

  queue.flushQueue();

  expect(await listSentTargets()).toEqual(['first', 'first']);
});

describe('a write that the server refuses', () => {
  async function setUpRefusedWrite() {
    const context = await setUpQueue();
    context.sendWrite.mockRejectedValueOnce(
      new DomainError('featureDisabled', 'chat is disabled'),
    );
    await context.queue.enqueueWrite(buildMessageWrite('refused'));
    await jest.advanceTimersByTimeAsync(0);
    return context;
  }

  test('keeps its text and reason across a restart', async () => {
    const {deviceStorage} = await setUpRefusedWrite();

    const {queue} = await setUpQueue({deviceStorage});

    expect(queue.getState().items).toMatchObject([
      {
        status: 'rejected',
        rejection: {code: 'featureDisabled'},
        payload: {body: 'refused'},
      },
    ]);
  });

  test('does not block later writes', async () => {
    const {queue, listSentTargets} = await setUpRefusedWrite();

    await queue.enqueueWrite(buildMessageWrite('later'));

    expect(await listSentTargets()).toEqual(['refused', 'later']);
  });

  test('leaves the device storage when it is discarded', async () => {
    const {queue, deviceStorage} = await setUpRefusedWrite();

    queue.discardItem('message/hawks/refused');
    await jest.advanceTimersByTimeAsync(0);

    expect(await deviceStorage.getAllKeys()).toEqual([]);
  });
});

test('a full queue refuses a new write', async () => {
  const {queue} = await setUpQueue({isOnline: false});
  for (let index = 0; index < MAX_QUEUE_LENGTH; index += 1) {
    await queue.enqueueWrite(buildMessageWrite(`message-${index}`));
  }

  await expect(
    queue.enqueueWrite(buildMessageWrite('excess')),
  ).rejects.toMatchObject({details: {code: 'queueFull'}});
});
