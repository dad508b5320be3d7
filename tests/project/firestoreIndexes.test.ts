import {readdirSync} from 'node:fs';
import path from 'node:path';
import indexFile from '../../firestore.indexes.json';
import {
  ATTRIBUTION_FIELDS,
  AUTHOR_FIELDS,
} from '../../functions/src/accounts/userIdFields';
import {buildEvent} from '../support/factories';
import {listServerQueries, VARIABLE} from './listServerQueries';
import {formatIndex, getRequiredIndex, type QueryShape} from './requiredIndex';

// The emulator does not enforce indexes, so a missing one would fail only in production.

const QUERIES_DIRECTORY = 'src/services/queries';

const DEFAULT_ARGUMENTS = ['teamId', 'recordId', 'published'];
const ARGUMENTS_BY_BUILDER: Record<string, unknown[]> = {
  createPlayerAvailabilityQueries: ['teamId', ['playerId'], [buildEvent()]],
};

type QueryBuilders = Record<
  string,
  (...values: unknown[]) => QueryShape | QueryShape[]
>;

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

function formatField(fieldPath: string, {order, arrayConfig}: IndexMode) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

const declaredIndexes = [
  ...indexFile.indexes.map(({collectionGroup, queryScope, fields}) =>
    formatIndex(
      collectionGroup,
      queryScope,
      fields.map(field => formatField(field.fieldPath, field)),
    ),
  ),
  // An override's entries with collection scope only restore automatic indexes.
  ...indexFile.fieldOverrides.flatMap(({collectionGroup, fieldPath, indexes}) =>
    indexes
      .filter(({queryScope}) => queryScope === 'COLLECTION_GROUP')
      .map(index =>
        formatIndex(collectionGroup, index.queryScope, [
          formatField(fieldPath, index),
        ]),
      ),
  ),
];

function listAppQueries(): QueryShape[] {
  return readdirSync(QUERIES_DIRECTORY)
    .filter(fileName => fileName.endsWith('Queries.ts'))
    .flatMap(fileName =>
      Object.entries(
        jest.requireActual<QueryBuilders>(
          path.resolve(QUERIES_DIRECTORY, fileName),
        ),
      ),
    )
    .flatMap(([builderName, buildQuery]) =>
      buildQuery(...(ARGUMENTS_BY_BUILDER[builderName] ?? DEFAULT_ARGUMENTS)),
    );
}

/** Account deletion runs one collection-group query for each row of its two tables. */
function expandVariableGroup(query: QueryShape): QueryShape[] {
  if (query.source !== 'collectionGroup' || query.path !== VARIABLE) {
    return [query];
  }
  return [...AUTHOR_FIELDS, ...ATTRIBUTION_FIELDS].map(
    ([collectionName, fieldName]) => ({
      ...query,
      path: collectionName,
      filters: [[fieldName, '==', null]],
    }),
  );
}

const requiredIndexes = [
  ...listAppQueries(),
  ...listServerQueries().flatMap(expandVariableGroup),
].flatMap(query => getRequiredIndex(query) ?? []);

test('every index that a query requires is declared', () => {
  expect(
    requiredIndexes.filter(index => !declaredIndexes.includes(index)),
  ).toEqual([]);
});

test('every declared index is required by a query', () => {
  expect(
    declaredIndexes.filter(index => !requiredIndexes.includes(index)),
  ).toEqual([]);
});

test.each([
  'notifications',
  'oauthStates',
  'rateLimits',
  'signInCodes',
  'tokenRevocations',
])('%s has a TTL policy on expiresAt', collectionGroup => {
  expect(indexFile.fieldOverrides).toContainEqual(
    expect.objectContaining({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
    }),
  );
});
