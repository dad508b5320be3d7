import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {TeamAccess} from '../../domain/teams/permissions';
import {NotificationRouter} from '../components/notifications/NotificationRouter';
import {NotificationSync} from '../components/notifications/NotificationSync';
import {TeamContext, useSession} from '../hooks/contexts';
import {useOwnMemberships} from '../hooks/teams/useOwnMemberships';
import {useDocument} from '../hooks/useQuery';
import {createTeamDetailsQuery} from '../services/queries/teamQueries';
import {setupScreens} from './routes/accountRoutes';
import {chatScreens} from './routes/chatRoutes';
import {rosterScreens} from './routes/rosterRoutes';
import {scheduleScreens} from './routes/scheduleRoutes';
import {scoringScreens} from './routes/scoringRoutes';
import {settingsScreens} from './routes/settingsRoutes';
import {streamingScreens} from './routes/streamingRoutes';
import {watchScreens} from './routes/watchRoutes';
import {ScreenStack} from './ScreenStack';
import {TeamTabs} from './TeamTabs';

const TEAM_SCREENS = {
  TeamTabs: {component: TeamTabs},
  ...scheduleScreens,
  ...rosterScreens,
  ...chatScreens,
  ...scoringScreens,
  ...streamingScreens,
  ...watchScreens,
  ...settingsScreens,
  ...setupScreens,
};

/** The selected team and the user's membership in it, or `null` while either is unknown. */
function useSelectedTeamAccess(): TeamAccess | null {
  const selectedTeamId = useStore(
    useSession().teamSelectionStore,
    state => state.selectedTeamId,
  );
  const membership = useOwnMemberships().documents.find(
    ({teamId}) => teamId === selectedTeamId,
  );
  const {data: team} = useDocument(
    membership ? createTeamDetailsQuery(membership.teamId) : null,
  );
  return useMemo(
    () => (team && membership ? {team, membership} : null),
    [team, membership],
  );
}

export function SignedInNavigator() {
  const access = useSelectedTeamAccess();
  return (
    <>
      <NotificationSync />
      {access ? (
        <TeamContext key={access.team.id} value={access}>
          <ScreenStack screens={TEAM_SCREENS}>
            <NotificationRouter />
          </ScreenStack>
        </TeamContext>
      ) : (
        <ScreenStack screens={setupScreens} />
      )}
    </>
  );
}
