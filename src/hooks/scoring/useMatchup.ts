import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../domain/schedule/models';
import {getMatchup, type Matchup} from '../../../domain/scoring/matchup';
import {useTeam} from '../contexts';

export function useMatchup({
  opponent,
  isHome,
}: Pick<TeamEvent, 'opponent' | 'isHome'>): Matchup {
  const {t} = useTranslation();
  const {name, color} = useTeam().team;
  return useMemo(
    () => getMatchup({name, color}, {opponent, isHome}, t('scoring.opponent')),
    [name, color, opponent, isHome, t],
  );
}
