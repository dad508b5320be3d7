import {createUserCallable} from '../common/callable';
import {loadAdminAuth} from './adminAuth';
import {updateMemberIdentity} from './memberIdentity';

export const updateDisplayName = createUserCallable(
  'updateDisplayName',
  async ({displayName}, {userId}) => {
    const auth = await loadAdminAuth();
    await auth.updateUser(userId, {displayName});
    await updateMemberIdentity(userId, {displayName});
  },
);
