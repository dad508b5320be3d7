export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = itemsByKey.get(key) ?? [];
    group.push(item);
    itemsByKey.set(key, group);
  }
  return itemsByKey;
}

/** Two records match when their keys are equal. A record with the key `null` matches nothing. */
interface MatchRule<Imported, Stored> {
  getImportedKey(record: Imported): string | null;
  getStoredKey(record: Stored): string | null;
}

/** Pairs imported records with stored ones, one to one. An earlier rule is applied to all records first. */
export function matchRecords<Imported, Stored>(
  importedRecords: readonly Imported[],
  storedRecords: readonly Stored[],
  rules: MatchRule<Imported, Stored>[],
): Map<Imported, Stored> {
  const matches = new Map<Imported, Stored>();
  const unmatchedRecords = new Set(storedRecords);
  for (const {getImportedKey, getStoredKey} of rules) {
    const candidatesByKey = groupByKey([...unmatchedRecords], getStoredKey);
    for (const record of importedRecords.filter(item => !matches.has(item))) {
      const key = getImportedKey(record);
      const match = key !== null && candidatesByKey.get(key)?.shift();
      if (match) {
        matches.set(record, match);
        unmatchedRecords.delete(match);
      }
    }
  }
  return matches;
}
