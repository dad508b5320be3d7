import {useStore} from 'zustand';
import {NotificationRouter} from '../components/notifications/NotificationRouter';
import {NotificationSync} from '../components/notifications/NotificationSync';
import {InviteLinkRouter} from '../components/setup/InviteLinkRouter';
import {useSignInExpiry} from '../hooks/auth/useSignInExpiry';
import {TeamContext, useRuntime, useSignedInUser} from '../hooks/contexts';
import {useSelectedTeamAccess} from '../hooks/teams/useSelectedTeamAccess';
import {
  namePromptScreens,
  passwordPromptScreens,
  setupScreens,
} from './routes/accountRoutes';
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

function TeamNavigator() {
  const access = useSelectedTeamAccess();
  if (!access) {
    return (
      <ScreenStack screens={setupScreens}>
        <InviteLinkRouter />
      </ScreenStack>
    );
  }
  return (
    <TeamContext key={access.team.id} value={access}>
      <ScreenStack screens={TEAM_SCREENS}>
        <NotificationRouter />
        <InviteLinkRouter />
      </ScreenStack>
    </TeamContext>
  );
}

export function SignedInNavigator() {
  const {displayName} = useSignedInUser();
  const passwordPromptReason = useStore(
    useRuntime().authStore,
    state => state.passwordPromptReason,
  );
  useSignInExpiry();
  if (passwordPromptReason) {
    return <ScreenStack screens={passwordPromptScreens} />;
  }
  if (!displayName) {
    return <ScreenStack screens={namePromptScreens} />;
  }
  return (
    <>
      <NotificationSync />
      <TeamNavigator />
    </>
  );
}
