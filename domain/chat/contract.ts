import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createTextSchema, idSchema} from '../common/fields';
import {MAX_MESSAGE_LENGTH, REPORT_REASONS} from './models';

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH);

export const announcementSchema = z.strictObject({body: messageBodySchema});

export const chatRequestSchemas = {
  pinAnnouncement: createTeamRequestSchema({
    announcementId: idSchema,
    ...announcementSchema.shape,
  }),
  unpinAnnouncement: createTeamRequestSchema({announcementId: idSchema}),
  reportMessage: createTeamRequestSchema({
    messageId: idSchema,
    reason: z.enum(REPORT_REASONS),
  }),
  removeMessage: createTeamRequestSchema({messageId: idSchema}),
  dismissMessageReports: createTeamRequestSchema({messageId: idSchema}),
};
