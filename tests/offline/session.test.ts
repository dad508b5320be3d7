import {signOut} from 'firebase/auth';
import {getTeamDocumentPath, getTeamPath} from '../../domain/paths';
import {createLatestMessagesQuery} from '../../src/services/queries/chatQueries';
import {createPlayersQuery} from '../../src/services/queries/rosterQueries';
import {createOwnMembershipsQuery} from '../../src/services/queries/teamQueries';
import type {Write} from '../../src/services/queuedWrites';
import {
  deleteDocument,
  readTeamCollection,
  writeDocuments,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {getErrorCode} from '../support/getErrorCode';
import {startHeadlessApp, type HeadlessApp} from '../support/headlessApp';
import {readDeviceStorage} from '../support/readDeviceStorage';
import '../support/retryListenerTests';
import {createTeamFixture, type TeamFixture} from '../support/teamFixture';
import {createTestDevice, type TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

let fixture: TeamFixture;
let device: TestDevice;
let app: HeadlessApp;

beforeEach(async () => {
  fixture = await createTeamFixture();
  device = await createTestDevice();
  app = await startHeadlessApp(device, fixture.family);
  const queries = [
    createPlayersQuery(fixture.teamId),
    createOwnMembershipsQuery(fixture.family.id),
  ];
  queries.forEach(app.session.queryCache.subscribeToQuery);
  await waitUntil(() =>
    queries.every(({key}) => app.session.queryCache.getState()[key]?.isSynced),
  );
});

afterEach(async () => {
  await app.stopApp();
  await device.close();
});

function buildMessageWrite(): Write {
  return {
    kind: 'message',
    teamId: fixture.teamId,
    targetId: 'first',
    payload: {clientId: 'first', body: 'On our way'},
  };
}

async function listStorageKeys(substring: string) {
  return (await device.storage.getAllKeys()).filter(key =>
    key.includes(substring),
  );
}

function removeMembership() {
  return deleteDocument(
    getTeamDocumentPath(fixture.teamId, 'memberships', fixture.family.id),
  );
}

/** Queues `write` offline, applies `changeServer`, reconnects, and resolves with the refused item. */
async function getRefusedItem(write: Write, changeServer: () => Promise<void>) {
  device.setAirplaneMode(true);
  await app.session.writeQueue.enqueueWrite(write);
  await changeServer();
  device.setAirplaneMode(false);
  return waitUntil(() =>
    app.listUnsentItems().find(item => item.status === 'rejected'),
  );
}

test('a message that was queued before chat was turned off is refused with featureDisabled', async () => {
  const item = await getRefusedItem(buildMessageWrite(), () =>
    writeDocuments({[getTeamPath(fixture.teamId)]: {features: {chat: false}}}),
  );

  expect(item).toMatchObject({
    rejection: {code: 'featureDisabled'},
    payload: {body: 'On our way'},
  });
});

test('a message that was queued before the member was removed is refused with notMember', async () => {
  const item = await getRefusedItem(buildMessageWrite(), removeMembership);

  expect(item).toMatchObject({
    rejection: {code: 'notMember'},
    payload: {body: 'On our way'},
  });
});

test('an answer that was queued before the event was cancelled is refused with availabilityLocked', async () => {
  const {teamId, game, linkedPlayer} = fixture;
  const payload = {
    eventId: game.id,
    playerId: linkedPlayer.id,
    status: 'going',
    note: null,
    changedAt: Date.now(),
  } as const;

  const item = await getRefusedItem(
    {kind: 'availability', teamId, targetId: 'first', payload},
    () =>
      writeTeamDocuments(teamId, {
        events: [{id: game.id, status: 'cancelled'}],
      }),
  );

  expect(item.rejection).toEqual({code: 'availabilityLocked'});
});

test('a resend of a delivered message is reported as delivered', async () => {
  await app.session.writeQueue.enqueueWrite(buildMessageWrite());
  await waitUntil(() => app.listUnsentItems().length === 0);

  await app.session.writeQueue.enqueueWrite(buildMessageWrite());
  await waitUntil(() => app.listUnsentItems().length === 0);

  expect(await readTeamCollection(fixture.teamId, 'messages')).toHaveLength(1);
});

test('a refused message never enters the cache', async () => {
  const {queryCache, writeQueue} = app.session;
  const query = createLatestMessagesQuery(fixture.teamId);
  await writeDocuments({
    [getTeamPath(fixture.teamId)]: {features: {chat: false}},
  });
  queryCache.subscribeToQuery(query);
  const entry = await waitUntil(() => queryCache.getState()[query.key]);

  await writeQueue.enqueueWrite(buildMessageWrite());
  await waitUntil(() => app.listUnsentItems()[0]?.status === 'rejected');

  expect(queryCache.getState()[query.key]).toBe(entry);
});

test('a delivered write leaves the device after the next server result', async () => {
  await app.session.writeQueue.enqueueWrite(buildMessageWrite());
  await waitUntil(() => app.listUnsentItems().length === 0);

  app.session.queryCache.subscribeToQuery(
    createLatestMessagesQuery(fixture.teamId),
  );

  await expect(
    waitUntil(async () => (await listStorageKeys('/queue/')).length === 0),
  ).resolves.toBe(true);
});

test('the empty snapshot of an offline start does not erase the cache', async () => {
  const query = createPlayersQuery(fixture.teamId);
  await app.stopApp();
  device.setAirplaneMode(true);
  app = await startHeadlessApp(device, fixture.family);

  app.session.queryCache.subscribeToQuery(query);

  // The SDK emits its empty snapshots when it concludes that it is offline, which also fails this read.
  expect(
    await getErrorCode(
      app.session.database.fetchDocument(getTeamPath(fixture.teamId)),
    ),
  ).toBe('offline');
  expect(app.session.queryCache.getState()[query.key]?.documents).toHaveLength(
    2,
  );
});

test('a removal while offline clears the team from the device at the next connection', async () => {
  const listTeamKeys = () => listStorageKeys(fixture.teamId);
  device.setAirplaneMode(true);
  await removeMembership();
  expect(await listTeamKeys()).not.toEqual([]);

  device.setAirplaneMode(false);

  await expect(
    waitUntil(async () => (await listTeamKeys()).length === 0),
  ).resolves.toBe(true);
});

describe('a corrupt cache', () => {
  async function restartWithCorruptCache() {
    await app.stopApp();
    const cacheKeys = await listStorageKeys('/cache/');
    await Promise.all(
      cacheKeys.map(key =>
        device.storage.setItem(key, '{"formatVersion":1,"da'),
      ),
    );
    app = await startHeadlessApp(device, fixture.family);
  }

  test('does not affect the stored queue', async () => {
    device.setAirplaneMode(true);
    await app.session.writeQueue.enqueueWrite(buildMessageWrite());

    await restartWithCorruptCache();

    expect(app.listUnsentItems()).toMatchObject([
      {payload: {body: 'On our way'}},
    ]);
  });

  test('is rebuilt from the server', async () => {
    await restartWithCorruptCache();

    app.session.queryCache.subscribeToQuery(createPlayersQuery(fixture.teamId));

    await expect(
      waitUntil(async () => (await readDeviceStorage(device)).includes('Maya')),
    ).resolves.toBe(true);
  });
});

test("the next user's session has neither the cache nor the queue of a user whose sign-in expired", async () => {
  await signOut(app.runtime.services.firebase.auth);
  await app.session.writeQueue.enqueueWrite(buildMessageWrite());
  await app.stopApp();

  app = await startHeadlessApp(device, fixture.coach);

  expect(app.session.writeQueue.getState().items).toEqual([]);
  expect(app.session.queryCache.getState()).toEqual({});
});
