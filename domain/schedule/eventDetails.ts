import * as z from 'zod';
import {
  createIssueOptions,
  createOptionalTextSchema,
  createTextSchema,
  epochMsSchema,
} from '../common/fields';
import {EVENT_TIMINGS, EVENT_TYPES} from './models';

const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_ARRIVAL_MINUTES = 240;

/** The fields of an event that a coach enters or imports. */
export const eventDetailsShape = {
  type: z.enum(EVENT_TYPES),
  title: createTextSchema(MAX_EVENT_TITLE_LENGTH),
  opponent: createOptionalTextSchema(60),
  start: epochMsSchema,
  end: epochMsSchema,
  timing: z.enum(EVENT_TIMINGS),
  location: createOptionalTextSchema(200),
  isHome: z.boolean().nullable(),
  notes: createOptionalTextSchema(2000),
  arrivalMinutes: z.int().min(0).max(MAX_ARRIVAL_MINUTES).nullable(),
  uniform: createOptionalTextSchema(60),
};

export const eventDetailsSchema = z
  .strictObject(eventDetailsShape)
  .refine(
    ({start, end}) => end > start,
    createIssueOptions('endNotAfterStart', 'end'),
  );

export type EventDetails = z.output<typeof eventDetailsSchema>;

export function deriveGameTitle(
  opponent: string,
  isHome: boolean | null,
): string {
  return `${isHome === false ? 'at' : 'vs'} ${opponent}`;
}
