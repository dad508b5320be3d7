import {useTranslation} from 'react-i18next';
import type {Player} from '../../../../domain/roster/models';
import {listActionTypes} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {usePlayerSeasonTotals} from '../../../hooks/scoring/usePlayerSeasonTotals';
import {formatTotalName} from '../../../i18n/scoringText';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';
import {StatisticList} from './StatisticList';

/** A player's totals in the season's final games. */
export function PlayerSeasonTotals({player}: {player: Player}) {
  const {t} = useTranslation();
  const {sport} = useTeam().team;
  const totals = usePlayerSeasonTotals(player.id);
  if (Object.keys(totals).length === 0) {
    return null;
  }
  return (
    <Card isPadded>
      <Typography role="heading" variant="heading">
        {t('scoring.season.playerTotals')}
      </Typography>
      <StatisticList
        statistics={listActionTypes(sport).map(actionType => ({
          label: formatTotalName(t, sport, actionType),
          value: totals[actionType] ?? 0,
        }))}
      />
    </Card>
  );
}
