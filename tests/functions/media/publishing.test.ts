import type {UserNotification} from '../../../domain/notifications/models';
import {getNotificationsPath} from '../../../domain/paths';
import {
  readCollection,
  readTeamCollection,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {createReplayFixture} from '../../support/replayFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

test('publishing a highlight publishes its replay', async () => {
  const {coach, teamId, replay, highlight, readMediaItem} =
    await createReplayFixture();

  await coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [highlight.id],
  });

  expect(await readMediaItem(highlight.id)).toMatchObject({published: true});
  expect(await readMediaItem(replay.id)).toMatchObject({published: true});
});

test('publishing a replay leaves its highlights as drafts', async () => {
  const {coach, teamId, replay, highlight, readMediaItem} =
    await createReplayFixture();

  await coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [replay.id],
  });

  expect(await readMediaItem(highlight.id)).toMatchObject({published: false});
});

test('a replay that is published twice notifies members once', async () => {
  const {coach, family, teamId, replay} = await createReplayFixture();
  await coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [replay.id],
  });
  await coach.callFunction('unpublishMediaItem', {
    teamId,
    mediaItemId: replay.id,
  });

  await coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [replay.id],
  });

  await waitForNotificationDelivery(teamId);
  expect(
    await readCollection<UserNotification>(getNotificationsPath(family.id)),
  ).toMatchObject([
    {
      content: {
        kind: 'replayPublished',
        mediaItemId: replay.id,
        title: replay.title,
      },
    },
  ]);
});

test('publishMediaItems rejects the highlight of a "Don\'t film" player', async () => {
  const {coach, teamId, highlight, linkedPlayer} = await createReplayFixture();
  await writeTeamDocuments(teamId, {
    players: [{id: linkedPlayer.id, isFilmingDeclined: true}],
  });

  const call = coach.callFunction('publishMediaItems', {
    teamId,
    mediaItemIds: [highlight.id],
  });

  expect(await getErrorCode(call)).toBe('filmingDeclined');
});

test('unpublishing a replay unpublishes its highlights', async () => {
  const {coach, teamId, replay} = await createReplayFixture({published: true});

  await coach.callFunction('unpublishMediaItem', {
    teamId,
    mediaItemId: replay.id,
  });

  expect(await readTeamCollection(teamId, 'mediaItems')).toMatchObject([
    {published: false},
    {published: false},
  ]);
});

test('unpublishing a highlight leaves its replay published', async () => {
  const {coach, teamId, replay, highlight, readMediaItem} =
    await createReplayFixture({published: true});

  await coach.callFunction('unpublishMediaItem', {
    teamId,
    mediaItemId: highlight.id,
  });

  expect(await readMediaItem(replay.id)).toMatchObject({published: true});
});

test('deleting a replay deletes its highlights', async () => {
  const {coach, teamId, replay} = await createReplayFixture();

  await coach.callFunction('deleteMediaItem', {teamId, mediaItemId: replay.id});

  expect(await readTeamCollection(teamId, 'mediaItems')).toEqual([]);
});
