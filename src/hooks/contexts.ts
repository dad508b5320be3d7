import {createContext, useContext} from 'react';
import type {TeamAccess} from '../../domain/teams/permissions';
import type {AppServices} from '../services/AppServices';
import type {AppRuntime} from '../stores/appRuntime';
import type {SignedInUser} from '../stores/authStore';
import type {UserSession} from '../stores/userSession';

/** Returns a context, and a hook that throws when it is called outside that context's provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }
  return [Context, useRequiredContext] as const;
}

export const [ServicesContext, useServices] =
  createRequiredContext<AppServices>('ServicesContext');
export const [RuntimeContext, useRuntime] =
  createRequiredContext<AppRuntime>('RuntimeContext');
export const [SignedInUserContext, useSignedInUser] =
  createRequiredContext<SignedInUser>('SignedInUserContext');
export const [SessionContext, useSession] =
  createRequiredContext<UserSession>('SessionContext');

/** The open team and the user's membership in it. */
export const [TeamContext, useTeam] =
  createRequiredContext<TeamAccess>('TeamContext');
