import {Timestamp} from 'firebase/firestore';
import {createApiUser, type ApiUser} from '../../../dev/apiClient';
import {
  summarizeEvent,
  type NotificationContent,
  type NotificationJob,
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

test('a mute stops only its own kind', async () => {
  const {family, manager, teamId} = fixture;
  await writeDocuments({
    [getTeamPreferencesPath(family.id, teamId)]: {
      mutedKinds: ['eventCancelled'],
    },
    [getTeamPreferencesPath(manager.id, teamId)]: {mutedKinds: ['chat']},
  });

  await deliverJob();

  expect(await countDeliveries(family)).toEqual(NO_DELIVERY);
  expect(await countDeliveries(manager)).toEqual(ONE_DELIVERY);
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
  const {teamId} = fixture;
  const user = await createApiUser({isEmailVerified: false});
  await writeTeamDocuments(teamId, {
    memberships: [buildMembership({teamId, userId: user.id})],
  });

  await deliverJob();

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
