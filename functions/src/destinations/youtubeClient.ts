import type {youtube_v3} from '@googleapis/youtube';
import {SECOND_MS} from '../../../domain/common/time';
import {
  functionsBaseUrl,
  oauthApiUrl,
  oauthAuthorizationUrl,
  secretEncryptionKey,
  youtubeApiUrl,
  youtubeClientId,
  youtubeClientSecret,
} from '../common/parameters';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** A function that can call YouTube, end a broadcast or remove a destination lists these in its `secrets`. */
export const STREAMING_SECRETS = [secretEncryptionKey, youtubeClientSecret];

export type YouTubeClient = youtube_v3.Youtube;

export async function createOAuthClient() {
  // Imported on first use, to keep it out of the cold start of the other functions.
  const {auth} = await import('@googleapis/youtube');
  return new auth.OAuth2({
    clientId: youtubeClientId.value(),
    clientSecret: youtubeClientSecret.value(),
    redirectUri: `${functionsBaseUrl.value()}/completeYouTubeConnection`,
    endpoints: {
      oauth2AuthBaseUrl: oauthAuthorizationUrl.value(),
      oauth2TokenUrl: `${oauthApiUrl.value()}/token`,
      oauth2RevokeUrl: `${oauthApiUrl.value()}/revoke`,
    },
    transporterOptions: {timeout: REQUEST_TIMEOUT_MS},
  });
}

export async function createYouTubeClient(
  refreshToken: string,
): Promise<YouTubeClient> {
  const {youtube} = await import('@googleapis/youtube');
  const oauthClient = await createOAuthClient();
  oauthClient.setCredentials({refresh_token: refreshToken});
  return youtube({
    version: 'v3',
    auth: oauthClient,
    rootUrl: youtubeApiUrl.value(),
    timeout: REQUEST_TIMEOUT_MS,
  });
}
