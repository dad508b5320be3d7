import {useStore} from 'zustand';
import {SessionProvider} from '../components/app/SessionProvider';
import {AccountDeletionOverlay} from '../components/auth/AccountDeletionOverlay';
import {useRuntime} from '../hooks/contexts';
import {
  PendingInviteContext,
  useInviteLinkListener,
} from '../hooks/teams/usePendingInvite';
import {introductionScreens, signInScreens} from './routes/accountRoutes';
import {ScreenStack} from './ScreenStack';
import {SignedInNavigator} from './SignedInNavigator';

export function AppNavigator() {
  const {user, isIntroductionComplete, isDeletingAccount} = useStore(
    useRuntime().authStore,
  );
  const pendingInvite = useInviteLinkListener();
  return (
    <PendingInviteContext value={pendingInvite}>
      {user ? (
        <SessionProvider user={user}>
          <SignedInNavigator />
        </SessionProvider>
      ) : (
        <ScreenStack
          screens={isIntroductionComplete ? signInScreens : introductionScreens}
        />
      )}
      {isDeletingAccount && <AccountDeletionOverlay />}
    </PendingInviteContext>
  );
}
