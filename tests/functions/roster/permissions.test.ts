import {rosterRequestSchemas} from '../../../domain/roster/contract';
import {describePermissions} from '../../support/callablePermissions';
import {rosterPermissionCases} from './permissionCases';

describePermissions(rosterRequestSchemas, rosterPermissionCases);
