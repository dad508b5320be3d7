import {setTimeout as waitMs} from 'node:timers/promises';
import * as z from 'zod';
import {DomainError} from '../../../domain/common/errors';
import type {ErrorCode} from '../../../domain/contract';

const RATE_LIMIT_DELAYS_MS = [500, 1500];

const ERROR_CODE_BY_REASON: Record<string, ErrorCode> = {
  liveStreamingNotEnabled: 'liveStreamingNotEnabled',
  livePermissionBlocked: 'liveStreamingNotEnabled',
  insufficientLivePermissions: 'destinationNeedsReconnect',
  insufficientPermissions: 'destinationNeedsReconnect',
  invalid_grant: 'destinationNeedsReconnect',
  invalid_token: 'destinationNeedsReconnect',
  quotaExceeded: 'youtubeQuotaExceeded',
  userBroadcastsExceedLimit: 'youtubeBroadcastLimitReached',
  userRequestsExceedRateLimit: 'youtubeRateLimited',
};

/** The OAuth endpoints put the reason in `error`, and the YouTube API in `error.errors`. */
const requestErrorSchema = z.object({
  response: z.object({
    data: z.object({
      error: z.union([
        z.string(),
        z
          .object({errors: z.array(z.object({reason: z.string()}))})
          .transform(({errors}) => errors[0]?.reason),
      ]),
    }),
  }),
});

/** Replaces the client library's error, which holds the request's tokens and must never be logged. */
class YouTubeError extends DomainError {
  readonly reason: string;

  constructor(operationName: string, reason: string) {
    super(
      ERROR_CODE_BY_REASON[reason] ?? 'youtubeUnavailable',
      `${operationName} failed with reason ${reason}`,
    );
    this.reason = reason;
  }
}

export function hasYouTubeReason(
  error: unknown,
  ...reasons: string[]
): boolean {
  return error instanceof YouTubeError && reasons.includes(error.reason);
}

/** Sends one request to Google, backs off while it is rate-limited, and throws only DomainErrors. */
export async function sendYouTubeRequest<Result>(
  operationName: string,
  sendRequest: () => Promise<Result>,
  [delayMs, ...remainingDelaysMs] = RATE_LIMIT_DELAYS_MS,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    const reason =
      requestErrorSchema.safeParse(error).data?.response.data.error ??
      'unknown';
    if (reason !== 'userRequestsExceedRateLimit' || delayMs === undefined) {
      throw new YouTubeError(operationName, reason);
    }
    await waitMs(delayMs);
    return sendYouTubeRequest(operationName, sendRequest, remainingDelaysMs);
  }
}
