import {accountRequestSchemas} from '../../../domain/accounts/contract';
import {describePermissions} from '../../support/callablePermissions';
import {accountPermissionCases} from './permissionCases';

describePermissions(accountRequestSchemas, accountPermissionCases);
