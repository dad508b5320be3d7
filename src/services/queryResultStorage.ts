import type {EpochMs} from '../../domain/common/time';
import type {CrashReporter} from './deviceServices';
import type {RecordStorage} from './recordStorage';

export const MAX_STORED_DOCUMENTS_PER_QUERY = 500;

export interface QueryResult {
  /** The path of the queried document or collection. */
  path: string;
  documents: unknown[];
  /** Whether the query's limit was reached. */
  hasMore: boolean;
  updatedAt: EpochMs;
}

function isQueryResult({path, documents}: QueryResult): boolean {
  return (
    typeof path === 'string' &&
    Array.isArray(documents) &&
    documents.every(item => typeof item === 'object' && item !== null)
  );
}

/** The device's copy of query results. The server can rebuild it, so a storage failure is only reported. */
export function createQueryResultStorage(
  userStorage: RecordStorage,
  {recordError}: CrashReporter,
) {
  const storage = userStorage.getNamespace('cache');
  return {
    async readResults(): Promise<[key: string, result: QueryResult][]> {
      try {
        const records = await storage.readAllRecords<QueryResult>();
        return [...records].filter(([, result]) => isQueryResult(result));
      } catch (error) {
        // One unreadable record fails the whole read, and would fail it again at each start.
        recordError(error);
        await storage.clearRecords().catch(recordError);
        return [];
      }
    },
    writeResult(key: string, result: QueryResult): void {
      const documents = result.documents.slice(
        0,
        MAX_STORED_DOCUMENTS_PER_QUERY,
      );
      const hasMore =
        result.hasMore || documents.length < result.documents.length;
      storage
        .writeRecord(key, {...result, documents, hasMore})
        .catch(recordError);
    },
    removeResults(keys: string[]): void {
      storage.removeRecords(keys).catch(recordError);
    },
  };
}
