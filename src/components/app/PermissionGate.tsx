import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Permission} from '../../../domain/teams/permissions';
import {useTeam} from '../../hooks/contexts';
import {usePermission} from '../../hooks/usePermission';
import {EmptyState} from '../ui/EmptyState';
import {Screen} from '../ui/Screen';
import {ScreenHeader} from '../ui/ScreenHeader';

interface PermissionGateProps {
  permission: Permission;
  children: ReactNode;
}

/** Replaces an open screen as soon as a role change or a feature toggle takes `permission` away. */
export function PermissionGate({permission, children}: PermissionGateProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const isPermitted = usePermission(permission);
  if (isPermitted) {
    return children;
  }
  return (
    <Screen>
      <ScreenHeader title={team.name} />
      <EmptyState
        icon={Lock}
        title={t('common.notPermitted.title')}
        message={t('common.notPermitted.message')}
      />
    </Screen>
  );
}
