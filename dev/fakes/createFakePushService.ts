import type {PushService} from '../../src/services/notifications/PushService';
import type {UserContext} from '../../src/services/UserContext';

// TODO: implement with the notifications feature.
export function createFakePushService(_context: UserContext): PushService {
  return {clearTeam: async () => {}, clearAll: async () => {}};
}
