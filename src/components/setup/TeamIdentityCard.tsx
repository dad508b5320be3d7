import {useTranslation} from 'react-i18next';
import type {Team} from '../../../domain/teams/models';
import {formatTeamSeason} from '../../i18n/teamText';
import {teamColors} from '../../styles/tokens';
import {Crest} from '../ui/Crest';
import {IdentityCard} from './IdentityCard';

interface TeamIdentityCardProps {
  team: Pick<Team, 'name' | 'color' | 'sport' | 'seasonLabel'>;
}

export function TeamIdentityCard({team}: TeamIdentityCardProps) {
  const {t} = useTranslation();
  return (
    <IdentityCard
      color={teamColors[team.color]}
      image={<Crest name={team.name} color={team.color} size={72} />}
      title={team.name}
      subtitle={formatTeamSeason(t, team)}
    />
  );
}
