import {randomUUID} from 'node:crypto';
import {MAX_MESSAGE_LENGTH} from '../../../domain/chat/models';
import {getNotificationsPath, getTeamPath} from '../../../domain/paths';
import {
  readCollection,
  readTeamCollection,
  writeDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createEmptyTeamFixture,
  type EmptyTeamFixture,
} from '../../support/teamFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

let fixture: EmptyTeamFixture;

beforeEach(async () => {
  fixture = await createEmptyTeamFixture();
});

function pinAnnouncement(body: string, announcementId: string = randomUUID()) {
  const {coach, teamId} = fixture;
  return coach.callFunction('pinAnnouncement', {teamId, announcementId, body});
}

function unpinAnnouncement(announcementId: string) {
  const {manager, teamId} = fixture;
  return manager.callFunction('unpinAnnouncement', {teamId, announcementId});
}

function readAnnouncements() {
  return readTeamCollection(fixture.teamId, 'announcements');
}

describe('pinAnnouncement', () => {
  test('replaces the pinned announcement', async () => {
    await pinAnnouncement('Bring water.');

    await pinAnnouncement('Bring a coat.');

    expect(await readAnnouncements()).toMatchObject([
      {body: 'Bring a coat.', authorId: fixture.coach.id},
    ]);
  });

  test('notifies a member once when the request is repeated', async () => {
    await pinAnnouncement('Bring water.', 'first');

    await pinAnnouncement('Bring water.', 'first');

    await waitForNotificationDelivery(fixture.teamId);
    expect(
      await readCollection(getNotificationsPath(fixture.family.id)),
    ).toMatchObject([{content: {kind: 'announcement', body: 'Bring water.'}}]);
  });

  test.each([
    ['a blank body', '  '],
    ['a body above the maximum length', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('rejects %s', async (_, body) => {
    expect(await getErrorCode(pinAnnouncement(body))).toBe('invalidRequest');
  });

  test('is refused while chat is turned off', async () => {
    await writeDocuments({
      [getTeamPath(fixture.teamId)]: {features: {chat: false}},
    });

    expect(await getErrorCode(pinAnnouncement('Bring water.'))).toBe(
      'featureDisabled',
    );
  });

  test('refuses the eleventh request in an hour', async () => {
    for (let count = 0; count < 10; count++) {
      await pinAnnouncement('Bring water.', 'first');
    }

    expect(await getErrorCode(pinAnnouncement('Bring a coat.'))).toBe(
      'rateLimited',
    );
  });
});

describe('unpinAnnouncement', () => {
  test('deletes the announcement', async () => {
    await pinAnnouncement('Bring water.', 'first');

    await unpinAnnouncement('first');

    expect(await readAnnouncements()).toEqual([]);
  });

  test('keeps an announcement that has replaced the named one', async () => {
    await pinAnnouncement('Bring water.', 'first');
    await pinAnnouncement('Bring a coat.', 'second');

    await unpinAnnouncement('first');

    expect(await readAnnouncements()).toMatchObject([{id: 'second'}]);
  });
});
