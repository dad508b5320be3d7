import {INGEST_URL} from './ingestAddress';
import type {Ingest} from './rtmpIngest';
import {
  createRandomId,
  type DevBroadcast,
  type DevChannel,
  type YouTubeOperation,
} from './youtubeState';
import {
  ApiError,
  broadcastBodySchema,
  parseBody,
  streamBodySchema,
} from './youtubeValidation';

interface ApiRequest {
  channel: DevChannel;
  query: Record<string, unknown>;
  parts: string[];
  body: object;
  ingest: Ingest;
}

function getBroadcast({channel, query}: ApiRequest) {
  if (!query.id) {
    throw new ApiError(400, 'idRequired');
  }
  const broadcast = channel.broadcasts.find(({id}) => id === query.id);
  if (!broadcast) {
    throw new ApiError(404, 'liveBroadcastNotFound');
  }
  return broadcast;
}

function getStream(channel: DevChannel, streamId: unknown) {
  const stream = channel.streams.find(({id}) => id === streamId);
  if (!stream) {
    throw new ApiError(404, 'liveStreamNotFound');
  }
  return stream;
}

function listChannels({channel, query}: ApiRequest) {
  if (query.mine !== 'true') {
    throw new ApiError(400, 'missingRequiredParameter');
  }
  return {items: [{id: channel.id, snippet: {title: channel.title}}]};
}

function listBroadcasts({channel, query}: ApiRequest) {
  if (
    [query.id, query.mine, query.broadcastStatus].filter(Boolean).length !== 1
  ) {
    throw new ApiError(400, 'incompatibleParameters');
  }
  return {
    items: channel.broadcasts
      .filter(({id}) => !query.id || id === query.id)
      .filter(
        ({snippet}) =>
          query.broadcastStatus !== 'upcoming' || !snippet.actualStartTime,
      ),
  };
}

function insertBroadcast({channel, body, parts}: ApiRequest) {
  const {snippet, status, contentDetails} = parseBody(
    broadcastBodySchema,
    body,
    parts,
  );
  if (contentDetails.enableEmbed && !channel.isEmbeddingAllowed) {
    throw new ApiError(400, 'invalidEmbedSetting');
  }
  const broadcast: DevBroadcast = {
    id: createRandomId(11),
    snippet,
    status: {...status, lifeCycleStatus: 'created'},
    contentDetails,
  };
  channel.broadcasts.push(broadcast);
  return broadcast;
}

function bindBroadcast(request: ApiRequest) {
  const broadcast = getBroadcast(request);
  const stream = getStream(request.channel, request.query.streamId);
  if (broadcast.snippet.actualStartTime) {
    throw new ApiError(403, 'liveBroadcastBindingNotAllowed');
  }
  broadcast.contentDetails.boundStreamId = stream.id;
  broadcast.status.lifeCycleStatus = 'ready';
  return broadcast;
}

/** Auto-start makes every transition before `complete`. */
async function transitionBroadcast(request: ApiRequest) {
  const broadcast = getBroadcast(request);
  const {broadcastStatus} = request.query;
  if (!broadcastStatus) {
    throw new ApiError(400, 'statusRequired');
  }
  if (broadcastStatus === broadcast.status.lifeCycleStatus) {
    throw new ApiError(403, 'redundantTransition');
  }
  if (
    broadcastStatus !== 'complete' ||
    broadcast.status.lifeCycleStatus !== 'live'
  ) {
    throw new ApiError(403, 'invalidTransition');
  }
  broadcast.status.lifeCycleStatus = 'complete';
  await request.ingest.endStream(
    getStream(request.channel, broadcast.contentDetails.boundStreamId)
      .streamKey,
  );
  return broadcast;
}

function deleteBroadcast(request: ApiRequest) {
  const {id, status} = getBroadcast(request);
  if (status.lifeCycleStatus === 'live') {
    throw new ApiError(403, 'liveBroadcastDeletionNotAllowed');
  }
  request.channel.broadcasts = request.channel.broadcasts.filter(
    broadcast => broadcast.id !== id,
  );
}

function insertStream({channel, body, parts}: ApiRequest) {
  const {snippet, cdn} = parseBody(streamBodySchema, body, parts);
  const stream = {id: createRandomId(24), streamKey: createRandomId(20)};
  channel.streams.push(stream);
  const ingestionInfo = {
    streamName: stream.streamKey,
    rtmpsIngestionAddress: INGEST_URL,
  };
  return {id: stream.id, snippet, cdn: {...cdn, ingestionInfo}};
}

function deleteStream({channel, query}: ApiRequest) {
  const {id} = getStream(channel, query.id);
  const isBound = channel.broadcasts.some(
    ({contentDetails, status}) =>
      contentDetails.boundStreamId === id &&
      status.lifeCycleStatus !== 'complete',
  );
  if (isBound) {
    throw new ApiError(403, 'liveStreamDeletionNotAllowed');
  }
  channel.streams = channel.streams.filter(stream => stream.id !== id);
}

type Endpoint = [
  operation: YouTubeOperation,
  method: 'get' | 'post' | 'delete',
  path: string,
  handleRequest: (request: ApiRequest) => unknown,
];

export const ENDPOINTS: Endpoint[] = [
  ['channels.list', 'get', '/channels', listChannels],
  ['liveBroadcasts.list', 'get', '/liveBroadcasts', listBroadcasts],
  ['liveBroadcasts.insert', 'post', '/liveBroadcasts', insertBroadcast],
  ['liveBroadcasts.bind', 'post', '/liveBroadcasts/bind', bindBroadcast],
  [
    'liveBroadcasts.transition',
    'post',
    '/liveBroadcasts/transition',
    transitionBroadcast,
  ],
  ['liveBroadcasts.delete', 'delete', '/liveBroadcasts', deleteBroadcast],
  ['liveStreams.insert', 'post', '/liveStreams', insertStream],
  ['liveStreams.delete', 'delete', '/liveStreams', deleteStream],
];
