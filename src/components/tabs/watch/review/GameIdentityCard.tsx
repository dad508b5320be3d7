import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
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
  const {formatDay} = useEventTimeFormatter();
  const teamColor = useTeamColor();
  return (
    <IdentityCard
      color={teamColor}
      image={<Crest name={game.opponent ?? t('scoring.opponent')} size={72} />}
      title={game.title}
      subtitle={formatDay(game)}>
      {children}
    </IdentityCard>
  );
}
