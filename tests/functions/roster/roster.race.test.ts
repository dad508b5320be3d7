import {readTeamCollection} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {createEmptyTeamFixture} from '../../support/teamFixture';

const details = {firstName: 'Ava', lastName: 'Lind', number: 7, position: null};

test('of two simultaneous saves with one jersey number, one succeeds', async () => {
  const {coach, manager, teamId} = await createEmptyTeamFixture();

  const errorCodes = await Promise.all(
    [coach, manager].map((user, index) =>
      getErrorCode(
        user.callFunction('savePlayer', {
          teamId,
          playerId: `player${index}`,
          isNew: true,
          details,
        }),
      ),
    ),
  );

  expect(errorCodes.sort()).toEqual(['jerseyNumberTaken', null]);
});

test('two simultaneous imports of one roster add each player once', async () => {
  const {coach, manager, teamId} = await createEmptyTeamFixture();

  await Promise.all(
    [coach, manager].map(user =>
      user.callFunction('importRoster', {teamId, players: [details]}),
    ),
  );

  expect(await readTeamCollection(teamId, 'players')).toHaveLength(1);
});
