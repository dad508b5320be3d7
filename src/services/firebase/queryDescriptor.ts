import type {OrderByDirection, WhereFilterOp} from 'firebase/firestore';
import {
  getTeamCollectionPath,
  getTeamDocumentPath,
  type TeamCollectionName,
  type TeamDocuments,
} from '../../../domain/paths';

export type QueryFilter<Field = string> = readonly [
  field: Field,
  operator: WhereFilterOp,
  value: unknown,
];

interface QueryConstraints<Field = string> {
  filters?: readonly QueryFilter<Field>[];
  order?: readonly [field: Field, direction: OrderByDirection];
  limit?: number;
}

/** A Firestore read as plain data, so that it can be compared, shared and cached. */
export interface QueryDescriptor<Document = unknown> extends QueryConstraints {
  /** Identifies the result in the cache. Subscribers with the same key share one listener. */
  key: string;
  source: 'document' | 'collection' | 'collectionGroup';
  path: string;
  /** A transient result is not stored on the device, and is dropped with its last subscriber. */
  isTransient?: boolean;
  /** Never set. It only carries the document type. */
  documentType?: Document;
}

type FieldName<Document> = Document extends unknown
  ? keyof Document & string
  : never;

/** `queryName` must differ between queries of one collection that select different documents. */
export function createTeamQuery<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
  queryName: string,
  options: QueryConstraints<FieldName<TeamDocuments[Name]>> & {
    isTransient?: boolean;
  } = {},
): QueryDescriptor<TeamDocuments[Name]> {
  const path = getTeamCollectionPath(teamId, collectionName);
  return {key: `${path}?${queryName}`, source: 'collection', path, ...options};
}

export function createDocumentQuery<Document>(
  path: string,
): QueryDescriptor<Document> {
  return {key: path, source: 'document', path};
}

export function createTeamDocumentQuery<Name extends TeamCollectionName>(
  teamId: string,
  collectionName: Name,
  documentId: string,
): QueryDescriptor<TeamDocuments[Name]> {
  return createDocumentQuery(
    getTeamDocumentPath(teamId, collectionName, documentId),
  );
}
