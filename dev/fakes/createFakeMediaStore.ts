import type {MediaStore} from '../../src/services/media/MediaStore';
import type {UserContext} from '../../src/services/UserContext';
import {getDevEmbedUrl} from './getDevEmbedUrl';

// TODO: implement photos with the roster feature.
export function createFakeMediaStore(_context: UserContext): MediaStore {
  const rejectCall = () =>
    Promise.reject(new Error('photos are not implemented'));
  return {
    put: rejectCall,
    remove: rejectCall,
    urlFor: async media =>
      media.kind === 'video' ? getDevEmbedUrl(media) : rejectCall(),
  };
}
