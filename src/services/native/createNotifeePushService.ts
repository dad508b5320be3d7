import type {PushService} from '../notifications/PushService';
import type {UserContext} from '../UserContext';

// TODO: implement with the notifications feature.
export function createNotifeePushService(_context: UserContext): PushService {
  return {clearTeam: async () => {}, clearAll: async () => {}};
}
