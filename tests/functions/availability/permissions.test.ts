import {availabilityRequestSchemas} from '../../../domain/availability/contract';
import {describePermissions, STAFF} from '../../support/callablePermissions';

describePermissions(availabilityRequestSchemas, {
  setAvailability: {
    allowedActors: [...STAFF, 'family'],
    createRequest: ({teamId, game, linkedPlayer}) => ({
      teamId,
      eventId: game.id,
      playerId: linkedPlayer.id,
      status: 'going',
      note: null,
      changedAt: Date.now(),
    }),
  },
  remindFamilies: {
    allowedActors: STAFF,
    createRequest: ({teamId, game}) => ({teamId, eventId: game.id}),
  },
});
