import {createFirestoreMediaStore} from '../../src/services/media/createFirestoreMediaStore';
import type {MediaStore} from '../../src/services/media/MediaStore';
import type {UserContext} from '../../src/services/UserContext';
import {getDevEmbedUrl} from './getDevEmbedUrl';

/**
 * Plays video from the local recordings. Photos are kept on the device and in the Firestore emulator, from
 * which a second test account loads them.
 */
export function createFakeMediaStore(context: UserContext): MediaStore {
  const photoStore = createFirestoreMediaStore(context);
  return {
    ...photoStore,
    urlFor: async media =>
      media.kind === 'video' ? getDevEmbedUrl(media) : photoStore.urlFor(media),
  };
}
