import {availabilityRequestSchemas} from '../../../domain/availability/contract';
import {describePermissions} from '../../support/callablePermissions';
import {availabilityPermissionCases} from './permissionCases';

describePermissions(availabilityRequestSchemas, availabilityPermissionCases);
