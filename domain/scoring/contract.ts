import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {epochMsSchema, idSchema} from '../common/fields';
import {ACTION_TYPES, SIDES} from './models';

const MAX_ENTERED_SCORE = 999;

const enteredScoreSchema = z.int().min(0).max(MAX_ENTERED_SCORE);

const enteredScoreTextSchema = z
  .string()
  .trim()
  .min(1)
  .transform(Number)
  .pipe(enteredScoreSchema);

export const gameResultFormSchema = z.object({
  teamScore: enteredScoreTextSchema,
  opponentScore: enteredScoreTextSchema,
});

const pointsSchema = z.int().min(1).max(3);

const scoreChangeSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('score'),
    side: z.enum(SIDES),
    points: pointsSchema,
  }),
  // Scores for this team and credits the player, as one change.
  z.strictObject({
    type: z.literal('playerScore'),
    playerId: idSchema,
    points: pointsSchema,
  }),
  z.strictObject({
    type: z.literal('playerAction'),
    playerId: idSchema,
    actionType: z.enum(ACTION_TYPES).exclude(['goal', 'point']),
  }),
  // Names the player who made an earlier score, and adds no score.
  z.strictObject({
    type: z.literal('credit'),
    scoreEventId: idSchema,
    playerId: idSchema,
  }),
  // Takes one point from an earlier score, and from the player who is credited with it.
  z.strictObject({type: z.literal('deduct'), scoreEventId: idSchema}),
  z.strictObject({type: z.literal('period'), step: z.literal([1, -1])}),
  z.strictObject({type: z.literal('undo'), scoreEventId: idSchema}),
  z.strictObject({type: z.literal('final')}),
]);

export type ScoreChange = z.output<typeof scoreChangeSchema>;

export const scoringRequestSchemas = {
  applyScoreChange: createTeamRequestSchema({
    eventId: idSchema,
    /** A retry repeats it. It becomes the ID of the ScoreEvent that the change creates. */
    changeId: idSchema,
    /** 0 for a game that has no GameState yet. Each change adds 1. */
    expectedVersion: z.int().min(0),
    changedAt: epochMsSchema,
    change: scoreChangeSchema,
  }),
  reopenGame: createTeamRequestSchema({eventId: idSchema}),
  enterGameResult: createTeamRequestSchema({
    eventId: idSchema,
    teamScore: enteredScoreSchema,
    opponentScore: enteredScoreSchema,
  }),
};

export type ScoringErrorCode =
  | 'scoreConflict'
  | 'scoreboardLocked'
  | 'gameNotScorable'
  | 'gameAlreadyScored'
  | 'scoreEventLimitReached';
