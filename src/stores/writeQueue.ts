import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  DomainError,
  RETRYABLE_ERROR_CODES,
  type ErrorDetails,
} from '../../domain/common/errors';
import {SECOND_MS, type EpochMs} from '../../domain/common/time';
import type {CrashReporter} from '../services/deviceServices';
import type {Write, WriteKind} from '../services/queuedWrites';
import type {RecordStorage} from '../services/recordStorage';
import {readQueueItems} from './readQueueItems';

export const MAX_QUEUE_LENGTH = 2000;

const FIRST_RETRY_DELAY_MS = 0.5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** From this attempt, about two minutes in, an unexpected error rejects the item so that later ones are sent. */
export const MAX_ATTEMPT_COUNT = 10;

/** After one listener has a server result, the others have theirs within this time. */
export const DELIVERED_RETENTION_MS = 5 * SECOND_MS;

export type QueueItem<Kind extends WriteKind = WriteKind> = Write<Kind> & {
  id: string;
  sequence: number;
  enqueuedAt: EpochMs;
  status: 'pending' | 'delivered' | 'rejected';
  /** Why the server refused the write. It is set for status `rejected`. */
  rejection: ErrorDetails | null;
};

/** One user's unsent writes, stored on the device. Writes of one kind are sent one at a time, in order. */
export interface WriteQueue extends StoreApi<{items: QueueItem[]}> {
  /** Adds the write to the state synchronously, and resolves when it is stored on the device. */
  enqueueWrite(write: Write): Promise<void>;
  /** Sends the first pending write of each kind now, without waiting for an attempt that is in flight. */
  flushQueue(): void;
  retryItem(itemId: string): void;
  discardItem(itemId: string): void;
  /**
   * Call it on each server result. A delivered item is shown from the queue until then, because the
   * connection can drop between a write's response and the listener's report of it.
   */
  expireDeliveredItems(): void;
  dispose(): void;
}

interface WriteQueueDependencies {
  storage: RecordStorage;
  crashReporter: CrashReporter;
  isOnline(): boolean;
  sendWrite(write: Write): Promise<void>;
}

type Timer = ReturnType<typeof setTimeout>;

/** A send that is in flight or is waiting for its retry. */
interface Attempt {
  retryTimer?: Timer;
}

export function getQueueItemId({
  kind,
  teamId,
  targetId,
}: Pick<Write, 'kind' | 'teamId' | 'targetId'>): string {
  return `${kind}/${teamId}/${targetId}`;
}

function shouldRetry({code}: ErrorDetails, attemptNumber: number): boolean {
  return code === 'unexpected'
    ? attemptNumber < MAX_ATTEMPT_COUNT
    : RETRYABLE_ERROR_CODES.includes(code);
}

function getRetryDelayMs(attemptNumber: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptNumber - 1),
    MAX_RETRY_DELAY_MS,
  );
}

export async function loadWriteQueue({
  storage: userStorage,
  crashReporter,
  isOnline,
  sendWrite,
}: WriteQueueDependencies): Promise<WriteQueue> {
  const storage = userStorage.getNamespace('queue');
  const storedItems = await readQueueItems(storage, crashReporter);

  const store = createStore(() => ({items: storedItems}));
  const attemptByKind = new Map<WriteKind, Attempt>();
  const expiryTimerByItem = new Map<QueueItem, Timer>();
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  let isDisposed = false;

  const findItem = (itemId: string) =>
    store.getState().items.find(item => item.id === itemId);

  const isReplacedOrRemoved = (item: QueueItem) =>
    findItem(item.id)?.sequence !== item.sequence;

  function removeItem(itemId: string) {
    store.setState(({items}) => ({
      items: items.filter(item => item.id !== itemId),
    }));
    storage.removeRecords([itemId]).catch(crashReporter.recordError);
  }

  function setItemStatus(
    item: QueueItem,
    status: QueueItem['status'],
    rejection: ErrorDetails | null = null,
  ) {
    if (isReplacedOrRemoved(item)) {
      return;
    }
    const updatedItem = {...item, status, rejection};
    store.setState(({items}) => ({
      items: items.map(other => (other.id === item.id ? updatedItem : other)),
    }));
    storage.writeRecord(item.id, updatedItem).catch(crashReporter.recordError);
  }

  function expireDeliveredItems() {
    for (const item of store.getState().items) {
      if (item.status === 'delivered' && !expiryTimerByItem.has(item)) {
        expiryTimerByItem.set(
          item,
          setTimeout(() => expireItem(item), DELIVERED_RETENTION_MS),
        );
      }
    }
  }

  function expireItem(item: QueueItem) {
    expiryTimerByItem.delete(item);
    if (!isReplacedOrRemoved(item)) {
      removeItem(item.id);
    }
  }

  async function attemptSend(item: QueueItem): Promise<ErrorDetails | null> {
    try {
      await sendWrite(item);
      return null;
    } catch (error) {
      const failure: ErrorDetails =
        error instanceof DomainError ? error.details : {code: 'unexpected'};
      if (failure.code === 'unexpected' && !isDisposed) {
        crashReporter.recordError(error);
      }
      return failure;
    }
  }

  async function sendNextItem(kind: WriteKind, attemptNumber = 1) {
    clearTimeout(attemptByKind.get(kind)?.retryTimer);
    attemptByKind.delete(kind);
    const item = store
      .getState()
      .items.find(other => other.kind === kind && other.status === 'pending');
    if (!item || isDisposed || !isOnline()) {
      return;
    }

    const attempt: Attempt = {};
    attemptByKind.set(kind, attempt);
    const failure = await attemptSend(item);
    if (attemptByKind.get(kind) !== attempt) {
      return;
    }

    if (failure && shouldRetry(failure, attemptNumber)) {
      attempt.retryTimer = setTimeout(
        () => sendNextItem(kind, attemptNumber + 1),
        getRetryDelayMs(attemptNumber),
      );
      return;
    }
    setItemStatus(item, failure ? 'rejected' : 'delivered', failure);
    void sendNextItem(kind);
  }

  function flushQueue() {
    const kinds = new Set(store.getState().items.map(item => item.kind));
    kinds.forEach(kind => sendNextItem(kind));
  }

  flushQueue();

  return {
    ...store,
    flushQueue,
    expireDeliveredItems,
    discardItem: removeItem,
    async enqueueWrite(write) {
      const id = getQueueItemId(write);
      const otherItems = store.getState().items.filter(item => item.id !== id);
      if (otherItems.length >= MAX_QUEUE_LENGTH) {
        throw new DomainError(
          'queueFull',
          `write queue holds ${MAX_QUEUE_LENGTH} items`,
          {values: {limit: MAX_QUEUE_LENGTH}},
        );
      }
      const item: QueueItem = {
        ...write,
        id,
        sequence: ++lastSequence,
        enqueuedAt: Date.now(),
        status: 'pending',
        rejection: null,
      };
      store.setState({items: [...otherItems, item]});
      const storageUpdate = storage.writeRecord(id, item);
      if (!attemptByKind.has(write.kind)) {
        void sendNextItem(write.kind);
      }
      await storageUpdate;
    },
    retryItem(itemId) {
      const item = findItem(itemId);
      if (item && item.status !== 'delivered') {
        setItemStatus(item, 'pending');
        void sendNextItem(item.kind);
      }
    },
    dispose() {
      isDisposed = true;
      attemptByKind.forEach(attempt => clearTimeout(attempt.retryTimer));
      attemptByKind.clear();
      expiryTimerByItem.forEach(timer => clearTimeout(timer));
    },
  };
}
