import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createIssueOptions, createTextSchema, idSchema} from '../common/fields';
import {facebookVideoLinkSchema} from '../media/contract';
import {YOUTUBE_PRIVACY_STATUSES, type BroadcastState} from './models';
import {timelineSchema} from './timeline';

export const MAX_BROADCAST_TITLE_LENGTH = 100;

/** The fields that the broadcaster chooses. Facebook ignores the last two. */
export const broadcastDetailsShape = {
  // YouTube refuses angle brackets in a title.
  title: createTextSchema(MAX_BROADCAST_TITLE_LENGTH).refine(
    title => !/[<>]/.test(title),
    createIssueOptions('invalidBroadcastTitle'),
  ),
  privacyStatus: z.enum(YOUTUBE_PRIVACY_STATUSES),
  isMadeForKids: z.boolean(),
};

export type BroadcastDetails = z.output<
  z.ZodObject<typeof broadcastDetailsShape>
>;

export const broadcastRequestSchemas = {
  startBroadcast: createTeamRequestSchema({
    broadcastId: idSchema,
    eventId: idSchema,
    destinationId: idSchema,
    ...broadcastDetailsShape,
  }),
  sendBroadcastHeartbeat: createTeamRequestSchema({
    broadcastId: idSchema,
    timeline: timelineSchema,
  }),
  endBroadcast: createTeamRequestSchema({
    broadcastId: idSchema,
    finalState: z.enum(['ended', 'failed']).default('ended'),
    /** Only the broadcasting device has it. */
    timeline: timelineSchema.optional(),
  }),
  setBroadcastVideoLink: createTeamRequestSchema({
    broadcastId: idSchema,
    ...facebookVideoLinkSchema.shape,
  }),
};

export interface BroadcastResponses {
  /** `streamKey` is the single-use YouTube key. It is `null` for Facebook, whose key the device supplies. */
  startBroadcast: {ingestUrl: string; streamKey: string | null};
  sendBroadcastHeartbeat: {state: BroadcastState};
}

export type BroadcastErrorCode =
  | 'alreadyLive'
  | 'broadcastEnded'
  | 'broadcastLimitReached'
  | 'destinationNeedsReconnect'
  | 'destinationNotApproved'
  | 'eventNotStreamable'
  | 'invalidBroadcastTitle'
  | 'liveStreamingNotEnabled'
  | 'youtubeBroadcastLimitReached'
  | 'youtubeQuotaExceeded'
  | 'youtubeRateLimited'
  | 'youtubeUnavailable';
