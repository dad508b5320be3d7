import * as z from 'zod';
import {createTeamRequestSchema} from '../common/callable';
import {idSchema} from '../common/fields';
import {facebookPageShape} from './facebookPage';

export const destinationRequestSchemas = {
  startYouTubeConnection: createTeamRequestSchema({}),
  saveFacebookDestination: createTeamRequestSchema({
    destinationId: idSchema,
    ...facebookPageShape,
  }),
  setDestinationSharing: createTeamRequestSchema({
    destinationId: idSchema,
    teamShared: z.boolean(),
  }),
  setDestinationApproval: createTeamRequestSchema({
    destinationId: idSchema,
    isApproved: z.boolean(),
  }),
  disconnectDestination: createTeamRequestSchema({destinationId: idSchema}),
};

export interface DestinationResponses {
  startYouTubeConnection: {authorizationUrl: string};
}

export type DestinationErrorCode =
  | 'destinationLimitReached'
  | 'destinationNotShared'
  | 'invalidFacebookIngestUrl'
  | 'invalidFacebookPageUrl'
  | 'invalidStreamKey';
