import DoorOpen from 'lucide-react-native/icons/door-open';
import {useTranslation} from 'react-i18next';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useLastCoachTeamIds} from '../../../hooks/teams/useLastCoachTeamIds';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {ListRow} from '../../ui/ListRow';

export function LeaveTeamRow({onOpenMembers}: {onOpenMembers(): void}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {id: teamId, name: teamName} = useTeam().team;
  const isLastCoach = useLastCoachTeamIds().includes(teamId);
  const requestConfirmation = useConfirmation();
  const [leaveTeam, isLeaving] = useAction(() =>
    callFunction('leaveTeam', {teamId}),
  );

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t('teams.leave.title', {teamName}),
      message: t('teams.leave.message'),
      confirmLabel: t('teams.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveTeam();
    }
  }

  async function showLastCoachDialog() {
    const shouldOpenMembers = await requestConfirmation({
      title: t('teams.lastCoach.title', {teamName}),
      message: t('teams.lastCoach.message'),
      confirmLabel: t('teams.lastCoach.chooseCoach'),
    });
    if (shouldOpenMembers) {
      onOpenMembers();
    }
  }

  return (
    <ListRow
      icon={DoorOpen}
      title={t('teams.leave.action')}
      subtitle={isLastCoach ? t('teams.lastCoach.subtitle') : null}
      isLoading={isLeaving}
      isDestructive
      onPress={isLastCoach ? showLastCoachDialog : confirmLeaving}
    />
  );
}
