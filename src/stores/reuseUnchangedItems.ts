import isEqual from 'fast-deep-equal';

const getId = (item: unknown) => (item as {id?: string}).id;

/**
 * Reuses each previous item that has the same `id` and content, and the previous array if nothing changed,
 * so that memoized components do not render again.
 */
export function reuseUnchangedItems<Item>(
  previousItems: Item[],
  items: Item[],
): Item[] {
  const previousById = new Map(previousItems.map(item => [getId(item), item]));
  const mergedItems = items.map(item => {
    const previousItem = previousById.get(getId(item));
    return previousItem && isEqual(previousItem, item) ? previousItem : item;
  });
  return isEqual(previousItems, mergedItems) ? previousItems : mergedItems;
}
