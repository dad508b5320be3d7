import Fuse from 'fuse.js';
import type {Player} from './models';
import {getPlayerName} from './players';

export const NAME_SEARCH_OPTIONS = {
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** Matches a jersey number by its leading digits, and a name or position approximately. */
export function searchPlayers(players: Player[], query: string): Player[] {
  const searchText = query.trim().replace(/^#/, '');
  if (!searchText) {
    return players;
  }
  if (/^\d+$/.test(searchText)) {
    return players.filter(({number}) =>
      number?.toString().startsWith(searchText),
    );
  }
  const index = new Fuse(players, {
    ...NAME_SEARCH_OPTIONS,
    keys: [{name: 'name', getFn: getPlayerName, weight: 2}, 'position'],
  });
  return index.search(searchText).map(({item}) => item);
}
