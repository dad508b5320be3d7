import {useStore} from 'zustand';
import {SessionProvider} from '../components/app/SessionProvider';
import {useRuntime} from '../hooks/contexts';
import {authScreens} from './routes/accountRoutes';
import {ScreenStack} from './ScreenStack';
import {SignedInNavigator} from './SignedInNavigator';

export function AppNavigator() {
  const user = useStore(useRuntime().authStore, state => state.user);
  if (!user) {
    return <ScreenStack screens={authScreens} />;
  }
  return (
    <SessionProvider user={user}>
      <SignedInNavigator />
    </SessionProvider>
  );
}
