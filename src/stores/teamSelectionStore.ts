import {createStore, type StoreApi} from 'zustand/vanilla';
import type {UserContext} from '../services/UserContext';

export const SELECTED_TEAM_KEY = 'selectedTeamId';

export interface TeamSelectionStore extends StoreApi<{
  selectedTeamId: string | null;
}> {
  /** The team opens as soon as the user's membership in it is known. `null` shows the Team picker. */
  selectTeam(teamId: string | null): void;
}

export async function loadTeamSelectionStore({
  storage,
  crashReporter,
}: UserContext): Promise<TeamSelectionStore> {
  const storedTeamId = await storage.readRecord<string>(SELECTED_TEAM_KEY);
  const store = createStore(() => ({selectedTeamId: storedTeamId}));
  return {
    ...store,
    selectTeam(teamId) {
      store.setState({selectedTeamId: teamId});
      storage
        .writeRecord(SELECTED_TEAM_KEY, teamId)
        .catch(crashReporter.recordError);
    },
  };
}
