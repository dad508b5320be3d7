import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import type {Team} from '../../../domain/teams/models';
import {useAccountExit} from '../../hooks/auth/useAccountExit';
import {useLastCoachTeamIds} from '../../hooks/teams/useLastCoachTeamIds';
import {useOpenTeam} from '../../hooks/teams/useOpenTeam';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useDocument} from '../../hooks/useQuery';
import {createTeamDetailsQuery} from '../../services/queries/teamQueries';
import {ListRow} from '../ui/ListRow';

export function DeleteAccountRow() {
  const {t} = useTranslation();
  const {confirmAccountDeletion} = useAccountExit();
  const requestConfirmation = useConfirmation();
  const openTeam = useOpenTeam();
  const [blockingTeamId] = useLastCoachTeamIds();
  const {data: blockingTeam} = useDocument(
    blockingTeamId ? createTeamDetailsQuery(blockingTeamId) : null,
  );

  async function showLastCoachDialog({id, name}: Team) {
    const shouldOpenTeam = await requestConfirmation({
      title: t('teams.lastCoach.title', {teamName: name}),
      message: t('accounts.deletion.lastCoachMessage'),
      confirmLabel: t('accounts.deletion.openTeam'),
    });
    if (shouldOpenTeam) {
      openTeam(id);
    }
  }

  return (
    <ListRow
      icon={Trash}
      title={t('accounts.deletion.action')}
      subtitle={
        blockingTeam
          ? t('accounts.deletion.lastCoachSubtitle', {
              teamName: blockingTeam.name,
            })
          : t('accounts.deletion.subtitle')
      }
      isDestructive
      onPress={
        blockingTeam
          ? () => showLastCoachDialog(blockingTeam)
          : confirmAccountDeletion
      }
    />
  );
}
