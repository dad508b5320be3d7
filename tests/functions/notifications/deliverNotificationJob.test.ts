import {randomUUID} from 'node:crypto';
import {Timestamp} from 'firebase/firestore/lite';
import {createApiUser, type ApiUser} from '../../../dev/apiClient';
import {HOUR_MS} from '../../../domain/common/time';
import {
  summarizeEvent,
  type NotificationContent,
  type NotificationJob,
  type NotificationKind,
} from '../../../domain/notifications/models';
import {
  getNotificationsPath,
  getTeamDocumentPath,
  getTeamPath,
  getTeamPreferencesPath,
} from '../../../domain/paths';
import {
  deleteDocument,
  readCollection,
  writeDocuments,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildEvent, buildMembership} from '../../support/factories';
import {readInbox} from '../../support/inbox';
import {
  createEmptyTeamFixture,
  type EmptyTeamFixture,
} from '../../support/teamFixture';
import {deliverNotificationJob} from '../../support/deliverNotificationJob';

const event = summarizeEvent(buildEvent());
const CANCELLATION: NotificationContent = {
  kind: 'eventCancelled',
  event,
  eventCount: 1,
};
const LIVE_NOW: NotificationContent = {
  kind: 'liveNow',
  event,
  broadcastId: 'broadcast',
};
const NO_DELIVERY = {notificationCount: 0, mailCount: 0};
const ONE_DELIVERY = {notificationCount: 1, mailCount: 1};

let fixture: EmptyTeamFixture;

beforeEach(async () => {
  fixture = await createEmptyTeamFixture();
});

function deliverJob(overrides: Partial<NotificationJob> = {}) {
  return deliverNotificationJob({
    teamId: fixture.teamId,
    content: CANCELLATION,
    actorUserId: fixture.coach.id,
    ...overrides,
  });
}

function muteKind(user: ApiUser, kind: NotificationKind) {
  return writeDocuments({
    [getTeamPreferencesPath(user.id, fixture.teamId)]: {mutedKinds: [kind]},
  });
}

async function addMember(account: Parameters<typeof createApiUser>[0]) {
  const {teamId} = fixture;
  const user = await createApiUser(account);
  await writeTeamDocuments(teamId, {
    memberships: [buildMembership({teamId, userId: user.id, joinedAt: 0})],
  });
  return user;
}

function readNotifications(user: ApiUser) {
  return readCollection(getNotificationsPath(user.id));
}

async function countDeliveries(user: ApiUser) {
  return {
    notificationCount: (await readNotifications(user)).length,
    mailCount: (await readInbox(user.email)).length,
  };
}

test('a member receives the content with its team, actor and expiry', async () => {
  await deliverJob({id: 'job'});

  expect(await readNotifications(fixture.family)).toMatchObject([
    {
      id: 'job',
      teamId: fixture.teamId,
      actorUserId: fixture.coach.id,
      content: CANCELLATION,
      expiresAt: expect.any(Timestamp),
    },
  ]);
});

test('the member who made the change receives nothing', async () => {
  await deliverJob();

  expect(await countDeliveries(fixture.coach)).toEqual(NO_DELIVERY);
});

test('recipientUserIds limits the delivery to the listed members', async () => {
  await deliverJob({recipientUserIds: [fixture.family.id]});

  expect(await countDeliveries(fixture.family)).toEqual(ONE_DELIVERY);
  expect(await countDeliveries(fixture.manager)).toEqual(NO_DELIVERY);
});

test('a mute stops the notification and the e-mail of its own kind only', async () => {
  await muteKind(fixture.family, 'liveNow');
  await muteKind(fixture.manager, 'chat');

  await deliverJob({content: LIVE_NOW});

  expect(await countDeliveries(fixture.family)).toEqual(NO_DELIVERY);
  expect(await countDeliveries(fixture.manager)).toEqual(ONE_DELIVERY);
});

test('a muted cancellation goes by e-mail only', async () => {
  const {family} = fixture;
  await muteKind(family, 'eventCancelled');

  await deliverJob();

  expect(await readInbox(family.email)).toHaveLength(1);
  expect(await readNotifications(family)).toMatchObject([{isMuted: true}]);
});

test('a listed recipient who is no longer a member receives nothing', async () => {
  const {family, teamId} = fixture;
  await deleteDocument(getTeamDocumentPath(teamId, 'memberships', family.id));

  await deliverJob({recipientUserIds: [family.id]});

  expect(await countDeliveries(family)).toEqual(NO_DELIVERY);
});

test('a member who joined after the change receives nothing', async () => {
  await deliverJob({createdAt: 0});

  expect(await countDeliveries(fixture.family)).toEqual(NO_DELIVERY);
});

test('a job of a deleted team is discarded', async () => {
  await deleteDocument(getTeamPath(fixture.teamId));

  await deliverJob();

  expect(await countDeliveries(fixture.family)).toEqual(NO_DELIVERY);
});

test('an unverified address receives no e-mail', async () => {
  const user = await addMember({isEmailVerified: false});

  await deliverJob();

  expect(await countDeliveries(user)).toEqual({
    notificationCount: 1,
    mailCount: 0,
  });
});

test('an address that the SMTP server rejects is not retried', async () => {
  const user = await addMember({email: `${randomUUID()}@fieldlight.invalid`});

  await deliverJob();

  expect(await readInbox(user.email)).toEqual([]);
  expect(await readNotifications(user)).toMatchObject([
    {isEmailPending: false},
  ]);
});

test('a job that is retried after its expiry sends no e-mail', async () => {
  const user = await addMember({});

  await deliverJob({content: LIVE_NOW, createdAt: Date.now() - 3 * HOUR_MS});

  expect(await countDeliveries(user)).toEqual({
    notificationCount: 1,
    mailCount: 0,
  });
});

test('an added event is not sent by e-mail', async () => {
  await deliverJob({content: {kind: 'eventAdded', event, eventCount: 40}});

  expect(await countDeliveries(fixture.family)).toEqual({
    notificationCount: 1,
    mailCount: 0,
  });
});

test('a second run of a job delivers nothing twice', async () => {
  await deliverJob({id: 'job'});

  await deliverJob({id: 'job'});

  expect(await countDeliveries(fixture.family)).toEqual(ONE_DELIVERY);
});

test('a second run sends an e-mail that is still pending', async () => {
  const {family} = fixture;
  await deliverJob({id: 'job'});
  await writeDocuments({
    [`${getNotificationsPath(family.id)}/job`]: {isEmailPending: true},
  });

  await deliverJob({id: 'job'});

  expect(await readInbox(family.email)).toHaveLength(2);
});
