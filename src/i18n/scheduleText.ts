import type {TFunction} from 'i18next';
import type {ReplyStatus} from '../../domain/availability/models';
import type {TeamEvent} from '../../domain/schedule/models';
import {joinDetails} from './textFormat';

/** "Practice", or "Game · Home". */
export function formatEventType(
  t: TFunction,
  {type, isHome}: Pick<TeamEvent, 'type' | 'isHome'>,
): string {
  return joinDetails(
    t(`schedule.types.${type}`),
    type === 'game' &&
      isHome !== null &&
      t(isHome ? 'schedule.venues.home' : 'schedule.venues.away'),
  );
}

/** The accessible name of an event in a list. */
export function formatEventLabel(
  t: TFunction,
  event: TeamEvent,
  startText: string,
): string {
  const {title, status, result, location} = event;
  return [
    title,
    status !== 'scheduled' && t(`schedule.statuses.${status}`),
    result && t('schedule.result', {...result}),
    formatEventType(t, event),
    startText,
    location,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The heading of Event detail. A game's card shows the teams, and any other event's card shows the title. */
export function formatEventHeading(t: TFunction, event: TeamEvent) {
  const isGame = event.type === 'game';
  return {
    title: isGame
      ? event.title
      : t(
          event.type === 'practice'
            ? 'schedule.types.practice'
            : 'schedule.detail.teamEvent',
        ),
    subtitle: joinDetails(
      isGame && formatEventType(t, event),
      event.seriesId && t('schedule.detail.weeklySeries'),
    ),
  };
}

export function formatReplyStatus(t: TFunction, status: ReplyStatus): string {
  return status === 'no_reply'
    ? t('availability.noReply')
    : t(`common.availabilityStatuses.${status}`);
}

/** "Maya Chen: Going". */
export function formatNamedAnswer(
  t: TFunction,
  name: string,
  status: ReplyStatus,
): string {
  return t('availability.namedAnswer', {
    name,
    answer: formatReplyStatus(t, status),
  });
}
