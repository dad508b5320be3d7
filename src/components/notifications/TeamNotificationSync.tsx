import {useMemo} from 'react';
import type {EpochMs} from '../../../domain/common/time';
import type {Membership} from '../../../domain/teams/models';
import {TeamContext} from '../../hooks/contexts';
import {useChatAlert} from '../../hooks/notifications/useChatAlert';
import {useReminders} from '../../hooks/notifications/useReminders';
import {useDocument} from '../../hooks/useQuery';
import {createTeamDetailsQuery} from '../../services/queries/teamQueries';

interface TeamNotificationSyncProps {
  membership: Membership;
  sessionStartedAt: EpochMs;
}

function ChatAlertSync({sessionStartedAt}: {sessionStartedAt: EpochMs}) {
  useChatAlert(sessionStartedAt);
  return null;
}

function ReminderSync() {
  useReminders();
  return null;
}

/** Runs the screens' hooks for a team that may not be open. For the open team it shares their listeners. */
export function TeamNotificationSync({
  membership,
  sessionStartedAt,
}: TeamNotificationSyncProps) {
  const {data: team} = useDocument(createTeamDetailsQuery(membership.teamId));
  const access = useMemo(() => team && {team, membership}, [team, membership]);
  return (
    access && (
      <TeamContext value={access}>
        <ChatAlertSync sessionStartedAt={sessionStartedAt} />
        <ReminderSync />
      </TeamContext>
    )
  );
}
