import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {Avatar} from '../../ui/Avatar';

// TODO: show the player's photo.
export function PlayerAvatar({player, size}: {player: Player; size?: number}) {
  return <Avatar name={getPlayerName(player)} size={size} />;
}
