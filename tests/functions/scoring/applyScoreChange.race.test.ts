import {getErrorCode} from '../../support/getErrorCode';
import {AWAY_POINT, HOME_POINT} from '../../support/localGame';
import {createScoringFixture} from '../../support/scoringFixture';

test('one of two simultaneous changes from the same version is a conflict', async () => {
  const {coach, buildRequest, sendRequest} = await createScoringFixture();
  const homeRequest = await buildRequest(HOME_POINT);
  const awayRequest = await buildRequest(AWAY_POINT);

  const errorCodes = await Promise.all([
    getErrorCode(sendRequest(homeRequest)),
    getErrorCode(coach.callFunction('applyScoreChange', awayRequest)),
  ]);

  expect(new Set(errorCodes)).toEqual(new Set([null, 'scoreConflict']));
});

test('a request and its simultaneous retry score once', async () => {
  const {buildRequest, sendRequest, readGameState} =
    await createScoringFixture();
  const request = await buildRequest(HOME_POINT);

  await Promise.all([sendRequest(request), sendRequest(request)]);

  expect(await readGameState()).toMatchObject({homeScore: 1, version: 1});
});
