import express, {Router, type ErrorRequestHandler} from 'express';
import {listenOnLoopback} from '../listenOnLoopback';
import {createOAuthRoutes} from './oauthRoutes';
import type {Ingest} from './rtmpIngest';
import {ENDPOINTS} from './youtubeOperations';
import {
  channelById,
  findChannel,
  type DevChannel,
  type YouTubeOperation,
} from './youtubeState';
import {ApiError} from './youtubeValidation';

function throwInjectedError(
  channel: DevChannel,
  operation: YouTubeOperation,
  isApplied: boolean,
) {
  const injectedError = channel.injectedErrors.find(
    error =>
      error.operation === operation &&
      error.count > 0 &&
      Boolean(error.isApplied) === isApplied,
  );
  if (injectedError) {
    injectedError.count -= 1;
    throw new ApiError(
      injectedError.reason === 'backendError' ? 503 : 403,
      injectedError.reason,
    );
  }
}

function authorizeOperation(
  operation: YouTubeOperation,
  authorizationHeader: string | undefined,
) {
  const channel = findChannel(
    ({tokens}) =>
      tokens !== null && authorizationHeader === `Bearer ${tokens.accessToken}`,
  );
  if (!channel) {
    throw new ApiError(401, 'authError');
  }
  throwInjectedError(channel, operation, false);
  if (!channel.isLiveEnabled && operation !== 'channels.list') {
    throw new ApiError(403, 'liveStreamingNotEnabled');
  }
  return channel;
}

const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ApiError)) {
    next(error);
    return;
  }
  const {httpStatus, message} = error;
  response.status(httpStatus).json({
    error: {code: httpStatus, message, errors: [{reason: message, message}]},
  });
};

function createApiRoutes(ingest: Ingest) {
  const router = Router();
  for (const [operation, method, path, handleRequest] of ENDPOINTS) {
    router[method](path, async ({headers, query, body = {}}, response) => {
      const channel = authorizeOperation(operation, headers.authorization);
      if (method !== 'delete' && !query.part) {
        throw new ApiError(400, 'required');
      }
      const resource = await handleRequest({
        channel,
        query,
        parts: String(query.part).split(','),
        body,
        ingest,
      });
      throwInjectedError(channel, operation, true);
      response.status(resource ? 200 : 204).json(resource);
    });
  }
  return router.use(sendApiError);
}

/** Google's OAuth endpoints and the YouTube Live API. Tests read and edit a channel at `/dev/channels/<id>`. */
export function startYouTubeServer(ingest: Ingest): Promise<void> {
  const app = express()
    .use(express.json())
    .use(createOAuthRoutes())
    .use('/youtube/v3', createApiRoutes(ingest));
  app.all('/dev/channels/:channelId', ({params, body}, response) => {
    const channel = channelById.get(params.channelId);
    if (channel) {
      response.json(Object.assign(channel, body));
    } else {
      response.sendStatus(404);
    }
  });
  return listenOnLoopback('youtube', app);
}
