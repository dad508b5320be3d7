import {useCallback, useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {DomainError} from '../../domain/common/errors';
import type {QueryDescriptor} from '../services/firebase/queryDescriptor';
import type {CacheEntries} from '../stores/queryCache';
import {useSession} from './contexts';

export interface QueryStatus {
  /** Whether there is no result yet, from the device or from the server. */
  isLoading: boolean;
  /** Whether the server has confirmed the result since the listener started. */
  isSynced: boolean;
  error: DomainError | null;
  retryQuery(): void;
}

export interface CollectionResult<Document> extends QueryStatus {
  documents: Document[];
  hasMore: boolean;
  loadMore(): void;
}

export interface DocumentResult<Document> extends QueryStatus {
  /** `null` while loading, and if the document does not exist. */
  data: Document | null;
}

const NO_DOCUMENTS: never[] = [];

/** Keeps the queries' cache entries current without rendering on their changes. */
export function useQuerySubscriptions(
  descriptors: readonly QueryDescriptor[],
): void {
  const {queryCache} = useSession();
  // Callers build descriptors on each render, so the effect depends on their content.
  const descriptorsJson = JSON.stringify(descriptors);
  useEffect(() => {
    const unsubscribes = (JSON.parse(descriptorsJson) as QueryDescriptor[]).map(
      queryCache.subscribeToQuery,
    );
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [queryCache, descriptorsJson]);
}

/** The stored result at once, then each server result. A `null` descriptor gives an empty result. */
export function useQuery<Document>(
  descriptor: QueryDescriptor<Document> | null,
): CollectionResult<Document> {
  const {queryCache} = useSession();
  const key = descriptor?.key;
  useQuerySubscriptions(descriptor ? [descriptor] : []);
  const entry = useStore(queryCache, entries =>
    key ? entries[key] : undefined,
  );
  return {
    documents: (entry?.documents ?? NO_DOCUMENTS) as Document[],
    hasMore: entry?.hasMore ?? false,
    isLoading: descriptor !== null && !entry,
    isSynced: entry?.isSynced ?? false,
    error: entry?.error ?? null,
    loadMore: useCallback(
      () => key && queryCache.loadMore(key),
      [queryCache, key],
    ),
    retryQuery: useCallback(
      () => key && queryCache.retryQuery(key),
      [queryCache, key],
    ),
  };
}

/** The documents of several queries, concatenated. */
export function useQueries<Document>(
  descriptors: readonly QueryDescriptor<Document>[],
): Pick<CollectionResult<Document>, 'documents' | 'isLoading'> {
  const {queryCache} = useSession();
  useQuerySubscriptions(descriptors);
  const results = useStore(
    queryCache,
    useShallow(entries => descriptors.map(({key}) => entries[key]?.documents)),
  );
  return useMemo(
    () => ({
      documents: results.flatMap(documents => documents ?? []) as Document[],
      isLoading: results.includes(undefined),
    }),
    [results],
  );
}

/** Finds a copy of the document in a cached list that is newer than the document's own entry. */
function findNewerCopy(entries: CacheEntries, documentPath: string): unknown {
  const separatorIndex = documentPath.lastIndexOf('/');
  const collectionPath = documentPath.slice(0, separatorIndex);
  const documentId = documentPath.slice(separatorIndex + 1);
  const ownUpdatedAt = entries[documentPath]?.updatedAt ?? 0;
  return Object.values(entries)
    .filter(
      ({path, updatedAt}) =>
        path === collectionPath && updatedAt > ownUpdatedAt,
    )
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .flatMap(({documents}) => documents as {id: string}[])
    .find(({id}) => id === documentId);
}

/** The device's copy of a document, if it has one. It starts no listener. */
export function useCachedDocument<Document>({
  path,
}: QueryDescriptor<Document>): Document | undefined {
  return useStore(
    useSession().queryCache,
    entries => findNewerCopy(entries, path) ?? entries[path]?.documents[0],
  ) as Document | undefined;
}

/** One document. Until the server responds, a cached list that holds the document supplies it. */
export function useDocument<Document>(
  descriptor: QueryDescriptor<Document> | null,
): DocumentResult<Document> {
  const {queryCache} = useSession();
  const {documents, isLoading, isSynced, error, retryQuery} =
    useQuery(descriptor);
  const newerCopy = useStore(queryCache, entries =>
    descriptor && !isSynced && !error
      ? (findNewerCopy(entries, descriptor.path) as Document | undefined)
      : undefined,
  );
  return {
    data: newerCopy ?? documents[0] ?? null,
    isLoading: isLoading && !newerCopy,
    isSynced,
    error,
    retryQuery,
  };
}
