import * as z from 'zod';
import {createTextSchema} from '../common/fields';
import {SPORTS, TEAM_COLORS} from './models';

export const MIN_PERIODS_PER_GAME = 1;
export const MAX_PERIODS_PER_GAME = 9;

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone}).format(0);
    return true;
  } catch {
    return false;
  }
}

/** An IANA zone name. The pattern excludes a bare UTC offset, which has no clock changes. */
const timeZoneSchema = z
  .string()
  .max(64)
  .regex(/^[A-Za-z]/)
  .refine(isSupportedTimeZone);

/** The fields of a team that a coach or manager enters. */
export const teamDetailsSchema = z.strictObject({
  name: createTextSchema(60),
  sport: z.enum(SPORTS),
  seasonLabel: createTextSchema(40),
  color: z.enum(TEAM_COLORS),
  timeZone: timeZoneSchema,
  periodsPerGame: z.int().min(MIN_PERIODS_PER_GAME).max(MAX_PERIODS_PER_GAME),
});

export type TeamDetails = z.output<typeof teamDetailsSchema>;
