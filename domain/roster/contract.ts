import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {createEditedFieldsSchema} from '../common/editedFields';
import {idSchema} from '../common/fields';
import {MAX_PHOTO_UPLOAD_LENGTH} from './models';
import {playerDetailsSchema} from './playerDetails';

const playerRequestSchema = createTeamRequestSchema({playerId: idSchema});
const familyLinkRequestSchema = playerRequestSchema.extend({userId: idSchema});
const photoRequestSchema = playerRequestSchema.extend({photoKey: idSchema});

export const rosterRequestSchemas = {
  savePlayer: playerRequestSchema.extend({
    /** False for an edit, which must not recreate a player who was removed in the meantime. */
    isNew: z.boolean(),
    details: playerDetailsSchema,
    editedFields: createEditedFieldsSchema(playerDetailsSchema),
  }),
  removePlayer: playerRequestSchema,
  setFilmingDeclined: playerRequestSchema.extend({
    isFilmingDeclined: z.boolean(),
  }),
  setPlayerPhoto: photoRequestSchema.extend({
    imageBase64: z.string().min(1).max(MAX_PHOTO_UPLOAD_LENGTH),
  }),
  removePlayerPhoto: photoRequestSchema,
  linkFamily: familyLinkRequestSchema,
  unlinkFamily: familyLinkRequestSchema,
  requestPlayerLink: playerRequestSchema,
  deletePlayerLinkRequest: familyLinkRequestSchema,
};

export type RosterErrorCode =
  | 'jerseyNumberTaken'
  | 'playerLimitReached'
  | 'linkRequestLimitReached'
  | 'selfLinkRefused'
  | 'photoUnsupported'
  | 'photoCameraDenied'
  | 'photoCameraUnavailable';
