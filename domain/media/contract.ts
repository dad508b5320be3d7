import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createIssueOptions, createTextSchema, idSchema} from '../common/fields';
import {LIMITS} from '../common/limits';
import {
  MAX_HIGHLIGHT_DURATION_SEC,
  MAX_MEDIA_TITLE_LENGTH,
  MAX_SYNC_OFFSET_SEC,
} from './models';
import {MAX_VIDEO_LINK_LENGTH, parseVideoLink} from './videoLink';

/** The most media items of one game that are listed, or published, at once. */
export const MAX_GAME_MEDIA_ITEM_COUNT = 1000;

const MAX_VIDEO_OFFSET_SEC = 24 * 60 * 60;

const titleSchema = createTextSchema(MAX_MEDIA_TITLE_LENGTH);

export const replayDetailsSchema = z.strictObject({
  title: titleSchema,
  syncOffsetSec: z.int().min(-MAX_SYNC_OFFSET_SEC).max(MAX_SYNC_OFFSET_SEC),
});

export const highlightDetailsSchema = z.strictObject({
  title: titleSchema,
  range: z.strictObject({
    startSec: z.int().min(0).max(MAX_VIDEO_OFFSET_SEC),
    durationSec: z.int().min(1).max(MAX_HIGHLIGHT_DURATION_SEC),
  }),
  playerIds: z.array(idSchema).max(LIMITS.playersPerTeam),
});

export type HighlightDetails = z.output<typeof highlightDetailsSchema>;

export const linkedReplaySchema = z.strictObject({
  eventId: idSchema,
  title: titleSchema,
  videoLink: createTextSchema(MAX_VIDEO_LINK_LENGTH).refine(
    link => parseVideoLink(link) !== null,
    createIssueOptions('videoLinkUnrecognized'),
  ),
});

export const facebookVideoLinkSchema = z.strictObject({
  videoLink: createTextSchema(MAX_VIDEO_LINK_LENGTH).refine(
    link => parseVideoLink(link)?.platform === 'facebook_page',
    createIssueOptions('facebookLinkRequired'),
  ),
});

export const mediaRequestSchemas = {
  publishMediaItems: createTeamRequestSchema({
    mediaItemIds: z.array(idSchema).min(1).max(MAX_GAME_MEDIA_ITEM_COUNT),
  }),
  unpublishMediaItem: createTeamRequestSchema({mediaItemId: idSchema}),
  deleteMediaItem: createTeamRequestSchema({mediaItemId: idSchema}),
  updateReplay: createTeamRequestSchema({
    replayId: idSchema,
    ...replayDetailsSchema.shape,
  }),
  saveHighlight: createTeamRequestSchema({
    highlightId: idSchema,
    replayId: idSchema,
    ...highlightDetailsSchema.shape,
  }),
  addLinkedReplay: createTeamRequestSchema({
    replayId: idSchema,
    ...linkedReplaySchema.shape,
  }),
  setReplayVideoLink: createTeamRequestSchema({
    replayId: idSchema,
    ...facebookVideoLinkSchema.shape,
  }),
};

export type MediaErrorCode =
  | 'videoLinkUnrecognized'
  | 'facebookLinkRequired'
  | 'filmingDeclined'
  | 'highlightOutOfRange'
  | 'highlightLimitReached'
  | 'replayLimitReached';
