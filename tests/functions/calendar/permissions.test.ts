import {calendarRequestSchemas} from '../../../domain/calendar/contract';
import {describePermissions} from '../../support/callablePermissions';
import {calendarPermissionCases} from './permissionCases';

describePermissions(calendarRequestSchemas, calendarPermissionCases);
