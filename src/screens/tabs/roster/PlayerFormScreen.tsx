import {useTranslation} from 'react-i18next';
import {PermissionGate} from '../../../components/app/PermissionGate';
import {MissingPlayer} from '../../../components/tabs/roster/MissingPlayer';
import {PlayerForm} from '../../../components/tabs/roster/PlayerForm';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import type {ScreenProps} from '../../../navigation/routeTypes';

export function PlayerFormScreen({route}: ScreenProps<'PlayerForm'>) {
  const {t} = useTranslation();
  const {playerById, ownPlayers, ...playersQuery} = usePlayers();
  const playerId = route.params?.playerId;
  const player = playerId ? playerById.get(playerId) : undefined;
  if (playerId && !player) {
    return (
      <MissingPlayer
        title={t('roster.profile.edit')}
        playersQuery={playersQuery}
      />
    );
  }
  const isOwnPlayer = ownPlayers.some(({id}) => id === playerId);
  return (
    <PermissionGate permission={isOwnPlayer ? 'viewTeam' : 'manageTeam'}>
      <PlayerForm player={player} />
    </PermissionGate>
  );
}
