import {scheduleRequestSchemas} from '../../../domain/schedule/contract';
import {describePermissions} from '../../support/callablePermissions';
import {schedulePermissionCases} from './permissionCases';

describePermissions(scheduleRequestSchemas, schedulePermissionCases);
