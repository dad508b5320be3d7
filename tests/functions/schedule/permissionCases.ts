import type {scheduleRequestSchemas} from '../../../domain/schedule/contract';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {buildEventDetails} from '../../support/scheduleFactories';
import type {TeamFixture} from '../../support/teamFixture';

const scopedEventCase = {
  allowedActors: STAFF,
  createRequest: ({teamId, game}: TeamFixture) => ({teamId, eventId: game.id}),
};

export const schedulePermissionCases: PermissionCases<
  typeof scheduleRequestSchemas
> = {
  saveEvent: {
    allowedActors: STAFF,
    createRequest: ({teamId, game}) => ({
      teamId,
      eventId: game.id,
      details: buildEventDetails({title: 'Cup final'}),
      editScope: 'single',
    }),
  },
  cancelEvent: scopedEventCase,
  restoreEvent: scopedEventCase,
  deleteEvent: scopedEventCase,
};
