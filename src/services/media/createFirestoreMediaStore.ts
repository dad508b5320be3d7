import {DomainError} from '../../../domain/common/errors';
import {getEmbedUrl} from '../../../domain/media/embedUrl';
import {getTeamDocumentPath} from '../../../domain/paths';
import type {PlayerPhoto} from '../../../domain/roster/models';
import {createSerialExecutor} from '../serialExecutor';
import type {UserContext} from '../UserContext';
import {getImageUri, type MediaStore, type PhotoReference} from './MediaStore';
import {createPhotoCache} from './photoCache';

/** Keeps photos in Firestore, with a copy on the device. Video stays on its platform. */
export function createFirestoreMediaStore({
  database,
  callFunction,
  storage,
  crashReporter,
}: UserContext): MediaStore {
  const cache = createPhotoCache(storage);
  const runInOrder = createSerialExecutor();

  async function downloadPhoto(photo: PhotoReference): Promise<string> {
    const path = getTeamDocumentPath(
      photo.teamId,
      'playerPhotos',
      photo.photoKey,
    );
    const storedPhoto = await database.fetchDocument<PlayerPhoto>(path);
    if (!storedPhoto) {
      throw new DomainError('notFound', `document ${path} does not exist`);
    }
    await cache
      .writePhoto(photo, storedPhoto.jpegBase64)
      .catch(crashReporter.recordError);
    return storedPhoto.jpegBase64;
  }

  async function loadPhoto(photo: PhotoReference): Promise<string> {
    return (await cache.readPhoto(photo)) ?? downloadPhoto(photo);
  }

  return {
    put: ({teamId, playerId, photoKey}, imageBase64) =>
      callFunction('setPlayerPhoto', {teamId, playerId, photoKey, imageBase64}),
    async urlFor(media) {
      if (media.kind === 'video') {
        return getEmbedUrl(media);
      }
      return getImageUri(await loadPhoto(media));
    },
    remove: ({teamId, playerId, photoKey}) =>
      callFunction('removePlayerPhoto', {teamId, playerId, photoKey}),
    // In order, so that a download for an earlier roster cannot outlast the removals for a later one.
    syncPhotos: (teamId, photos) =>
      runInOrder(async () => {
        const cachedKeys = await cache.retainPhotos(
          teamId,
          photos.map(({photoKey}) => photoKey),
        );
        for (const photo of photos.filter(
          ({photoKey}) => !cachedKeys.includes(photoKey),
        )) {
          await loadPhoto(photo);
        }
      }),
  };
}
