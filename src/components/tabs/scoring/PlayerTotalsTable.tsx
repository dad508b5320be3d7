import {useTranslation} from 'react-i18next';
import type {Player} from '../../../../domain/roster/models';
import type {ActionType, GameState} from '../../../../domain/scoring/models';
import {listActionTypes, SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {formatPlayerLabel, formatTotalName} from '../../../i18n/scoringText';
import {PlayerAvatar} from '../roster/PlayerAvatar';
import {StatisticsTable} from './StatisticsTable';

/** One game's totals for each player with a recorded action, in descending order of score. */
export function PlayerTotalsTable({
  gameState: {playerTotals},
}: {
  gameState: GameState;
}) {
  const {t} = useTranslation();
  const {sport} = useTeam().team;
  const {scoringAction} = SPORT_RULES[sport];
  const getTotal = ({id}: Player, actionType: ActionType) =>
    playerTotals[id]?.[actionType];
  const players = usePlayers()
    .players.filter(({id}) => playerTotals[id])
    .sort(
      (first, second) =>
        (getTotal(second, scoringAction) ?? 0) -
        (getTotal(first, scoringAction) ?? 0),
    );
  if (players.length === 0) {
    return null;
  }
  const actionTypes = listActionTypes(sport).filter(actionType =>
    players.some(player => getTotal(player, actionType)),
  );
  return (
    <StatisticsTable
      title={t('scoring.report.playerTotals')}
      columns={actionTypes.map(actionType => ({
        label: formatTotalName(t, sport, actionType),
        minWidth: 44,
        isPrimary: actionType === scoringAction,
      }))}
      rows={players.map(player => ({
        id: player.id,
        label: formatPlayerLabel(t, player),
        leading: <PlayerAvatar player={player} size={28} />,
        values: actionTypes.map(actionType => getTotal(player, actionType)),
      }))}
    />
  );
}
