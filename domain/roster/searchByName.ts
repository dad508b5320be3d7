import Fuse, {type FuseOptionKey} from 'fuse.js';

/** The items that match `query` in one of `keys`, best first. It allows for accents and small misspellings. */
export function searchByName<Item>(
  items: Item[],
  query: string,
  keys: FuseOptionKey<Item>[],
): Item[] {
  const searchText = query.trim();
  if (!searchText) {
    return items;
  }
  const index = new Fuse(items, {
    keys,
    threshold: 0.3,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  return index.search(searchText).map(({item}) => item);
}
