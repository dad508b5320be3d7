import {useCallback, useMemo} from 'react';
import {
  DEFAULT_TEAM_PREFERENCES,
  type TeamPreferences,
} from '../../domain/accounts/models';
import {createTeamPreferencesQuery} from '../services/queries/teamQueries';
import {useSession, useTeam} from './contexts';
import {useShowError} from './useErrorText';
import {useDocument} from './useQuery';
import {useQueuedPayloads} from './useQueueItems';

/** The user's preferences for the open team, with queued changes applied. */
export function useTeamPreferences() {
  const {userId, writeQueue} = useSession();
  const teamId = useTeam().team.id;
  const showError = useShowError();
  const {data: storedPreferences, isLoading} = useDocument(
    createTeamPreferencesQuery(userId, teamId),
  );
  const queuedChanges = useQueuedPayloads('preferences');

  const preferences: TeamPreferences = useMemo(
    () =>
      Object.assign(
        {},
        DEFAULT_TEAM_PREFERENCES,
        storedPreferences,
        ...queuedChanges,
      ),
    [storedPreferences, queuedChanges],
  );

  const setPreference = useCallback(
    <Field extends keyof TeamPreferences>(
      field: Field,
      value: TeamPreferences[Field],
    ) => {
      writeQueue
        .enqueueWrite({
          kind: 'preferences',
          teamId,
          targetId: field,
          payload: {[field]: value},
        })
        .catch(showError);
    },
    [writeQueue, teamId, showError],
  );

  return {preferences, isLoading, setPreference};
}
