import {DomainError} from '../../../domain/common/errors';
import {getEmbedUrl} from '../../../domain/media/embedUrl';
import {getTeamDocumentPath} from '../../../domain/paths';
import type {PlayerPhoto} from '../../../domain/roster/models';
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

  return {
    put: ({teamId, playerId, photoKey}, imageBase64) =>
      callFunction('setPlayerPhoto', {teamId, playerId, photoKey, imageBase64}),
    async urlFor(media) {
      if (media.kind === 'video') {
        return getEmbedUrl(media);
      }
      return getImageUri(
        (await cache.readPhoto(media)) ?? (await downloadPhoto(media)),
      );
    },
    async remove(photo) {
      const {teamId, playerId, photoKey} = photo;
      await callFunction('removePlayerPhoto', {teamId, playerId, photoKey});
      await cache.removePhoto(photo);
    },
  };
}
