import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {
  createOptionalTextSchema,
  epochMsSchema,
  idSchema,
} from '../common/fields';
import {AVAILABILITY_STATUSES, MAX_AVAILABILITY_NOTE_LENGTH} from './models';

export const availabilityRequestSchemas = {
  setAvailability: createTeamRequestSchema({
    eventId: idSchema,
    playerId: idSchema,
    status: z.enum(AVAILABILITY_STATUSES),
    /** Without it the stored note stays. `null` erases it. */
    note: createOptionalTextSchema(MAX_AVAILABILITY_NOTE_LENGTH).optional(),
    changedAt: epochMsSchema,
  }),
  remindFamilies: createTeamRequestSchema({eventId: idSchema}),
};

export interface AvailabilityResponses {
  remindFamilies: {recipientCount: number};
}

export type AvailabilityErrorCode = 'availabilityLocked';
