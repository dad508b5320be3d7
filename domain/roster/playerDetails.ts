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

/** Reads "7", "07" and "#7". Other text gives NaN, which the number schema refuses. */
function parseJerseyNumber(text: string): number | null {
  const digits = text.replace(/^\s*#/, '').trim();
  if (!digits) {
    return null;
  }
  return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : NaN;
}

/** The same fields as text, as they are typed into a form or a spreadsheet. */
export const playerTextSchema = playerDetailsSchema.extend({
  number: z
    .string()
    .transform(parseJerseyNumber)
    .pipe(playerDetailsSchema.shape.number),
});
