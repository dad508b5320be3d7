import {readTeamCollection} from '../../support/adminDatabase';
import {getErrorCode} from '../../support/getErrorCode';
import {createTeamFixture} from '../../support/teamFixture';
import {createJpegBase64} from '../../support/testImages';

async function createPhotoFixture() {
  const fixture = await createTeamFixture();
  const photo = {
    teamId: fixture.teamId,
    playerId: fixture.otherPlayer.id,
    photoKey: 'first',
  };
  const upload = {...photo, imageBase64: await createJpegBase64()};
  await fixture.coach.callFunction('setPlayerPhoto', upload);
  return {...fixture, photo, upload};
}

test.each([
  ['a repeated upload', 'first'],
  ['a new photo', 'second'],
])('%s leaves one stored photo', async (_, photoKey) => {
  const {coach, teamId, upload} = await createPhotoFixture();

  await coach.callFunction('setPlayerPhoto', {...upload, photoKey});

  expect(await readTeamCollection(teamId, 'playerPhotos')).toMatchObject([
    {id: photoKey},
  ]);
});

test("a family cannot overwrite another player's photo through its photoKey", async () => {
  const {family, linkedPlayer, upload} = await createPhotoFixture();

  const call = family.callFunction('setPlayerPhoto', {
    ...upload,
    playerId: linkedPlayer.id,
  });

  expect(await getErrorCode(call)).toBe('notPermitted');
});

test("a family cannot remove another player's photo through its photoKey", async () => {
  const {family, teamId, linkedPlayer, photo} = await createPhotoFixture();

  await family.callFunction('removePlayerPhoto', {
    ...photo,
    playerId: linkedPlayer.id,
  });

  expect(await readTeamCollection(teamId, 'playerPhotos')).toHaveLength(1);
});

test('removePlayerPhoto deletes the stored photo', async () => {
  const {coach, teamId, photo} = await createPhotoFixture();

  await coach.callFunction('removePlayerPhoto', photo);

  expect(await readTeamCollection(teamId, 'playerPhotos')).toEqual([]);
});
