import type {RecordStorage} from '../recordStorage';
import {createSerialExecutor} from '../serialExecutor';
import {getTeamStorage} from '../UserContext';
import type {PhotoReference} from './MediaStore';

/** The record that lists the cached photo keys, so that they can be compared without reading any image. */
const INDEX_KEY = 'photoKeys';

/** The device's copy of player photos, by team and photo key. */
export function createPhotoCache(userStorage: RecordStorage) {
  // Changes run one at a time, because each one reads and rewrites the index.
  const runInOrder = createSerialExecutor();

  const getPhotoStorage = (teamId: string) =>
    getTeamStorage(userStorage, teamId).getNamespace('photos');
  const readIndex = async (teamId: string) =>
    (await getTeamStorage(userStorage, teamId).readRecord<string[]>(
      INDEX_KEY,
    )) ?? [];
  const writeIndex = (teamId: string, photoKeys: string[]) =>
    getTeamStorage(userStorage, teamId).writeRecord(INDEX_KEY, photoKeys);

  return {
    readPhoto: ({teamId, photoKey}: PhotoReference) =>
      getPhotoStorage(teamId).readRecord<string>(photoKey),

    writePhoto: ({teamId, photoKey}: PhotoReference, jpegBase64: string) =>
      runInOrder(async () => {
        await writeIndex(teamId, [
          ...new Set(await readIndex(teamId)).add(photoKey),
        ]);
        await getPhotoStorage(teamId).writeRecord(photoKey, jpegBase64);
      }),

    /** Removes the team's photos other than `photoKeys`, and returns the keys that are still cached. */
    retainPhotos: (teamId: string, photoKeys: string[]) =>
      runInOrder(async () => {
        const cachedKeys = await readIndex(teamId);
        const retainedKeys = cachedKeys.filter(key => photoKeys.includes(key));
        if (retainedKeys.length < cachedKeys.length) {
          await getPhotoStorage(teamId).removeRecords(
            cachedKeys.filter(key => !photoKeys.includes(key)),
          );
          await writeIndex(teamId, retainedKeys);
        }
        return retainedKeys;
      }),
  };
}
