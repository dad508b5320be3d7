import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createOptionalTextSchema} from '../common/fields';
import {LIMITS} from '../common/limits';
import {playerDetailsSchema} from '../roster/playerDetails';
import {eventDetailsSchema} from '../schedule/eventDetails';

export const MAX_UID_LENGTH = 500;

const importedEventSchema = z.strictObject({
  /** Identifies an event, or one occurrence of it, in a calendar feed. A table row has none. */
  uid: createOptionalTextSchema(MAX_UID_LENGTH),
  /** An end that the source does not state leaves a stored event's duration unchanged. */
  isEndInferred: z.boolean().default(false),
  /** A cancelled event cancels the stored one that it matches, and is never added. */
  isCancelled: z.boolean().default(false),
  details: eventDetailsSchema,
});

export type ImportedEvent = z.output<typeof importedEventSchema>;

export const importRequestSchemas = {
  importSchedule: createTeamRequestSchema({
    events: z.array(importedEventSchema).min(1).max(LIMITS.importRecords),
  }),
  importRoster: createTeamRequestSchema({
    players: z.array(playerDetailsSchema).min(1).max(LIMITS.importRecords),
  }),
};

interface ImportCounts {
  addedCount: number;
  updatedCount: number;
}

export interface ImportResponses {
  importSchedule: ImportCounts;
  importRoster: ImportCounts;
}

export type ImportErrorCode =
  | 'importEmpty'
  | 'importTooLarge'
  | 'importTooManyRows'
  | 'importTooManyRecords'
  | 'importWorkbook'
  | 'importUnsupportedFile'
  | 'importUndecodable'
  | 'importUnclosedQuote'
  | 'importInvalidCalendar'
  | 'importCalendarAsRoster'
  | 'importInvalidLink'
  | 'importLinkUnreachable';
