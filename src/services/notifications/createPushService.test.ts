import {setImmediate as flushPromises} from 'node:timers/promises';
import {
  createFakeNotificationCenter,
  type FakeNotificationOptions,
} from '../../../dev/fakes/createFakeNotificationCenter';
import {createMemoryStorage} from '../../../dev/fakes/deviceFakes';
import {HOUR_MS} from '../../../domain/common/time';
import {createRecordStorage} from '../recordStorage';
import {createPushService} from './createPushService';
import type {DeviceAlert, Reminder} from './NotificationCenter';
import {MAX_REMINDER_COUNT} from './replaceTeamReminders';

function createFixture(options?: FakeNotificationOptions) {
  const crashReporter = {recordError: jest.fn()};
  const subscribeToQuery = jest.fn().mockReturnValue(() => {});
  const center = createFakeNotificationCenter(options);
  const storage = createRecordStorage(createMemoryStorage(), crashReporter);
  const service = createPushService(
    {userId: 'user', database: {subscribeToQuery}, storage, crashReporter},
    center,
  );

  async function startListening() {
    const receivedIds: string[] = [];
    service.onMessage(({id}) => receivedIds.push(id));
    await flushPromises();
    const [query, emitDocuments] = subscribeToQuery.mock.lastCall;
    return {receivedIds, query, emitDocuments};
  }

  return {service, center, startListening};
}

function buildAlert(id: string, teamId = 'hawks'): DeviceAlert {
  return {
    id,
    kind: 'chat',
    kindLabel: 'Chat',
    title: teamId,
    body: id,
    target: {teamId, screen: 'chat'},
  };
}

function buildReminder(id: string, teamId = 'hawks', hoursAhead = 1): Reminder {
  return {
    ...buildAlert(id, teamId),
    triggerAt: Date.now() + hoursAhead * HOUR_MS,
  };
}

function buildDocument(id: string, createdAt = Date.now()) {
  return {id, createdAt, expiresAt: createdAt + HOUR_MS};
}

describe('onMessage', () => {
  test('reports each notification once, oldest first', async () => {
    const {receivedIds, emitDocuments} = await createFixture().startListening();

    emitDocuments([buildDocument('second'), buildDocument('first')]);
    emitDocuments([buildDocument('third'), buildDocument('second')]);

    expect(receivedIds).toEqual(['first', 'second', 'third']);
  });

  test('skips an expired notification', async () => {
    const {receivedIds, emitDocuments} = await createFixture().startListening();

    emitDocuments([buildDocument('expired', Date.now() - 2 * HOUR_MS)]);

    expect(receivedIds).toEqual([]);
  });

  test('skips a muted notification', async () => {
    const {receivedIds, emitDocuments} = await createFixture().startListening();

    emitDocuments([{...buildDocument('muted'), isMuted: true}]);

    expect(receivedIds).toEqual([]);
  });

  test('resumes after the newest handled notification', async () => {
    const {startListening} = createFixture();
    const createdAt = Date.now() + HOUR_MS;
    (await startListening()).emitDocuments([buildDocument('first', createdAt)]);

    const {query} = await startListening();

    expect(query.filters).toEqual([['createdAt', '>', createdAt]]);
  });
});

describe('permission', () => {
  test('is undetermined before the user is asked', async () => {
    const {service} = createFixture({isPermitted: false});

    await service.refreshPermission();

    expect(service.getState().permission).toBe('undetermined');
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])(
    'is %s after that answer to the system prompt',
    async (expected, isRequestGranted) => {
      const {service} = createFixture({isPermitted: false, isRequestGranted});

      await service.register();

      expect(service.getState().permission).toBe(expected);
    },
  );

  test('is required for alerts and reminders', async () => {
    const {service, center} = createFixture({isPermitted: false});

    await service.displayAlert(buildAlert('alert'));
    await service.replaceReminders('hawks', [buildReminder('reminder')]);

    expect(await center.listDisplayedAlerts()).toEqual([]);
    expect(await center.listReminders()).toEqual([]);
  });
});

describe('replaceReminders', () => {
  test("replaces only that team's reminders", async () => {
    const {service, center} = createFixture();
    await service.replaceReminders('owls', [buildReminder('other', 'owls')]);
    await service.replaceReminders('hawks', [buildReminder('old')]);

    await service.replaceReminders('hawks', [buildReminder('new')]);

    expect(await center.listReminders()).toMatchObject([
      {id: 'other'},
      {id: 'new'},
    ]);
  });

  test('keeps the earliest reminders of all teams within the system limit', async () => {
    const {service, center} = createFixture();
    const buildSeason = (teamId: string) =>
      Array.from({length: 40}, (_, index) =>
        buildReminder(`${teamId} ${index + 1}`, teamId, index + 1),
      );

    await Promise.all(
      ['hawks', 'owls'].map(teamId =>
        service.replaceReminders(teamId, buildSeason(teamId)),
      ),
    );

    const ids = (await center.listReminders()).map(({id}) => id);
    expect(ids).toHaveLength(MAX_REMINDER_COUNT);
    expect(ids).toEqual(
      expect.arrayContaining(['hawks 1', 'hawks 25', 'owls 1', 'owls 25']),
    );
  });
});

test('suppressAlerts removes and withholds only the alerts of its target', async () => {
  const {service, center} = createFixture();
  await service.displayAlert(buildAlert('earlier'));

  service.suppressAlerts({teamId: 'hawks', screen: 'chat'});
  await service.displayAlert(buildAlert('later'));
  await service.displayAlert(buildAlert('other', 'owls'));

  expect(await center.listDisplayedAlerts()).toMatchObject([{id: 'other'}]);
});

describe('clearing', () => {
  async function createFilledFixture() {
    const fixture = createFixture();
    for (const teamId of ['hawks', 'owls']) {
      await fixture.service.displayAlert(buildAlert(teamId, teamId));
      await fixture.service.replaceReminders(teamId, [
        buildReminder(teamId, teamId),
      ]);
    }
    return fixture;
  }

  test("clearTeam leaves the other team's alerts and reminders", async () => {
    const {service, center} = await createFilledFixture();

    await service.clearTeam('hawks');

    expect(await center.listDisplayedAlerts()).toMatchObject([{id: 'owls'}]);
    expect(await center.listReminders()).toMatchObject([{id: 'owls'}]);
  });

  test('clearAll leaves nothing, even after a late sync', async () => {
    const {service, center} = await createFilledFixture();

    await service.clearAll();
    await service.replaceReminders('hawks', [buildReminder('late')]);

    expect(await center.listDisplayedAlerts()).toEqual([]);
    expect(await center.listReminders()).toEqual([]);
  });
});
