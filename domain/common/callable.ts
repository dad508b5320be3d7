import * as z from 'zod';
import {idSchema} from './fields';
import type {EpochMs} from './time';

/** The body of every callable response. The app derives its clock offset from `serverTime`. */
export interface ResponseEnvelope<Response> {
  response: Response;
  serverTime: EpochMs;
}

/** The schema of a request about one team. Unknown fields are refused. */
export function createTeamRequestSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
) {
  return z.strictObject({teamId: idSchema, ...shape});
}
