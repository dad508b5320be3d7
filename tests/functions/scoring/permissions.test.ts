import {scoringRequestSchemas} from '../../../domain/scoring/contract';
import {describePermissions} from '../../support/callablePermissions';
import {scoringPermissionCases} from './permissionCases';

describePermissions(scoringRequestSchemas, scoringPermissionCases);
