import {useTranslation} from 'react-i18next';
import {listAssignableRoles} from '../../../../domain/teams/membershipRules';
import type {Membership, Role} from '../../../../domain/teams/models';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useOptimisticValue} from '../../../hooks/teams/useOptimisticValue';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {Field} from '../../ui/Field';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {Typography} from '../../ui/Typography';

export function MemberRoleField({member}: {member: Membership}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {membership} = useTeam();
  const requestConfirmation = useConfirmation();
  const {teamId, userId} = member;
  const assignableRoles = listAssignableRoles(membership, member);
  const {value, changeValue, isSaving} = useOptimisticValue(member.role, role =>
    callFunction('updateMembership', {teamId, userId, role}),
  );

  const confirmOwnRoleChange = () =>
    requestConfirmation({
      title: t('teams.members.ownRoleTitle'),
      message: t('teams.members.ownRoleMessage'),
      confirmLabel: t('teams.members.ownRoleConfirm'),
      isDestructive: true,
    });

  async function selectRole(role: Role) {
    if (role === value) {
      return;
    }
    if (userId !== membership.userId || (await confirmOwnRoleChange())) {
      await changeValue(role);
    }
  }

  if (assignableRoles.length === 0) {
    return (
      <Field
        label={t('teams.members.role')}
        hint={t('teams.members.coachRoleLocked')}>
        <Typography variant="heading">{t(`common.roles.${value}`)}</Typography>
      </Field>
    );
  }
  return (
    <Field
      label={t('teams.members.role')}
      hint={t(`teams.members.roleDescriptions.${value}`)}>
      <SegmentedControl
        label={t('teams.members.role')}
        segments={assignableRoles.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
        value={value}
        isDisabled={isSaving}
        onChange={selectRole}
      />
    </Field>
  );
}
