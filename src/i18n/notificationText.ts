import type {TFunction} from 'i18next';
import {hasTimeChanged} from '../../domain/notifications/delivery';
import type {
  EventSummary,
  OtherScheduleChanges,
  UserNotification,
} from '../../domain/notifications/models';
import {getGameOutcome} from '../../domain/scoring/results';
import type {DateFormatter} from './dateFormatter';
import {createEventTimeFormatter} from './eventTimeFormatter';
import {joinDetails} from './textFormat';

export function formatNotificationBody(
  t: TFunction,
  dateFormatter: DateFormatter,
  {content, teamTimeZone}: Pick<UserNotification, 'content' | 'teamTimeZone'>,
): string {
  const {formatStart} = createEventTimeFormatter(
    t,
    dateFormatter,
    teamTimeZone,
  );

  /** The time and the location of `event`, each only if it differs in `otherEvent`. */
  function formatDifferences(event: EventSummary, otherEvent: EventSummary) {
    return joinDetails(
      hasTimeChanged(event, otherEvent) && formatStart(event),
      event.location !== otherEvent.location &&
        (event.location ?? t('notifications.alerts.noLocation')),
    );
  }

  function appendOtherChanges(body: string, changes?: OtherScheduleChanges) {
    const {movedCount = 0, addedCount = 0} = changes ?? {};
    return joinDetails(
      body,
      movedCount > 0 &&
        t('notifications.alerts.alsoMoved', {count: movedCount}),
      addedCount > 0 &&
        t('notifications.alerts.alsoAdded', {count: addedCount}),
    );
  }

  switch (content.kind) {
    case 'eventAdded':
    case 'eventCancelled':
    case 'eventRestored':
      return appendOtherChanges(
        t(`notifications.alerts.${content.kind}`, {
          count: content.eventCount,
          title: content.event.title,
          details: formatStart(content.event),
        }),
        'otherChanges' in content ? content.otherChanges : undefined,
      );
    case 'eventMoved':
      return appendOtherChanges(
        t('notifications.alerts.eventMoved', {
          count: content.eventCount,
          title: content.event.title,
          previous: formatDifferences(content.previousEvent, content.event),
          current: formatDifferences(content.event, content.previousEvent),
        }),
        content.otherChanges,
      );
    case 'replyNeeded':
      return t('notifications.alerts.replyNeeded', {
        title: content.event.title,
        details: formatStart(content.event),
      });
    case 'announcement':
      return t('notifications.alerts.announcement', {body: content.body});
    case 'memberJoined':
      return t('notifications.alerts.memberJoined', {
        name: content.displayName,
      });
    case 'liveNow':
      return t('notifications.alerts.liveNow', {title: content.event.title});
    case 'finalScore':
      return t('notifications.alerts.finalScore', {
        ...content.result,
        outcome: t(`scoring.outcomes.${getGameOutcome(content.result)}`),
        title: content.event.title,
      });
    case 'replayPublished':
      return t('notifications.alerts.replayPublished', {title: content.title});
  }
}
