import {createMemoryStorage} from '../../dev/fakes/deviceFakes';
import {DomainError} from '../../domain/common/errors';
import type {Database} from '../services/firebase/database';
import {
  createTeamQuery,
  type QueryDescriptor,
} from '../services/firebase/queryDescriptor';
import {MAX_STORED_DOCUMENTS_PER_QUERY} from '../services/queryResultStorage';
import {createRecordStorage} from '../services/recordStorage';
import {loadQueryCache, MAX_CACHE_ENTRY_COUNT} from './queryCache';

const QUERY = createTeamQuery('hawks', 'players', 'all', {limit: 2});

interface FakeListener {
  descriptor: QueryDescriptor;
  onDocuments(documents: unknown[]): void;
  onError(error: DomainError): void;
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function setUpCache(deviceStorage = createMemoryStorage()) {
  const listeners = new Set<FakeListener>();
  const subscribeToQuery: Database['subscribeToQuery'] = (
    descriptor,
    onDocuments,
    onError,
  ) => {
    const listener: FakeListener = {descriptor, onDocuments, onError};
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const crashReporter = {recordError: jest.fn()};
  const cache = await loadQueryCache({
    database: {subscribeToQuery},
    crashReporter,
    storage: createRecordStorage(deviceStorage, crashReporter),
  });
  async function emitDocuments(...documents: object[]) {
    listeners.forEach(listener => listener.onDocuments(documents));
    await flushPromises();
  }
  return {
    cache,
    listeners,
    emitDocuments,
    deviceStorage,
    getDocuments: () => cache.getState()[QUERY.key]?.documents,
  };
}

test('subscribers of one query share a listener', async () => {
  const {cache, listeners} = await setUpCache();

  cache.subscribeToQuery(QUERY);
  cache.subscribeToQuery({...QUERY});

  expect(listeners.size).toBe(1);
});

test('the listener stops with its last subscriber', async () => {
  const {cache, listeners} = await setUpCache();
  const unsubscribes = [
    cache.subscribeToQuery(QUERY),
    cache.subscribeToQuery(QUERY),
  ];

  unsubscribes.forEach(unsubscribe => unsubscribe());
  await flushPromises();

  expect(listeners.size).toBe(0);
});

test('a result is available after a restart, before any listener starts', async () => {
  const {cache, emitDocuments, deviceStorage} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'});

  const {getDocuments} = await setUpCache(deviceStorage);

  expect(getDocuments()).toEqual([{id: 'maya'}]);
});

test.each([
  [
    'format version 1',
    '{"formatVersion":1,"data":{"path":"teams/hawks/players","documents":[{"id":"maya"}],"hasMore":false,"updatedAt":1}}',
    [{id: 'maya'}],
  ],
  ['truncated JSON', '{"formatVersion":1,"data":{"path":"te', undefined],
  [
    'a wrong shape',
    '{"formatVersion":1,"data":{"path":"teams/hawks/players","documents":7}}',
    undefined,
  ],
])(
  'a stored result with %s opens without an error',
  async (_title, json, expectedDocuments) => {
    const deviceStorage = createMemoryStorage();
    await deviceStorage.setItem(
      'fieldlight/cache/teams/hawks/players?all',
      json,
    );

    const {getDocuments} = await setUpCache(deviceStorage);

    expect(getDocuments()).toEqual(expectedDocuments);
  },
);

test('a cache that cannot be read is cleared', async () => {
  const {cache, emitDocuments, deviceStorage} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'});
  jest
    .spyOn(deviceStorage, 'getMany')
    .mockRejectedValue(new Error('row is too big'));

  await setUpCache(deviceStorage);

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

test('a transient result is not stored', async () => {
  const {cache, emitDocuments, deviceStorage} = await setUpCache();
  cache.subscribeToQuery({...QUERY, isTransient: true});

  await emitDocuments({id: 'maya'});

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

test('an unchanged document keeps its identity when another one changes', async () => {
  const {cache, emitDocuments, getDocuments} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'}, {id: 'noor', number: 1});
  const unchangedDocument = getDocuments()?.[0];

  await emitDocuments({id: 'maya'}, {id: 'noor', number: 2});

  expect(getDocuments()?.[0]).toBe(unchangedDocument);
});

test('loadMore doubles the limit of a full page', async () => {
  const {cache, listeners, emitDocuments} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'}, {id: 'noor'});

  cache.loadMore(QUERY.key);

  expect([...listeners].map(listener => listener.descriptor.limit)).toEqual([
    4,
  ]);
});

test('a denied query removes its stored result', async () => {
  const {cache, listeners, emitDocuments, deviceStorage} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'});

  listeners.forEach(listener =>
    listener.onError(new DomainError('notPermitted', 'permission-denied')),
  );
  await flushPromises();

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

test('retryQuery shows the stored result before the server responds', async () => {
  const {cache, listeners, emitDocuments} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments({id: 'maya'});
  listeners.forEach(listener =>
    listener.onError(new DomainError('unexpected', 'internal')),
  );

  cache.retryQuery(QUERY.key);

  expect(cache.getState()[QUERY.key]).toMatchObject({
    documents: [{id: 'maya'}],
    error: null,
  });
});

test('the number of stored results is bounded', async () => {
  const {cache, emitDocuments, deviceStorage} = await setUpCache();

  for (let index = 0; index < MAX_CACHE_ENTRY_COUNT + 10; index += 1) {
    const unsubscribe = cache.subscribeToQuery({
      ...QUERY,
      key: `query-${index}`,
    });
    await emitDocuments({id: 'maya'});
    unsubscribe();
  }

  expect(await deviceStorage.getAllKeys()).toHaveLength(MAX_CACHE_ENTRY_COUNT);
});

test('the number of stored documents per result is bounded', async () => {
  const {cache, emitDocuments, deviceStorage} = await setUpCache();
  cache.subscribeToQuery(QUERY);
  await emitDocuments(
    ...Array.from({length: MAX_STORED_DOCUMENTS_PER_QUERY + 1}, (_, id) => ({
      id,
    })),
  );

  const {getDocuments} = await setUpCache(deviceStorage);

  expect(getDocuments()).toHaveLength(MAX_STORED_DOCUMENTS_PER_QUERY);
});
