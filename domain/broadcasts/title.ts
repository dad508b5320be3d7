import {deriveGameTitle} from '../schedule/eventDetails';
import type {TeamEvent} from '../schedule/models';
import {getShortTeamName} from '../scoring/matchup';
import type {Team} from '../teams/models';
import {MAX_BROADCAST_TITLE_LENGTH} from './contract';

/** A title such as "Hawks vs Oak Park United", within the limits of a broadcast's title. */
export function suggestBroadcastTitle(
  team: Pick<Team, 'name'>,
  {title, opponent, isHome}: Pick<TeamEvent, 'title' | 'opponent' | 'isHome'>,
): string {
  const gameTitle = opponent ? deriveGameTitle(opponent, isHome) : `– ${title}`;
  return `${getShortTeamName(team.name)} ${gameTitle}`
    .replace(/[<>]/g, '')
    .slice(0, MAX_BROADCAST_TITLE_LENGTH);
}
