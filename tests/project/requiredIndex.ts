import type {QueryDescriptor} from '../../src/services/firebase/queryDescriptor';

export type QueryShape = Pick<
  QueryDescriptor,
  'source' | 'path' | 'filters' | 'order'
>;

const INDEX_MODE_BY_EQUALITY_OPERATOR: Record<string, string> = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
};

export function formatIndex(
  collectionName: string,
  queryScope: string,
  fields: string[],
): string {
  return `${collectionName} ${queryScope} (${fields.join(', ')})`;
}

/**
 * The index that `firestore.indexes.json` must declare for a query. It is `null` where the automatic
 * indexes suffice: within one collection, for a single field or for equality filters alone.
 */
export function getRequiredIndex({
  source,
  path,
  filters = [],
  order,
}: QueryShape): string | null {
  const equalityFields = filters.flatMap(([field, operator]) =>
    operator in INDEX_MODE_BY_EQUALITY_OPERATOR
      ? `${field} ${INDEX_MODE_BY_EQUALITY_OPERATOR[operator]}`
      : [],
  );
  const rangeFieldNames = filters.flatMap(([field, operator]) =>
    operator in INDEX_MODE_BY_EQUALITY_OPERATOR ? [] : field,
  );
  const sortedFieldNames = new Set([
    ...(order ? [order[0]] : []),
    ...rangeFieldNames,
  ]);
  const direction = order?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const fields = [
    ...equalityFields,
    ...[...sortedFieldNames].map(field => `${field} ${direction}`),
  ];

  const collectionName = path.slice(path.lastIndexOf('/') + 1);
  if (source === 'collectionGroup') {
    return formatIndex(collectionName, 'COLLECTION_GROUP', fields);
  }
  return sortedFieldNames.size > 0 && fields.length > 1
    ? formatIndex(collectionName, 'COLLECTION', fields)
    : null;
}
