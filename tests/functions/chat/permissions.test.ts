import {chatRequestSchemas} from '../../../domain/chat/contract';
import {describePermissions} from '../../support/callablePermissions';
import {chatPermissionCases} from './permissionCases';

describePermissions(chatRequestSchemas, chatPermissionCases);
