import {broadcastRequestSchemas} from '../../../domain/broadcasts/contract';
import {describePermissions} from '../../support/callablePermissions';
import {broadcastPermissionCases} from './permissionCases';

describePermissions(broadcastRequestSchemas, broadcastPermissionCases);
