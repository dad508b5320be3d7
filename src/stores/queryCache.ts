import isEqual from 'fast-deep-equal';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {DomainError} from '../../domain/common/errors';
import type {Unsubscribe} from '../services/deviceServices';
import type {QueryDescriptor} from '../services/firebase/queryDescriptor';
import {
  createQueryResultStorage,
  type QueryResult,
} from '../services/queryResultStorage';
import type {UserContext} from '../services/UserContext';
import {reuseUnchangedItems} from './reuseUnchangedItems';

export const MAX_CACHE_ENTRY_COUNT = 150;

export interface CacheEntry extends QueryResult {
  /** Whether a running listener has confirmed `documents` with the server. */
  isSynced: boolean;
  error: DomainError | null;
}

export type CacheEntries = Readonly<Record<string, CacheEntry>>;

/** Query results by key, kept current by shared listeners and stored on the device. */
export interface QueryCache extends StoreApi<CacheEntries> {
  subscribeToQuery(descriptor: QueryDescriptor): Unsubscribe;
  /** Doubles the query's limit, so that the total number of reads stays linear in the final limit. */
  loadMore(key: string): void;
  retryQuery(key: string): void;
  removeEntries(shouldRemove: (key: string) => boolean): void;
  /** Calls `listener` whenever a running listener changes or confirms an entry. */
  onServerResult(listener: () => void): Unsubscribe;
  dispose(): void;
}

interface Subscription {
  descriptor: QueryDescriptor;
  limit: number | undefined;
  subscriberCount: number;
  stopListener?: Unsubscribe;
}

export async function loadQueryCache({
  database,
  storage,
  crashReporter,
}: Pick<UserContext, 'storage' | 'crashReporter'> & {
  database: Pick<UserContext['database'], 'subscribeToQuery'>;
}): Promise<QueryCache> {
  const resultStorage = createQueryResultStorage(storage, crashReporter);
  const storedResults = await resultStorage.readResults();
  const store = createStore<CacheEntries>(() =>
    Object.fromEntries(
      storedResults.map(([key, result]) => [
        key,
        {...result, isSynced: false, error: null},
      ]),
    ),
  );
  const subscriptions = new Map<string, Subscription>();
  let isDisposed = false;

  function removeEntries(shouldRemove: (key: string) => boolean) {
    const removedKeys = Object.keys(store.getState()).filter(shouldRemove);
    if (removedKeys.length > 0) {
      const entries = {...store.getState()};
      removedKeys.forEach(key => delete entries[key]);
      store.setState(entries, true);
      resultStorage.removeResults(removedKeys);
    }
  }

  function evictOldestEntries() {
    const entries = Object.entries(store.getState());
    const excessCount = entries.length - MAX_CACHE_ENTRY_COUNT;
    if (excessCount > 0) {
      const evictedKeys = entries
        .filter(([key]) => !subscriptions.has(key))
        .sort(([, first], [, second]) => first.updatedAt - second.updatedAt)
        .slice(0, excessCount)
        .map(([key]) => key);
      removeEntries(key => evictedKeys.includes(key));
    }
  }

  function applyDocuments(
    {descriptor, limit}: Subscription,
    receivedDocuments: unknown[],
  ) {
    const previousEntry = store.getState()[descriptor.key];
    const documents = reuseUnchangedItems(
      previousEntry?.documents ?? [],
      receivedDocuments,
    );
    const hasMore = documents.length === limit;
    const isUnchanged =
      previousEntry?.documents === documents &&
      previousEntry.hasMore === hasMore;
    if (isUnchanged && previousEntry.isSynced) {
      return;
    }
    const result = {
      path: descriptor.path,
      documents,
      hasMore,
      updatedAt: Date.now(),
    };
    store.setState({
      [descriptor.key]: {...result, isSynced: true, error: null},
    });
    if (!descriptor.isTransient) {
      resultStorage.writeResult(descriptor.key, result);
    }
    evictOldestEntries();
  }

  function applyError(
    {descriptor: {key, path}}: Subscription,
    error: DomainError,
  ) {
    if (error.details.code === 'notPermitted') {
      removeEntries(entryKey => entryKey === key);
    } else {
      crashReporter.recordError(error);
    }
    const result = store.getState()[key] ?? {
      path,
      documents: [],
      hasMore: false,
      updatedAt: 0,
    };
    store.setState({[key]: {...result, isSynced: false, error}});
  }

  function updateEntry(key: string, changes: Partial<CacheEntry>) {
    const entry = store.getState()[key];
    if (entry) {
      store.setState({[key]: {...entry, ...changes}});
    }
  }

  function restartListener(subscription: Subscription) {
    const {descriptor, limit} = subscription;
    const entry = store.getState()[descriptor.key];
    if (entry?.error && entry.documents.length === 0) {
      // Without an entry, the query reads as loading again rather than as empty.
      removeEntries(key => key === descriptor.key);
    } else if (entry?.error) {
      updateEntry(descriptor.key, {error: null});
    }
    subscription.stopListener?.();
    subscription.stopListener = database.subscribeToQuery(
      {...descriptor, limit},
      documents => applyDocuments(subscription, documents),
      error => applyError(subscription, error),
    );
  }

  function releaseSubscription(subscription: Subscription) {
    subscription.subscriberCount -= 1;
    if (subscription.subscriberCount > 0 || isDisposed) {
      return;
    }
    const {key, isTransient} = subscription.descriptor;
    subscription.stopListener?.();
    subscriptions.delete(key);
    if (isTransient) {
      removeEntries(entryKey => entryKey === key);
    } else {
      updateEntry(key, {isSynced: false});
    }
  }

  return {
    ...store,
    removeEntries,
    onServerResult: listener =>
      store.subscribe((entries, previousEntries) => {
        const hasServerResult = Object.entries(entries).some(
          ([key, entry]) => entry.isSynced && entry !== previousEntries[key],
        );
        if (hasServerResult) {
          listener();
        }
      }),
    subscribeToQuery(descriptor) {
      const subscription = subscriptions.get(descriptor.key) ?? {
        descriptor,
        limit: descriptor.limit,
        subscriberCount: 0,
      };
      const needsListener =
        !subscription.stopListener ||
        !isEqual(subscription.descriptor, descriptor);
      subscriptions.set(descriptor.key, subscription);
      subscription.subscriberCount += 1;
      subscription.descriptor = descriptor;
      if (needsListener && !isDisposed) {
        restartListener(subscription);
      }
      // Deferred, so that a listener survives when one component replaces another in the same render.
      return () => queueMicrotask(() => releaseSubscription(subscription));
    },
    loadMore(key) {
      const subscription = subscriptions.get(key);
      const loadedCount = store.getState()[key]?.documents.length ?? 0;
      if (subscription?.limit && loadedCount >= subscription.limit) {
        subscription.limit = loadedCount * 2;
        restartListener(subscription);
      }
    },
    retryQuery(key) {
      const subscription = subscriptions.get(key);
      if (subscription) {
        restartListener(subscription);
      }
    },
    dispose() {
      isDisposed = true;
      subscriptions.forEach(subscription => subscription.stopListener?.());
      subscriptions.clear();
    },
  };
}
