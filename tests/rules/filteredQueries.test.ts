import {
  collection,
  collectionGroup,
  getDocsFromServer,
  query,
  where,
  type Query,
  type Firestore,
} from 'firebase/firestore';
import {
  ACTORS,
  isAllowed,
  MEMBERS,
  setUpRulesEnvironment,
  STAFF,
  TEAM_PATH,
} from './rulesEnvironment';

const {getFirestore} = setUpRulesEnvironment('demo-rules-queries');

async function listAllowedActors(createQuery: (firestore: Firestore) => Query) {
  const outcomes = await Promise.all(
    ACTORS.map(actor =>
      isAllowed(getDocsFromServer(createQuery(getFirestore(actor)))),
    ),
  );
  return ACTORS.filter((_, index) => outcomes[index]);
}

describe.each([
  {
    title: 'published media items',
    collectionName: 'mediaItems',
    filters: [where('published', '==', true)],
    expectedActors: MEMBERS,
  },
  {
    title: 'unpublished media items',
    collectionName: 'mediaItems',
    filters: [where('published', '==', false)],
    expectedActors: STAFF,
  },
  {
    title: "one owner's destinations",
    collectionName: 'destinations',
    filters: [where('ownerUserId', '==', 'broadcaster')],
    expectedActors: ['broadcaster', ...STAFF],
  },
  {
    title: 'shared and approved destinations',
    collectionName: 'destinations',
    filters: [where('teamShared', '==', true), where('approvedBy', '!=', null)],
    expectedActors: ['broadcaster', ...STAFF],
  },
  {
    title: 'shared destinations',
    collectionName: 'destinations',
    filters: [where('teamShared', '==', true)],
    expectedActors: STAFF,
  },
  {
    title: "one member's reports",
    collectionName: 'messageReports',
    filters: [where('submittedBy', '==', 'family')],
    expectedActors: ['family', ...STAFF],
  },
  {
    title: "one member's link requests",
    collectionName: 'playerLinkRequests',
    filters: [where('submittedBy', '==', 'family')],
    expectedActors: ['family', ...STAFF],
  },
  {
    title: "a removed member's reports",
    collectionName: 'messageReports',
    filters: [where('submittedBy', '==', 'removedMember')],
    expectedActors: STAFF,
  },
  {
    title: "one team's memberships",
    collectionName: 'memberships',
    filters: [where('teamId', '==', 'hawks')],
    expectedActors: MEMBERS,
  },
])('the query for $title', ({collectionName, filters, expectedActors}) => {
  test(`is allowed to ${expectedActors.join(', ')}`, async () => {
    const allowedActors = await listAllowedActors(firestore =>
      query(collection(firestore, TEAM_PATH, collectionName), ...filters),
    );

    expect(allowedActors).toEqual(expectedActors);
  });

  test('is allowed to no actor across teams', async () => {
    const allowedActors = await listAllowedActors(firestore =>
      query(collectionGroup(firestore, collectionName), ...filters),
    );

    expect(allowedActors).toEqual([]);
  });
});
