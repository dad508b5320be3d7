import {destinationRequestSchemas} from '../../../domain/destinations/contract';
import {describePermissions} from '../../support/callablePermissions';
import {destinationPermissionCases} from './permissionCases';

describePermissions(destinationRequestSchemas, destinationPermissionCases);
