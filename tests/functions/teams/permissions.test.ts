import {teamRequestSchemas} from '../../../domain/teams/contract';
import {describePermissions} from '../../support/callablePermissions';
import {teamPermissionCases} from './permissionCases';

describePermissions(teamRequestSchemas, teamPermissionCases);
