import {randomUUID} from 'node:crypto';
import type {CallableRequest} from '../../../domain/contract';
import {
  MAX_HIGHLIGHTS_PER_REPLAY,
  type Highlight,
} from '../../../domain/media/models';
import {writeTeamDocuments} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {buildHighlight} from '../../support/mediaFactories';
import {createReplayFixture} from '../../support/replayFixture';
import {createTeamUsers, type TeamUsers} from '../../support/teamFixture';

let users: TeamUsers;
beforeAll(async () => {
  users = await createTeamUsers();
});

function saveHighlight(
  highlight: Highlight,
  changes: Partial<CallableRequest<'saveHighlight'>>,
) {
  const {id, teamId, replayId, title, startSec, durationSec, playerIds} =
    highlight;
  return users.coach.callFunction('saveHighlight', {
    teamId,
    replayId,
    highlightId: id,
    title,
    range: {startSec, durationSec},
    playerIds,
    ...changes,
  });
}

function setSyncOffset({teamId, replayId}: Highlight, syncOffsetSec: number) {
  return users.coach.callFunction('updateReplay', {
    teamId,
    replayId,
    title: 'Cup final',
    syncOffsetSec,
  });
}

test('syncOffsetSec moves a generated highlight that was only renamed', async () => {
  const {highlight, readMediaItem} = await createReplayFixture({}, users);
  await saveHighlight(highlight, {title: 'The winner'});

  await setSyncOffset(highlight, -8);

  expect(await readMediaItem(highlight.id)).toMatchObject({
    title: 'The winner',
    startSec: 92,
    durationSec: 25,
  });
});

test('resetting syncOffsetSec restores a highlight that was cut at the start of the video', async () => {
  const {highlight, readMediaItem} = await createReplayFixture({}, users);
  await setSyncOffset(highlight, -110);

  await setSyncOffset(highlight, 0);

  expect(await readMediaItem(highlight.id)).toEqual(highlight);
});

test('syncOffsetSec does not move a trimmed highlight', async () => {
  const {highlight, readMediaItem} = await createReplayFixture({}, users);
  await saveHighlight(highlight, {range: {startSec: 105, durationSec: 12}});

  await setSyncOffset(highlight, -8);

  expect(await readMediaItem(highlight.id)).toMatchObject({
    startSec: 105,
    durationSec: 12,
  });
});

test('a highlight that is cut from a published replay is a draft', async () => {
  const {highlight, replay, readMediaItem} = await createReplayFixture(
    {published: true},
    users,
  );
  const highlightId = randomUUID();

  await saveHighlight(highlight, {highlightId});

  expect(await readMediaItem(highlightId)).toMatchObject({
    published: false,
    playbackId: replay.playbackId,
  });
});

test('saveHighlight drops a playerId that is not on the roster', async () => {
  const {highlight, otherPlayer, readMediaItem} = await createReplayFixture(
    {},
    users,
  );

  await saveHighlight(highlight, {playerIds: [randomUUID(), otherPlayer.id]});

  expect(await readMediaItem(highlight.id)).toMatchObject({
    playerIds: [otherPlayer.id],
  });
});

test.each([
  [
    'a range that ends after the replay',
    {range: {startSec: 3590, durationSec: 11}},
    'highlightOutOfRange',
  ],
  ['an empty range', {range: {startSec: 10, durationSec: 0}}, 'invalidRequest'],
  ['a blank title', {title: ' '}, 'invalidRequest'],
])('saveHighlight rejects %s', async (_description, changes, expectedCode) => {
  const {highlight} = await createReplayFixture({}, users);

  expect(await getErrorCode(saveHighlight(highlight, changes))).toBe(
    expectedCode,
  );
});

test('saveHighlight does not overwrite a replay', async () => {
  const {highlight, replay} = await createReplayFixture({}, users);

  expect(
    await getErrorCode(saveHighlight(highlight, {highlightId: replay.id})),
  ).toBe('invalidRequest');
});

test('saveHighlight rejects a "Don\'t film" player', async () => {
  const {teamId, highlight, otherPlayer} = await createReplayFixture({}, users);
  await writeTeamDocuments(teamId, {
    players: [{id: otherPlayer.id, isFilmingDeclined: true}],
  });

  expect(
    await getErrorCode(saveHighlight(highlight, {playerIds: [otherPlayer.id]})),
  ).toBe('filmingDeclined');
});

test('saveHighlight names the limit of highlights per replay', async () => {
  const {teamId, highlight, replay} = await createReplayFixture({}, users);
  await writeTeamDocuments(teamId, {
    mediaItems: Array.from({length: MAX_HIGHLIGHTS_PER_REPLAY - 1}, () =>
      buildHighlight(replay),
    ),
  });

  await expect(
    saveHighlight(highlight, {highlightId: randomUUID()}),
  ).rejects.toMatchObject({
    details: {
      code: 'highlightLimitReached',
      values: {limit: MAX_HIGHLIGHTS_PER_REPLAY},
    },
  });
});
