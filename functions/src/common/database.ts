import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import {
  getTeamCollectionPath,
  getTeamPath,
  type PrivateCollectionName,
  type TeamCollectionName,
  type TeamDocuments,
} from '../../../domain/paths';
import type {Team} from '../../../domain/teams/models';
import {adminApp} from './adminApp';

export const database = getFirestore(adminApp);

export function getTeamReference(teamId: string) {
  return database.doc(getTeamPath(teamId)) as DocumentReference<Team, Team>;
}

export function getTeamCollection<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
) {
  return database.collection(
    getTeamCollectionPath(teamId, collectionName),
  ) as CollectionReference<TeamDocuments[Name]>;
}

export function getPrivateCollection<Document>(
  collectionName: PrivateCollectionName,
) {
  return database.collection(collectionName) as CollectionReference<Document>;
}

export async function readOptionalDocument<Document>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
): Promise<Document | undefined> {
  return (await transaction.get(reference)).data();
}

/** Throws `notFound` if the document does not exist. */
export async function readDocument<Document>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
): Promise<Document> {
  const data = await readOptionalDocument(transaction, reference);
  if (!data) {
    throw new DomainError(
      'notFound',
      `document ${reference.path} does not exist`,
    );
  }
  return data;
}

export async function readDocuments<Document>(
  transaction: Transaction,
  query: Query<Document>,
): Promise<Document[]> {
  const {docs} = await transaction.get(query);
  return docs.map(snapshot => snapshot.data());
}

export async function countDocuments<Document>(
  transaction: Transaction,
  query: Query<Document>,
): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}
