import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createEditedFieldsSchema} from '../common/editedFields';
import {idSchema} from '../common/fields';
import {eventDetailsSchema} from './eventDetails';
import {SERIES_SCOPES} from './models';
import {recurrenceSchema} from './recurrence';

const scopedEventRequestSchema = createTeamRequestSchema({
  eventId: idSchema,
  scope: z.enum(SERIES_SCOPES).default('single'),
});

export type ScopedEventRequest = z.output<typeof scopedEventRequestSchema>;

export const scheduleRequestSchemas = {
  /** With `editScope` it edits an existing event. Without, it creates an event or a weekly series. */
  saveEvent: createTeamRequestSchema({
    eventId: idSchema,
    details: eventDetailsSchema,
    recurrence: recurrenceSchema.nullable().default(null),
    editScope: z.enum(SERIES_SCOPES).nullable().default(null),
    editedFields: createEditedFieldsSchema(eventDetailsSchema),
  }).refine(
    ({recurrence, editScope}) => !(recurrence && editScope),
    'recurrence cannot be combined with editScope',
  ),
  cancelEvent: scopedEventRequestSchema,
  restoreEvent: scopedEventRequestSchema,
  deleteEvent: scopedEventRequestSchema,
};

export type ScheduleErrorCode =
  | 'endNotAfterStart'
  | 'eventLimitReached'
  | 'seriesEmpty'
  | 'seriesTooLong'
  | 'scoredGameFieldLocked';
