import {readFileSync} from 'node:fs';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import {getServerUrl} from '../../dev/config';
import {
  ACCESS_CASES,
  OPERATIONS,
  type AccessCase,
  type Operation,
} from './accessCases';
import {
  ACTORS,
  isAllowed,
  setUpRulesEnvironment,
  type Actor,
} from './rulesEnvironment';

const PROJECT_ID = 'demo-rules-matrix';

const {getFirestore, seedDocuments} = setUpRulesEnvironment(PROJECT_ID);

const REQUESTS: Record<
  Operation,
  (firestore: Firestore, accessCase: AccessCase) => Promise<unknown>
> = {
  get: (firestore, {path}) => getDocFromServer(doc(firestore, path)),
  list: (firestore, {path}) => getDocsFromServer(doc(firestore, path).parent),
  listGroup: (firestore, {path}) =>
    getDocsFromServer(
      collectionGroup(firestore, doc(firestore, path).parent.id),
    ),
  create: (firestore, {path, fields}) => setDoc(doc(firestore, path), fields),
  update: (firestore, {path, fields, changes = fields}) =>
    updateDoc(doc(firestore, path), changes),
  delete: (firestore, {path}) => deleteDoc(doc(firestore, path)),
};

async function listAllowedActors(accessCase: AccessCase, operation: Operation) {
  const {path, fields} = accessCase;
  const arrangeDocument = () =>
    seedDocuments({[path]: operation === 'create' ? null : fields});
  const allowedActors: Actor[] = [];
  await arrangeDocument();
  for (const actor of ACTORS) {
    if (await isAllowed(REQUESTS[operation](getFirestore(actor), accessCase))) {
      allowedActors.push(actor);
      await arrangeDocument();
    }
  }
  await seedDocuments({[path]: fields});
  return allowedActors;
}

describe.each(ACCESS_CASES)('$path', accessCase => {
  for (const operation of OPERATIONS) {
    const expectedActors = accessCase.allowedActors[operation] ?? [];
    test(`${operation} is allowed to ${expectedActors.join(', ') || 'no actor'}`, async () => {
      expect(await listAllowedActors(accessCase, operation)).toEqual(
        expectedActors,
      );
    });
  }
});

test.each(ACTORS)(
  "the collection-group query for family's memberships is allowed to %s only if that is family",
  async actor => {
    const ownMemberships = query(
      collectionGroup(getFirestore(actor), 'memberships'),
      where('userId', '==', 'family'),
    );

    expect(await isAllowed(getDocsFromServer(ownMemberships))).toBe(
      actor === 'family',
    );
  },
);

interface CoverageNode {
  sourcePosition: {line: number};
  values?: unknown[];
  children?: CoverageNode[];
}

function flattenNodes(nodes: CoverageNode[]): CoverageNode[] {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children ?? [])]);
}

// The report accumulates over the tests above, so this test must stay last.
test('the coverage report shows every expression of the rules as evaluated', async () => {
  const response = await fetch(
    `${getServerUrl('firestore')}/emulator/v1/projects/${PROJECT_ID}:ruleCoverage`,
  );
  const nodes = flattenNodes((await response.json()).report);
  const sourceLines = readFileSync('firestore.rules', 'utf8').split('\n');

  const unevaluatedLines = nodes
    .filter(node => !node.values)
    .map(node => sourceLines[node.sourcePosition.line - 1]);

  expect(nodes).not.toHaveLength(0);
  expect(unevaluatedLines).toEqual([]);
});
