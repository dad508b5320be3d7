import {onRequest} from 'firebase-functions/https';
import {warn as logWarning} from 'firebase-functions/logger';
import {DomainError, hasErrorCode} from '../../../domain/common/errors';
import type {ErrorCode} from '../../../domain/contract';
import type {Destination} from '../../../domain/destinations/models';
import {getTeamCollection, readDocuments} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {
  createSuccessPage,
  FAILURE_PAGES,
  renderConnectionPage,
  type ConnectionPage,
} from './connectionPage';
import {assertBelowDestinationLimit} from './destinationChecks';
import {writeDestinationSecret} from './destinationSecrets';
import {consumeOAuthState, type OAuthState} from './oauthStates';
import {
  createOAuthClient,
  createYouTubeClient,
  STREAMING_SECRETS,
  type YouTubeClient,
} from './youtubeClient';
import {sendYouTubeRequest} from './youtubeErrors';

const PAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, ConnectionPage>> = {
  notMember: FAILURE_PAGES.notPermitted,
  notPermitted: FAILURE_PAGES.notPermitted,
  featureDisabled: FAILURE_PAGES.notPermitted,
  destinationLimitReached: FAILURE_PAGES.limitReached,
  destinationNeedsReconnect: FAILURE_PAGES.denied,
};

type Channel = Pick<Destination, 'externalId' | 'label'>;

async function findOwnChannel(youtube: YouTubeClient): Promise<Channel | null> {
  const {data} = await sendYouTubeRequest('channels.list', () =>
    youtube.channels.list({part: ['snippet'], mine: true}),
  );
  const channel = data.items?.[0];
  return channel?.id
    ? {externalId: channel.id, label: channel.snippet?.title ?? channel.id}
    : null;
}

/** Any other failure counts as enabled, because `startBroadcast` makes the deciding check. */
function checkLiveEnabled(youtube: YouTubeClient): Promise<boolean> {
  return sendYouTubeRequest('liveBroadcasts.list', () =>
    youtube.liveBroadcasts.list({part: ['id'], mine: true, maxResults: 1}),
  ).then(
    () => true,
    error => !hasErrorCode(error, 'liveStreamingNotEnabled'),
  );
}

/** Connecting the same channel again renews its token, and keeps its sharing and approval. */
async function saveChannel(
  context: TeamTransaction,
  channel: Channel,
  refreshToken: string,
) {
  const {transaction, team, membership} = context;
  const collection = getTeamCollection(team.id, 'destinations');
  const [storedDestination] = await readDocuments(
    transaction,
    collection
      .where('ownerUserId', '==', membership.userId)
      .where('externalId', '==', channel.externalId),
  );
  if (!storedDestination) {
    await assertBelowDestinationLimit(context);
  }
  const destination: Destination = {
    id: collection.doc().id,
    teamId: team.id,
    ownerUserId: membership.userId,
    platform: 'youtube',
    ingestUrl: null,
    teamShared: false,
    approvedBy: null,
    ...storedDestination,
    ...channel,
    status: 'connected',
  };
  transaction.set(collection.doc(destination.id), destination);
  writeDestinationSecret(transaction, destination, refreshToken);
}

async function connectChannel(
  {teamId, userId}: OAuthState,
  code: string,
): Promise<ConnectionPage> {
  const oauthClient = await createOAuthClient();
  const {tokens} = await sendYouTubeRequest('token', () =>
    oauthClient.getToken(code),
  );
  const refreshToken = tokens.refresh_token;
  if (!refreshToken) {
    return FAILURE_PAGES.denied;
  }
  const youtube = await createYouTubeClient(refreshToken);
  const channel = await findOwnChannel(youtube);
  if (!channel) {
    return FAILURE_PAGES.noChannel;
  }
  const teamName = await runTeamTransaction(
    {teamId, userId, permission: 'connectDestination'},
    async context => {
      await saveChannel(context, channel, refreshToken);
      return context.team.name;
    },
  );
  return createSuccessPage(
    channel.label,
    teamName,
    await checkLiveEnabled(youtube),
  );
}

async function handleRedirect({
  state,
  code,
}: Record<string, unknown>): Promise<ConnectionPage> {
  const oauthState =
    typeof state === 'string' ? await consumeOAuthState(state) : null;
  if (!oauthState) {
    return FAILURE_PAGES.expired;
  }
  if (typeof code !== 'string') {
    return FAILURE_PAGES.denied;
  }
  try {
    return await connectChannel(oauthState, code);
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    logWarning(`YouTube connection failed: ${error.message}`);
    return PAGE_BY_ERROR_CODE[error.details.code] ?? FAILURE_PAGES.unavailable;
  }
}

/** The OAuth redirect URI. */
export const completeYouTubeConnection = onRequest(
  {secrets: STREAMING_SECRETS},
  async (request, response) => {
    const page = await handleRedirect(request.query);
    response
      .status(page.httpStatus)
      .set({
        'Cache-Control': 'no-store',
        'Content-Security-Policy':
          "default-src 'none'; style-src 'unsafe-inline'",
      })
      .send(renderConnectionPage(page));
  },
);
