import {hasPermission, type Permission} from '../../domain/teams/permissions';
import {useTeam} from './contexts';

export function usePermission(permission: Permission): boolean {
  return hasPermission(useTeam(), permission);
}
