import {mediaRequestSchemas} from '../../../domain/media/contract';
import {describePermissions} from '../../support/callablePermissions';
import {mediaPermissionCases} from './permissionCases';

describePermissions(mediaRequestSchemas, mediaPermissionCases);
