import {LIMITS} from '../../../domain/common/limits';
import type {RecordStorage} from '../recordStorage';
import {createSerialExecutor} from '../serialExecutor';
import {getTeamStorage} from '../UserContext';
import type {PhotoReference} from './MediaStore';

/** The IDs of the players who have a cached photo, least recently written first. */
const INDEX_KEY = 'photoIndex';

interface CachedPhoto {
  photoKey: string;
  jpegBase64: string;
}

/** The device's copy of player photos: one per player, and at most a full roster per team. */
export function createPhotoCache(userStorage: RecordStorage) {
  const runInOrder = createSerialExecutor();

  const getPhotoStorage = (teamId: string) =>
    getTeamStorage(userStorage, teamId).getNamespace('photos');

  async function storePhoto(
    {teamId, playerId, photoKey}: PhotoReference,
    jpegBase64: string,
  ) {
    const teamStorage = getTeamStorage(userStorage, teamId);
    const storedIds = (await teamStorage.readRecord<string[]>(INDEX_KEY)) ?? [];
    const playerIds = [...storedIds.filter(id => id !== playerId), playerId];
    await Promise.all([
      teamStorage.writeRecord(
        INDEX_KEY,
        playerIds.slice(-LIMITS.playersPerTeam),
      ),
      getPhotoStorage(teamId).removeRecords(
        playerIds.slice(0, -LIMITS.playersPerTeam),
      ),
      getPhotoStorage(teamId).writeRecord(playerId, {photoKey, jpegBase64}),
    ]);
  }

  return {
    async readPhoto({
      teamId,
      playerId,
      photoKey,
    }: PhotoReference): Promise<string | null> {
      const photo =
        await getPhotoStorage(teamId).readRecord<CachedPhoto>(playerId);
      return photo?.photoKey === photoKey ? photo.jpegBase64 : null;
    },
    /** Writes run one at a time, because each one reads and rewrites the index. */
    writePhoto: (photo: PhotoReference, jpegBase64: string) =>
      runInOrder(() => storePhoto(photo, jpegBase64)),
    removePhoto: ({teamId, playerId}: PhotoReference) =>
      getPhotoStorage(teamId).removeRecords([playerId]),
  };
}
