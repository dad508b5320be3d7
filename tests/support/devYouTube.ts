import {getServerUrl} from '../../dev/config';
import type {
  DevChannel,
  InjectedError,
} from '../../dev/servers/streaming/youtubeState';

function getChannelUrl(channelId: string) {
  return `${getServerUrl('youtube')}/dev/channels/${channelId}`;
}

export async function readDevChannel(channelId: string): Promise<DevChannel> {
  return (await fetch(getChannelUrl(channelId))).json();
}

export async function updateDevChannel(
  channelId: string,
  changes: Partial<DevChannel>,
): Promise<void> {
  await fetch(getChannelUrl(channelId), {
    method: 'PATCH',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(changes),
  });
}

export function injectYouTubeError(
  channelId: string,
  {count = 1, ...error}: Omit<InjectedError, 'count'> & {count?: number},
): Promise<void> {
  return updateDevChannel(channelId, {injectedErrors: [{...error, count}]});
}

/** Makes the channel's broadcasts live, as auto-start does when video arrives. */
export async function simulateAutoStart(
  channelId: string,
  actualStartTime = Date.now(),
): Promise<void> {
  const {broadcasts} = await readDevChannel(channelId);
  for (const {snippet, status} of broadcasts) {
    status.lifeCycleStatus = 'live';
    snippet.actualStartTime = new Date(actualStartTime).toISOString();
  }
  await updateDevChannel(channelId, {broadcasts});
}
