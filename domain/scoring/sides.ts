import type {TeamEvent} from '../schedule/models';
import type {Side} from './models';

/** This team's side of the scoreboard. It is `home` unless the game is marked as away. */
export function getTeamSide({isHome}: Pick<TeamEvent, 'isHome'>): Side {
  return isHome === false ? 'away' : 'home';
}

export function getOppositeSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}
