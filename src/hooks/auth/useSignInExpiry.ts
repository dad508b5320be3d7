import {useEffect} from 'react';
import {useStore} from 'zustand';
import {hasErrorCode} from '../../../domain/common/errors';
import {reloadCurrentUser} from '../../services/auth/authRequests';
import {useRuntime, useServices, useSession} from '../contexts';

/** Signs out a user whose sign-in was revoked elsewhere, and then clears their teams from the device. */
export function useSignInExpiry(): void {
  const {auth} = useServices().firebase;
  const {authStore} = useRuntime();
  const {userId, queryCache, clearCachedData, crashReporter} = useSession();
  const deniedQueryCount = useStore(
    queryCache,
    entries =>
      Object.values(entries).filter(({error}) =>
        hasErrorCode(error, 'notPermitted'),
      ).length,
  );

  // Rules give no reason for a denial. If it is a revocation, the reload fails and signs the user out.
  useEffect(() => {
    if (deniedQueryCount > 0) {
      void Promise.allSettled([reloadCurrentUser(auth)]);
    }
  }, [deniedQueryCount, auth]);

  useEffect(
    () =>
      authStore.subscribe(({user}, {user: previousUser}) => {
        if (previousUser?.id === userId && user?.id !== userId) {
          clearCachedData().catch(crashReporter.recordError);
        }
      }),
    [authStore, userId, clearCachedData, crashReporter],
  );
}
