import * as z from 'zod';
import {createOptionalTextSchema, createTextSchema} from '../common/fields';

/** The fields of a player that a user enters or imports. */
export const playerDetailsSchema = z.strictObject({
  firstName: createTextSchema(40),
  lastName: z.string().trim().max(40),
  number: z.int().min(0).max(99).nullable(),
  position: createOptionalTextSchema(40),
});

export type PlayerDetails = z.output<typeof playerDetailsSchema>;
