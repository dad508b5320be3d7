import {useTranslation} from 'react-i18next';
import type {ActionType, GameState} from '../../../../domain/scoring/models';
import {listActionTypes, SPORT_RULES} from '../../../../domain/scoring/sports';
import {useTeam} from '../../../hooks/contexts';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {formatPlayerLabel, formatTotalName} from '../../../i18n/scoringText';
import {Avatar} from '../../ui/Avatar';
import {PlayerAvatar} from '../roster/PlayerAvatar';
import {StatisticsTable} from './StatisticsTable';

const AVATAR_SIZE = 28;

/** One game's totals for each current or former player with a recorded action, in descending order of score. */
export function PlayerTotalsTable({
  gameState: {playerTotals},
}: {
  gameState: GameState;
}) {
  const {t} = useTranslation();
  const {sport} = useTeam().team;
  const {scoringAction} = SPORT_RULES[sport];
  const {players, playerById, isLoading, error} = usePlayers();
  const getTotal = (playerId: string, actionType: ActionType) =>
    playerTotals[playerId]?.[actionType];
  const playerIds = [
    ...players.map(({id}) => id).filter(id => playerTotals[id]),
    ...Object.keys(playerTotals).filter(id => !playerById.has(id)),
  ].sort(
    (firstId, secondId) =>
      (getTotal(secondId, scoringAction) ?? 0) -
      (getTotal(firstId, scoringAction) ?? 0),
  );
  // Without the roster, every player would be labelled as a former one.
  if (isLoading || error || playerIds.length === 0) {
    return null;
  }
  const actionTypes = listActionTypes(sport).filter(actionType =>
    playerIds.some(playerId => getTotal(playerId, actionType)),
  );

  function buildRow(playerId: string) {
    const player = playerById.get(playerId);
    const label = formatPlayerLabel(t, player);
    return {
      id: playerId,
      label,
      leading: player ? (
        <PlayerAvatar player={player} size={AVATAR_SIZE} />
      ) : (
        <Avatar name={label} size={AVATAR_SIZE} />
      ),
      values: actionTypes.map(actionType => getTotal(playerId, actionType)),
    };
  }

  return (
    <StatisticsTable
      title={t('scoring.report.playerTotals')}
      columns={actionTypes.map(actionType => ({
        label: formatTotalName(t, sport, actionType),
        minWidth: 44,
        isPrimary: actionType === scoringAction,
      }))}
      rows={playerIds.map(buildRow)}
    />
  );
}
