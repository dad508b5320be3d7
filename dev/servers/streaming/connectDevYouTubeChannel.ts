import {getTeamCollectionPath} from '../../../domain/paths';
import type {ApiClient} from '../../apiClient';
import {getServerUrl, PROJECT_ID} from '../../config';
import {createRandomId} from './youtubeState';

export interface DevChannelOptions {
  channelId?: string;
  title?: string;
  isLiveEnabled?: boolean;
  isEmbeddingAllowed?: boolean;
}

interface DestinationList {
  documents?: {fields: Record<'id' | 'externalId', {stringValue: string}>}[];
}

/** Answers the dev consent screen, and resolves with the page that the browser is redirected to. */
export function submitDevConsent(
  authorizationUrl: string,
  options: DevChannelOptions & {isAllowed?: boolean} = {},
): Promise<Response> {
  const fields = {
    title: 'Riverside Hawks TV',
    isAllowed: true,
    isLiveEnabled: true,
    isEmbeddingAllowed: true,
    ...options,
  };
  return fetch(authorizationUrl, {
    method: 'POST',
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: new URLSearchParams(
      Object.entries(fields).map(([name, value]) => [name, String(value)]),
    ).toString(),
  });
}

/** Reads through Firestore's REST API, so that the caller is left with no open connection. */
async function findDestinationId(teamId: string, channelId: string) {
  const response = await fetch(
    `${getServerUrl('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${getTeamCollectionPath(teamId, 'destinations')}?pageSize=100`,
    {headers: {Authorization: 'Bearer owner'}},
  );
  const {documents}: DestinationList = await response.json();
  return documents?.find(
    ({fields}) => fields.externalId.stringValue === channelId,
  )?.fields.id.stringValue;
}

/** Connects a channel of the dev YouTube server through the real OAuth flow, and returns its destination ID. */
export async function connectDevYouTubeChannel(
  user: ApiClient,
  teamId: string,
  {channelId = `UC${createRandomId(22)}`, ...options}: DevChannelOptions = {},
): Promise<string> {
  const {authorizationUrl} = await user.callFunction('startYouTubeConnection', {
    teamId,
  });
  const response = await submitDevConsent(authorizationUrl, {
    channelId,
    ...options,
  });
  const destinationId = await findDestinationId(teamId, channelId);
  if (!response.ok || !destinationId) {
    throw new Error(
      `completeYouTubeConnection for channelId ${channelId} returned status ${response.status}`,
    );
  }
  return destinationId;
}
