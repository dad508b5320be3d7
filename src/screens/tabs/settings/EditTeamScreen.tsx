import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listEditedFields} from '../../../../domain/common/editedFields';
import type {TeamDetails} from '../../../../domain/teams/teamDetails';
import {TeamForm} from '../../../components/setup/TeamForm';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useCloseScreen} from '../../../hooks/useCloseScreen';

export function EditTeamScreen() {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const {team} = useTeam();
  // `team` follows other people's edits, whereas the form keeps the values that it opened with.
  const [originalDetails] = useState<TeamDetails>({
    name: team.name,
    sport: team.sport,
    seasonLabel: team.seasonLabel,
    color: team.color,
    timeZone: team.timeZone,
    periodsPerGame: team.periodsPerGame,
  });

  async function saveTeam(details: TeamDetails) {
    const changes = Object.fromEntries(
      listEditedFields(details, originalDetails).map(fieldName => [
        fieldName,
        details[fieldName],
      ]),
    );
    await callFunction('updateTeam', {teamId: team.id, ...changes});
    showToast(t('teams.form.saved'));
    closeScreen();
  }

  return (
    <TeamForm
      title={t('teams.form.editTitle')}
      submitButton={{label: t('common.save')}}
      seasonHint={t('teams.form.seasonEditHint')}
      defaultValues={originalDetails}
      onSubmit={saveTeam}
    />
  );
}
