import {randomUUID} from 'node:crypto';
import {LIMITS} from '../../../domain/common/limits';
import type {PlayerDetails} from '../../../domain/roster/playerDetails';
import {
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {buildAvailability, buildPlayer} from '../../support/factories';
import {getErrorCode} from '../../support/getErrorCode';
import {buildHighlight, buildReplay} from '../../support/mediaFactories';
import {createTeamFixture} from '../../support/teamFixture';

function buildSaveRequest(
  teamId: string,
  details: Partial<PlayerDetails> = {},
) {
  return {
    teamId,
    playerId: randomUUID(),
    isNew: true,
    details: {
      firstName: 'Ava',
      lastName: 'Lind',
      number: 3,
      position: null,
      ...details,
    },
  };
}

describe('savePlayer', () => {
  test('an edit keeps the stored value of a field outside editedFields', async () => {
    const {coach, teamId, otherPlayer} = await createTeamFixture();

    await coach.callFunction('savePlayer', {
      ...buildSaveRequest(teamId, {number: 3, position: 'Forward'}),
      playerId: otherPlayer.id,
      isNew: false,
      editedFields: ['position'],
    });

    expect(
      await readTeamDocument(teamId, 'players', otherPlayer.id),
    ).toMatchObject({number: otherPlayer.number, position: 'Forward'});
  });

  test('a retried creation gives one player', async () => {
    const {coach, teamId} = await createTeamFixture();
    const request = buildSaveRequest(teamId);
    await coach.callFunction('savePlayer', request);

    await coach.callFunction('savePlayer', request);

    expect(await readTeamCollection(teamId, 'players')).toHaveLength(3);
  });

  test('a family member cannot add a player', async () => {
    const {family, teamId} = await createTeamFixture();

    expect(
      await getErrorCode(
        family.callFunction('savePlayer', buildSaveRequest(teamId)),
      ),
    ).toBe('notPermitted');
  });

  test("isNew does not let a family member overwrite another family's player", async () => {
    const {family, teamId, otherPlayer} = await createTeamFixture();
    const request = {...buildSaveRequest(teamId), playerId: otherPlayer.id};

    expect(await getErrorCode(family.callFunction('savePlayer', request))).toBe(
      'notPermitted',
    );
  });

  test.each([
    [{number: 9}, 'jerseyNumberTaken'],
    [{number: 100}, 'invalidRequest'],
    [{firstName: ' '}, 'invalidRequest'],
  ])('rejects %j with %s', async (details, expectedCode) => {
    const {coach, teamId} = await createTeamFixture();

    expect(
      await getErrorCode(
        coach.callFunction('savePlayer', buildSaveRequest(teamId, details)),
      ),
    ).toBe(expectedCode);
  });

  test('rejects a player beyond the limit', async () => {
    const {coach, teamId} = await createTeamFixture();
    await writeTeamDocuments(teamId, {
      players: Array.from({length: LIMITS.playersPerTeam - 2}, () =>
        buildPlayer({teamId}),
      ),
    });

    expect(
      await getErrorCode(
        coach.callFunction('savePlayer', buildSaveRequest(teamId)),
      ),
    ).toBe('playerLimitReached');
  });
});

test("removePlayer deletes that player's records and no others", async () => {
  const {coach, teamId, game, linkedPlayer, otherPlayer} =
    await createTeamFixture();
  const records = [linkedPlayer, otherPlayer].map(({id}) => ({
    id,
    playerId: id,
  }));
  await writeTeamDocuments(teamId, {
    availability: records.map(record =>
      buildAvailability({...record, eventId: game.id}),
    ),
    playerLinkRequests: records,
    playerPhotos: records,
    playerStatistics: records,
    mediaItems: records.map(({id}) =>
      buildHighlight(buildReplay({teamId}), {id, playerIds: [id]}),
    ),
  });

  await coach.callFunction('removePlayer', {teamId, playerId: linkedPlayer.id});

  for (const collectionName of [
    'players',
    'availability',
    'playerLinkRequests',
    'playerPhotos',
    'playerStatistics',
    'mediaItems',
  ] as const) {
    expect(await readTeamCollection(teamId, collectionName)).toMatchObject([
      {id: otherPlayer.id},
    ]);
  }
});

test.each([
  ['deletes a generated draft', {published: false, playIds: ['goal']}, []],
  [
    'unpublishes a highlight',
    {published: true, playIds: ['goal']},
    [{published: false}],
  ],
  [
    'keeps a draft that a coach cut',
    {published: false, playIds: []},
    [{published: false}],
  ],
])('setFilmingDeclined %s', async (_, fields, expectedItems) => {
  const {family, teamId, linkedPlayer} = await createTeamFixture();
  const highlight = buildHighlight(buildReplay({teamId}), {
    ...fields,
    playerIds: [linkedPlayer.id],
  });
  await writeTeamDocuments(teamId, {mediaItems: [highlight]});

  await family.callFunction('setFilmingDeclined', {
    teamId,
    playerId: linkedPlayer.id,
    isFilmingDeclined: true,
  });

  expect(await readTeamCollection(teamId, 'mediaItems')).toMatchObject(
    expectedItems,
  );
});
