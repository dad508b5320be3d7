import type {calendarRequestSchemas} from '../../../domain/calendar/contract';
import {MEMBERS, type PermissionCases} from '../../support/callablePermissions';
import type {TeamFixture} from '../../support/teamFixture';

const linkCase = {
  allowedActors: MEMBERS,
  createRequest: ({teamId}: TeamFixture) => ({teamId}),
  foreignIdErrorCode: null,
};

export const calendarPermissionCases: PermissionCases<
  typeof calendarRequestSchemas
> = {
  getCalendarLink: linkCase,
  resetCalendarLink: linkCase,
};
