import type {
  DocumentReference,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
import {PRIVATE_COLLECTION_NAMES} from '../../../domain/paths';
import {database, getPrivateCollection} from '../common/database';

export const DELETION_TIMEOUT_SEC = 540;

const BATCH_SIZE = 500;

/** `addWrite` must make the document stop matching `query`, which is how the next page is reached. */
async function writeQueryResults(
  query: Query<unknown>,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const pageQuery = query.select().limit(BATCH_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = database.batch();
    page.forEach(({ref}) => addWrite(batch, ref));
    await batch.commit();
    page = await pageQuery.get();
  }
}

export function deleteQueryResults(query: Query<unknown>): Promise<void> {
  return writeQueryResults(query, (batch, reference) =>
    batch.delete(reference),
  );
}

/** `changes` must make each document stop matching `query`. */
export function updateQueryResults(
  query: Query<unknown>,
  changes: Record<string, unknown>,
): Promise<void> {
  return writeQueryResults(query, (batch, reference) =>
    batch.update(reference, changes),
  );
}

export async function deletePrivateDocuments(
  ownerField: 'teamId' | 'userId',
  ownerId: string,
): Promise<void> {
  await Promise.all(
    PRIVATE_COLLECTION_NAMES.map(collectionName =>
      deleteQueryResults(
        getPrivateCollection(collectionName).where(ownerField, '==', ownerId),
      ),
    ),
  );
}
