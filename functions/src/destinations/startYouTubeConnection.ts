import {createUserCallable} from '../common/callable';
import {runTeamTransaction} from '../common/teamTransaction';
import {createOAuthState} from './oauthStates';
import {createOAuthClient, STREAMING_SECRETS} from './youtubeClient';

export const startYouTubeConnection = createUserCallable(
  'startYouTubeConnection',
  async ({teamId}, {userId}) => {
    const state = await runTeamTransaction(
      {teamId, userId, permission: 'connectDestination'},
      async context => createOAuthState(context),
    );
    const oauthClient = await createOAuthClient();
    const authorizationUrl = oauthClient.generateAuthUrl({
      scope: 'https://www.googleapis.com/auth/youtube',
      state,
      // Google returns a refresh token only for offline access, and only when it shows the consent screen.
      access_type: 'offline',
      prompt: 'consent select_account',
    });
    return {authorizationUrl};
  },
  {secrets: STREAMING_SECRETS},
);
