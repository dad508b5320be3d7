import express, {Router, type RequestHandler} from 'express';
import * as z from 'zod';
import {DEV_OAUTH_CLIENT} from '../../backend/emulatorConfiguration';
import {FUNCTIONS_BASE_URL} from '../../config';
import {
  channelById,
  createRandomId,
  findChannel,
  type DevChannel,
} from './youtubeState';

const REDIRECT_URI = `${FUNCTIONS_BASE_URL}/completeYouTubeConnection`;
const YOUTUBE_SCOPE = 'https://www.googleapis.com/auth/youtube';

const CONSENT_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dev YouTube</title>
<form method="post" style="display: grid; gap: 16px; max-width: 360px; margin: 15vh auto; font: 16px system-ui">
  <h1>Dev YouTube</h1>
  <p>Fieldlight wants to manage your YouTube account.</p>
  <label>Channel name <input name="title" value="Riverside Hawks TV" required></label>
  <label><input type="checkbox" name="isLiveEnabled" checked> Live streaming is enabled</label>
  <label><input type="checkbox" name="isEmbeddingAllowed" checked> Embedding is allowed</label>
  <button name="isAllowed" value="true">Allow</button>
  <button name="isAllowed" value="false">Deny</button>
</form>`;

const authorizationQuerySchema = z.object({
  client_id: z.literal(DEV_OAUTH_CLIENT.id),
  redirect_uri: z.literal(REDIRECT_URI),
  response_type: z.literal('code'),
  scope: z.literal(YOUTUBE_SCOPE),
  state: z.string(),
  access_type: z.enum(['online', 'offline']).default('online'),
});

const consentFormSchema = z.object({
  /** The consent page sends none, so there the same name is the same channel. */
  channelId: z.string().optional(),
  title: z.string(),
  isAllowed: z.stringbool(),
  isLiveEnabled: z.stringbool().default(false),
  isEmbeddingAllowed: z.stringbool().default(false),
});

const grantByCode = new Map<
  string,
  {channel: DevChannel; isOffline: boolean}
>();

const handleAuthorization: RequestHandler = (request, response) => {
  const query = authorizationQuerySchema.safeParse(request.query);
  if (!query.success) {
    response.status(400).type('text/plain').send(z.prettifyError(query.error));
    return;
  }
  if (request.method !== 'POST') {
    response.send(CONSENT_PAGE);
    return;
  }
  const {state, access_type: accessType} = query.data;
  const {channelId, isAllowed, ...settings} = consentFormSchema.parse(
    request.body,
  );
  if (!isAllowed) {
    response.redirect(
      `${REDIRECT_URI}?${new URLSearchParams({state, error: 'access_denied'})}`,
    );
    return;
  }
  const id =
    channelId ?? `UC${Buffer.from(settings.title).toString('base64url')}`;
  const channel = {
    id,
    tokens: null,
    broadcasts: [],
    streams: [],
    injectedErrors: [],
    ...channelById.get(id),
    ...settings,
  };
  channelById.set(id, channel);
  const code = createRandomId(32);
  grantByCode.set(code, {channel, isOffline: accessType === 'offline'});
  response.redirect(`${REDIRECT_URI}?${new URLSearchParams({state, code})}`);
};

function exchangeCode({
  code = '',
  redirect_uri: redirectUri,
}: Record<string, string>) {
  const grant = grantByCode.get(code);
  grantByCode.delete(code);
  if (!grant || redirectUri !== REDIRECT_URI) {
    return null;
  }
  // Consent leaves the channel's earlier tokens valid, and revocation ends them all.
  const tokens = grant.channel.tokens ?? {
    refreshToken: `refresh-${createRandomId(32)}`,
    accessToken: `access-${createRandomId(32)}`,
  };
  grant.channel.tokens = tokens;
  return {
    access_token: tokens.accessToken,
    ...(grant.isOffline && {refresh_token: tokens.refreshToken}),
  };
}

function findTokenChannel(refreshToken: unknown) {
  return findChannel(
    ({tokens}) => tokens !== null && tokens.refreshToken === refreshToken,
  );
}

function exchangeRefreshToken(refreshToken: string) {
  const tokens = findTokenChannel(refreshToken)?.tokens;
  return tokens && {access_token: tokens.accessToken};
}

const handleToken: RequestHandler = ({body}, response) => {
  if (
    body.client_id !== DEV_OAUTH_CLIENT.id ||
    body.client_secret !== DEV_OAUTH_CLIENT.secret
  ) {
    response.status(401).json({error: 'invalid_client'});
    return;
  }
  const tokens =
    body.grant_type === 'refresh_token'
      ? exchangeRefreshToken(body.refresh_token)
      : exchangeCode(body);
  if (tokens) {
    response.json({
      ...tokens,
      expires_in: 3599,
      scope: YOUTUBE_SCOPE,
      token_type: 'Bearer',
    });
  } else {
    response.status(400).json({error: 'invalid_grant'});
  }
};

const handleRevocation: RequestHandler = (request, response) => {
  const channel = findTokenChannel(request.query.token);
  if (channel) {
    channel.tokens = null;
    response.json({});
  } else {
    response.status(400).json({error: 'invalid_token'});
  }
};

/** Google's consent screen, token endpoint and revocation endpoint. */
export function createOAuthRoutes(): Router {
  return Router()
    .use(express.urlencoded())
    .all('/o/oauth2/v2/auth', handleAuthorization)
    .post('/token', handleToken)
    .post('/revoke', handleRevocation);
}
