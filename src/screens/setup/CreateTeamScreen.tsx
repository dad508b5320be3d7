import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SPORT_RULES} from '../../../domain/scoring/sports';
import type {TeamDetails} from '../../../domain/teams/teamDetails';
import {TeamForm} from '../../components/setup/TeamForm';
import {useSession} from '../../hooks/contexts';
import {useOpenTeam} from '../../hooks/teams/useOpenTeam';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {createId} from '../../services/createId';

export function CreateTeamScreen() {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {timeZone} = useDateFormatter();
  const openTeam = useOpenTeam();
  const [teamId] = useState(createId);

  async function createTeam(details: TeamDetails) {
    await callFunction('createTeam', {teamId, ...details});
    openTeam(teamId);
  }

  return (
    <TeamForm
      title={t('teams.picker.create')}
      submitButton={{
        label: t('teams.form.create'),
        accessibilityLabel: t('teams.form.createLabel'),
      }}
      defaultValues={{
        name: '',
        seasonLabel: '',
        sport: 'soccer',
        color: 'blue',
        timeZone,
        periodsPerGame: SPORT_RULES.soccer.defaultPeriodCount,
      }}
      onSubmit={createTeam}
    />
  );
}
