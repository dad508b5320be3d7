import {initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  writeBatch,
  deleteDoc,
  type Firestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {HOST, PORTS, PROJECT_ID} from '../../dev/config';
import {
  getTeamCollectionPath,
  getTeamDocumentPath,
  type TeamCollectionName,
  type TeamDocuments,
} from '../../domain/paths';

/** A client that arranges and inspects data. The emulator applies no rules to the token "owner". */
export function createAdminFirestore(projectId: string): Firestore {
  const firestore = getFirestore(
    initializeApp({projectId}, `admin-${projectId}`),
  );
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, {
    mockUserToken: 'owner',
  });
  return firestore;
}

export const adminFirestore = createAdminFirestore(PROJECT_ID);

/**
 * Reads use Firestore Lite, which has no cache. The emulator can report a document as missing at a time
 * after the commit that creates it, and the full SDK then ignores that document as older than its cache.
 */
const uncachedFirestore = lite.getFirestore(
  initializeApp({projectId: PROJECT_ID}, 'admin-uncached'),
);
lite.connectFirestoreEmulator(uncachedFirestore, HOST, PORTS.firestore, {
  mockUserToken: 'owner',
});

const BATCH_SIZE = 500;

/** Creates each document, or sets the given fields of an existing one. */
export async function writeDocuments(
  fieldsByPath: Record<string, object>,
): Promise<void> {
  const entries = Object.entries(fieldsByPath);
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = writeBatch(adminFirestore);
    for (const [path, fields] of entries.slice(index, index + BATCH_SIZE)) {
      batch.set(doc(adminFirestore, path), fields, {merge: true});
    }
    await batch.commit();
  }
}

export type TeamDocumentLists = {
  [Name in TeamCollectionName]?: (Partial<TeamDocuments[Name]> & {
    id: string;
  })[];
};

export function writeTeamDocuments(
  teamId: string,
  documentLists: TeamDocumentLists,
): Promise<void> {
  const entries = Object.entries(documentLists).flatMap(
    ([collectionName, documents]) =>
      documents.map(fields => [
        getTeamDocumentPath(
          teamId,
          collectionName as TeamCollectionName,
          fields.id,
        ),
        fields,
      ]),
  );
  return writeDocuments(Object.fromEntries(entries));
}

export function deleteDocument(path: string): Promise<void> {
  return deleteDoc(doc(adminFirestore, path));
}

export async function readDocument<Document>(
  path: string,
): Promise<Document | undefined> {
  const snapshot = await lite.getDoc(lite.doc(uncachedFirestore, path));
  return snapshot.data() as Document | undefined;
}

export async function readCollection<Document>(
  path: string,
): Promise<Document[]> {
  const {docs} = await lite.getDocs(lite.collection(uncachedFirestore, path));
  return docs.map(snapshot => snapshot.data() as Document);
}

export function readTeamDocument<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
  documentId: string,
) {
  return readDocument<TeamDocuments[Name]>(
    getTeamDocumentPath(teamId, collectionName, documentId),
  );
}

export function readTeamCollection<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
) {
  return readCollection<TeamDocuments[Name]>(
    getTeamCollectionPath(teamId, collectionName),
  );
}
