import {useTranslation} from 'react-i18next';
import type {TeamDetails} from '../../../../domain/teams/teamDetails';
import {TeamForm} from '../../../components/setup/TeamForm';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function EditTeamScreen({navigation}: ScreenProps<'EditTeam'>) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {
    id: teamId,
    name,
    sport,
    seasonLabel,
    color,
    timeZone,
    periodsPerGame,
  } = useTeam().team;

  async function saveTeam(details: TeamDetails) {
    await callFunction('updateTeam', {teamId, ...details});
    showToast(t('teams.form.saved'));
    navigation.goBack();
  }

  return (
    <TeamForm
      title={t('teams.form.editTitle')}
      submitLabel={t('common.save')}
      defaultValues={{
        name,
        sport,
        seasonLabel,
        color,
        timeZone,
        periodsPerGame,
      }}
      onSubmit={saveTeam}
    />
  );
}
