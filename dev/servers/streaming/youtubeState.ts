import {randomBytes} from 'node:crypto';

export interface DevBroadcast {
  id: string;
  snippet: {
    title: string;
    scheduledStartTime: string;
    actualStartTime?: string;
  };
  status: {
    lifeCycleStatus: 'created' | 'ready' | 'live' | 'complete';
    privacyStatus: string;
    selfDeclaredMadeForKids?: boolean;
  };
  contentDetails: {
    boundStreamId?: string;
    enableAutoStart?: boolean;
    enableAutoStop?: boolean;
    enableEmbed?: boolean;
  };
}

export interface DevStream {
  id: string;
  streamKey: string;
}

export type YouTubeOperation =
  | 'channels.list'
  | `liveBroadcasts.${'list' | 'insert' | 'bind' | 'transition' | 'delete'}`
  | `liveStreams.${'insert' | 'delete'}`;

export interface InjectedError {
  operation: YouTubeOperation;
  /** The value of `errors[0].reason`. */
  reason: string;
  /** How many requests fail. */
  count: number;
  /** The operation takes effect before it fails, as it does when only its response is lost. */
  isApplied?: boolean;
}

export interface DevChannel {
  id: string;
  title: string;
  isLiveEnabled: boolean;
  isEmbeddingAllowed: boolean;
  /** `null` before consent and after revocation. */
  tokens: {refreshToken: string; accessToken: string} | null;
  broadcasts: DevBroadcast[];
  streams: DevStream[];
  injectedErrors: InjectedError[];
}

/** The whole state of the dev YouTube server. */
export const channelById = new Map<string, DevChannel>();

export function findChannel(
  predicate: (channel: DevChannel) => boolean,
): DevChannel | undefined {
  return [...channelById.values()].find(predicate);
}

export function createRandomId(length: number): string {
  return randomBytes(length).toString('hex').slice(0, length);
}

export function findBoundBroadcast(
  streamKey: string,
): DevBroadcast | undefined {
  const channels = [...channelById.values()];
  const stream = channels
    .flatMap(({streams}) => streams)
    .find(candidate => candidate.streamKey === streamKey);
  return (
    stream &&
    channels
      .flatMap(({broadcasts}) => broadcasts)
      .find(({contentDetails}) => contentDetails.boundStreamId === stream.id)
  );
}
