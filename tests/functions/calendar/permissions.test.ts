import {calendarRequestSchemas} from '../../../domain/calendar/contract';
import {describePermissions, MEMBERS} from '../../support/callablePermissions';
import type {TeamFixture} from '../../support/teamFixture';

const linkCase = {
  allowedActors: MEMBERS,
  createRequest: ({teamId}: TeamFixture) => ({teamId}),
  foreignIdErrorCode: null,
};

describePermissions(calendarRequestSchemas, {
  getCalendarLink: linkCase,
  resetCalendarLink: linkCase,
});
