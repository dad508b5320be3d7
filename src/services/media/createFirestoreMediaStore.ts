import type {UserContext} from '../UserContext';
import type {MediaStore} from './MediaStore';

// TODO: implement with the roster feature.
export function createFirestoreMediaStore(_context: UserContext): MediaStore {
  const rejectCall = () =>
    Promise.reject(new Error('MediaStore is not implemented'));
  return {put: rejectCall, urlFor: rejectCall, remove: rejectCall};
}
