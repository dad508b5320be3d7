import type {availabilityRequestSchemas} from '../../../domain/availability/contract';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';

export const availabilityPermissionCases: PermissionCases<
  typeof availabilityRequestSchemas
> = {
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
};
