import type {Player} from './models';
import {getPlayerName} from './players';
import {searchByName} from './searchByName';

/** Matches a jersey number by its leading digits, and a name or position approximately. */
export function searchPlayers(players: Player[], query: string): Player[] {
  const searchText = query.trim().replace(/^#/, '');
  if (/^\d+$/.test(searchText)) {
    return players.filter(({number}) =>
      number?.toString().startsWith(searchText),
    );
  }
  return searchByName(players, searchText, [
    {name: 'name', getFn: getPlayerName, weight: 2},
    'position',
  ]);
}
