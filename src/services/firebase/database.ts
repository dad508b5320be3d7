import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  terminate,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import {DomainError} from '../../../domain/common/errors';
import {SECOND_MS} from '../../../domain/common/time';
import type {ErrorCode} from '../../../domain/contract';
import type {Unsubscribe} from '../deviceServices';
import type {QueryDescriptor} from './queryDescriptor';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

// Without it, the SDK emits nothing when the server confirms a result that it already holds.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

const ERROR_CODE_BY_STATUS: Partial<Record<FirestoreError['code'], ErrorCode>> =
  {
    'permission-denied': 'notPermitted',
    unauthenticated: 'unauthenticated',
    unavailable: 'offline',
  };

/** One user's access to Firestore. Every failure is a DomainError. */
export interface Database {
  /**
   * Reports only while the listener is in sync with the server. A result can include unacknowledged writes.
   * A document query gives zero documents or one.
   */
  subscribeToQuery<Document>(
    descriptor: QueryDescriptor<Document>,
    onDocuments: (documents: Document[]) => void,
    onError: (error: DomainError) => void,
  ): Unsubscribe;
  fetchDocument<Document>(path: string): Promise<Document | null>;
  /** Creates the document or sets the given fields. A timeout rejects but does not cancel the write. */
  mergeDocument(path: string, fields: object): Promise<void>;
  /** Reconnects now. After an outage the SDK's own backoff can wait for up to a minute. */
  resetConnection(): Promise<void>;
  close(): Promise<void>;
}

function convertFirestoreError({code, message}: FirestoreError): DomainError {
  return new DomainError(
    ERROR_CODE_BY_STATUS[code] ?? 'unexpected',
    `${code}: ${message}`,
  );
}

/** Converts top-level Timestamps to epoch milliseconds, so that documents are plain JSON. */
function convertSnapshot<Document>(snapshot: DocumentSnapshot): Document {
  const fields = snapshot.data({serverTimestamps: 'estimate'}) ?? {};
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value instanceof Timestamp) {
      fields[fieldName] = value.toMillis();
    }
  }
  return fields as Document;
}

/** Updates a listener's previous result in place, converting only the documents that changed. */
function applyDocumentChanges<Document>(
  documents: Document[],
  snapshot: QuerySnapshot,
) {
  for (const change of snapshot.docChanges()) {
    if (change.type !== 'added') {
      documents.splice(change.oldIndex, 1);
    }
    if (change.type !== 'removed') {
      documents.splice(change.newIndex, 0, convertSnapshot(change.doc));
    }
  }
}

/** Whether the snapshot only adds this device's unacknowledged documents, which the write queue shows already. */
function isLocalAddition(snapshot: QuerySnapshot): boolean {
  // An addition to a result at its limit also removes the last document.
  const changes = snapshot.docChanges().filter(({type}) => type !== 'removed');
  return (
    changes.length > 0 &&
    changes.every(
      change => change.type === 'added' && change.doc.metadata.hasPendingWrites,
    )
  );
}

function awaitRequest<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(
    request.catch(error => Promise.reject(convertFirestoreError(error))),
    REQUEST_TIMEOUT_MS,
    new DomainError(
      'offline',
      `Firestore did not respond in ${REQUEST_TIMEOUT_MS} ms`,
    ),
  );
}

export function buildQuery(firestore: Firestore, descriptor: QueryDescriptor) {
  const {source, path, filters = [], order} = descriptor;
  return query(
    source === 'collectionGroup'
      ? collectionGroup(firestore, path)
      : collection(firestore, path),
    ...filters.map(filter => where(...filter)),
    ...(order ? [orderBy(...order)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}

export function createDatabase(firestore: Firestore): Database {
  let isClosed = false;
  return {
    subscribeToQuery<Document>(
      descriptor: QueryDescriptor<Document>,
      onDocuments: (documents: Document[]) => void,
      onError: (error: DomainError) => void,
    ) {
      const handleError = (error: FirestoreError) => {
        // Closing aborts every listener that is still attached, which is not a failure.
        if (!isClosed) {
          onError(convertFirestoreError(error));
        }
      };
      // An offline SDK emits empty or partial results from its memory. They must not replace stored data.
      if (descriptor.source === 'document') {
        return onSnapshot(
          doc(firestore, descriptor.path),
          LISTEN_OPTIONS,
          snapshot => {
            if (!snapshot.metadata.fromCache) {
              onDocuments(snapshot.exists() ? [convertSnapshot(snapshot)] : []);
            }
          },
          handleError,
        );
      }
      const documents: Document[] = [];
      return onSnapshot(
        buildQuery(firestore, descriptor),
        LISTEN_OPTIONS,
        snapshot => {
          applyDocumentChanges(documents, snapshot);
          if (!snapshot.metadata.fromCache && !isLocalAddition(snapshot)) {
            onDocuments([...documents]);
          }
        },
        handleError,
      );
    },
    async fetchDocument<Document>(path: string) {
      const snapshot = await awaitRequest(
        getDocFromServer(doc(firestore, path)),
      );
      return snapshot.exists() ? convertSnapshot<Document>(snapshot) : null;
    },
    mergeDocument: (path, fields) =>
      awaitRequest(setDoc(doc(firestore, path), fields, {merge: true})),
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    close() {
      isClosed = true;
      return terminate(firestore);
    },
  };
}
