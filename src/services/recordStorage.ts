import type {CrashReporter, KeyValueStorage} from './deviceServices';
import {createSerialExecutor} from './serialExecutor';

/** Increase it, and migrate older records in `parseRecord`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

/** Versioned JSON records under one key prefix. A record that cannot be parsed reads as missing. */
export interface RecordStorage {
  readRecord<Data>(key: string): Promise<Data | null>;
  readAllRecords<Data>(): Promise<Map<string, Data>>;
  writeRecord(key: string, data: unknown): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
  clearRecords(): Promise<void>;
  getNamespace(namespace: string): RecordStorage;
}

export function createRecordStorage(
  storage: KeyValueStorage,
  crashReporter: CrashReporter,
): RecordStorage {
  // AsyncStorage does not guarantee that concurrent operations finish in call order.
  const runInOrder = createSerialExecutor();

  function parseRecord<Data>(json: string | null): Data | null {
    if (json === null) {
      return null;
    }
    try {
      const {formatVersion, data} = JSON.parse(json);
      return formatVersion === STORAGE_FORMAT_VERSION ? (data ?? null) : null;
    } catch {
      // The parser's own message quotes the stored text, which can be personal data.
      crashReporter.recordError(
        new Error(
          `stored record of ${json.length} characters is not valid JSON`,
        ),
      );
      return null;
    }
  }

  function createNamespace(prefix: string): RecordStorage {
    const listKeys = async () =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

    async function readAllRecords<Data>() {
      const records = new Map<string, Data>();
      for (const [key, json] of Object.entries(
        await storage.getMany(await listKeys()),
      )) {
        const data = parseRecord<Data>(json);
        if (data !== null) {
          records.set(key.slice(prefix.length), data);
        }
      }
      return records;
    }

    return {
      readRecord: key =>
        runInOrder(async () =>
          parseRecord(await storage.getItem(prefix + key)),
        ),
      readAllRecords: <Data>() => runInOrder(readAllRecords<Data>),
      writeRecord: (key, data) =>
        runInOrder(() =>
          storage.setItem(
            prefix + key,
            JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data}),
          ),
        ),
      removeRecords: keys =>
        runInOrder(() => storage.removeMany(keys.map(key => prefix + key))),
      clearRecords: () =>
        runInOrder(async () => storage.removeMany(await listKeys())),
      getNamespace: namespace => createNamespace(`${prefix}${namespace}/`),
    };
  }

  return createNamespace('fieldlight/');
}

export function getUserStorage(
  rootStorage: RecordStorage,
  userId: string,
): RecordStorage {
  return rootStorage.getNamespace(`users/${userId}`);
}
