import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getAvailabilityId} from '../../../domain/availability/availability';
import {planReminders} from '../../../domain/notifications/reminders';
import type {Reminder} from '../../services/notifications/NotificationCenter';
import {useSession, useTeam} from '../contexts';
import {useOwnAnswers} from '../schedule/useOwnAnswers';
import {useUpcomingEvents} from '../schedule/useUpcomingEvents';
import {useStartOfToday} from '../useCurrentTime';
import {useMutedKinds} from './useMutedKinds';

/** Schedules the team's reminders again whenever its events, the user's answers or the day change. */
export function useReminders(): void {
  const {t} = useTranslation();
  const {pushService, crashReporter} = useSession();
  const {team, membership} = useTeam();
  const startOfToday = useStartOfToday();
  const {events, isLoading: areEventsLoading} = useUpcomingEvents();
  const {ownPlayers, answerById} = useOwnAnswers(events, 'upcoming');
  const {mutedKinds, isLoading: areMutesLoading} = useMutedKinds();
  const isLoading = areEventsLoading || areMutesLoading;

  useEffect(() => {
    if (isLoading) {
      return;
    }
    const reminders = planReminders({
      events,
      membership,
      mutedKinds,
      now: Date.now(),
      listOwnReplies: eventId =>
        ownPlayers.map(
          ({id}) =>
            answerById.get(getAvailabilityId(eventId, id))?.status ??
            'no_reply',
        ),
    }).map(({kind, event, triggerAt}): Reminder => ({
      id: `${kind}/${team.id}/${event.id}`,
      kind,
      kindLabel: t(`notifications.kinds.${kind}`),
      title: team.name,
      // A closed app cannot learn of a change, so the text states no time or location.
      body: t(`notifications.reminders.${kind}`, {title: event.title}),
      target: {teamId: team.id, screen: 'event', eventId: event.id},
      triggerAt,
    }));
    pushService
      .replaceReminders(team.id, reminders)
      .catch(crashReporter.recordError);
  }, [
    isLoading,
    events,
    ownPlayers,
    answerById,
    mutedKinds,
    membership,
    team.id,
    team.name,
    startOfToday,
    pushService,
    crashReporter,
    t,
  ]);
}
