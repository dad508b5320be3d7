import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {usePlayerPhoto} from '../../../hooks/roster/usePlayerPhoto';
import {Avatar} from '../../ui/Avatar';

export function PlayerAvatar({player, size}: {player: Player; size?: number}) {
  const {photoUri} = usePlayerPhoto(player);
  return (
    <Avatar name={getPlayerName(player)} size={size} imageUri={photoUri} />
  );
}
