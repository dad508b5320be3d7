import {importRequestSchemas} from '../../../domain/import/contract';
import {describePermissions} from '../../support/callablePermissions';
import {importPermissionCases} from './permissionCases';

describePermissions(importRequestSchemas, importPermissionCases);
