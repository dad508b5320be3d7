import {buildStartRequest} from '../../../dev/servers/streaming/startDevBroadcast';
import {readTeamCollection} from '../../support/adminDatabase';
import {readDevChannel} from '../../support/devYouTube';
import {getErrorCode} from '../../support/getErrorCode';
import {createStreamingFixture} from '../../support/streamingFixture';

test('two simultaneous starts give one broadcast', async () => {
  const {teamId, broadcaster, coach, channelId, startFields} =
    await createStreamingFixture();

  const errorCodes = await Promise.all(
    [broadcaster, coach].map(user =>
      getErrorCode(
        user.callFunction('startBroadcast', buildStartRequest(startFields)),
      ),
    ),
  );

  expect(new Set(errorCodes)).toEqual(new Set([null, 'alreadyLive']));
  expect(await readTeamCollection(teamId, 'broadcasts')).toHaveLength(1);
  expect((await readDevChannel(channelId)).broadcasts).toHaveLength(1);
});
