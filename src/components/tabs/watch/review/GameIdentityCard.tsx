import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {useDateFormatter} from '../../../../hooks/useDateFormatter';
import {useTeamColor} from '../../../../hooks/useTeamColor';
import {IdentityCard} from '../../../setup/IdentityCard';
import {Crest} from '../../../ui/Crest';

interface GameIdentityCardProps {
  game: TeamEvent;
  /** Chips under the date. */
  children: ReactNode;
}

/** The game that a form's video belongs to. */
export function GameIdentityCard({game, children}: GameIdentityCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const teamColor = useTeamColor();
  return (
    <IdentityCard
      color={teamColor}
      image={<Crest name={game.opponent ?? t('scoring.opponent')} size={72} />}
      title={game.title}
      subtitle={formatDate(game.start, 'date')}>
      {children}
    </IdentityCard>
  );
}
