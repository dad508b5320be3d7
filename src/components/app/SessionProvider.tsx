import {useCallback, type ReactNode} from 'react';
import {
  SessionContext,
  SignedInUserContext,
  useRuntime,
} from '../../hooks/contexts';
import {useDisposable} from '../../hooks/useDisposable';
import type {SignedInUser} from '../../stores/authStore';
import {loadUserSession} from '../../stores/userSession';
import {CacheResetBoundary} from './CacheResetBoundary';

interface SessionProviderProps {
  user: SignedInUser;
  children: ReactNode;
}

export function SessionProvider({user, children}: SessionProviderProps) {
  const runtime = useRuntime();
  const session = useDisposable(
    useCallback(() => loadUserSession(runtime, user.id), [runtime, user.id]),
  );
  if (!session) {
    return null;
  }
  return (
    <SignedInUserContext value={user}>
      <SessionContext value={session}>
        <CacheResetBoundary
          queryCache={session.queryCache}
          connectionStore={runtime.connectionStore}>
          {children}
        </CacheResetBoundary>
      </SessionContext>
    </SignedInUserContext>
  );
}
