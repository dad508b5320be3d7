import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getUpcomingSection} from '../../../domain/schedule/eventSections';
import type {TeamEvent} from '../../../domain/schedule/models';
import {toWallClock} from '../../../domain/schedule/zonedTime';
import type {EventListName} from '../../services/queries/scheduleQueries';
import {useStartOfToday} from '../useCurrentTime';
import {useDateFormatter} from '../useDateFormatter';
import {useEventTimeFormatter} from './useEventTimeFormatter';

export interface EventListItem {
  event: TeamEvent;
  sectionLabel: string;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

/** Divides sorted events into labelled weeks and months. */
export function useEventListItems(
  events: readonly TeamEvent[],
  listName: EventListName,
): EventListItem[] {
  const {t} = useTranslation();
  const {getDisplayDate, formatCalendarDate} = useEventTimeFormatter();
  const today = toWallClock(
    useStartOfToday(),
    useDateFormatter().timeZone,
  ).date;

  return useMemo(() => {
    const labelledEvents = events.map(event => {
      const date = getDisplayDate(event);
      const section =
        listName === 'upcoming' ? getUpcomingSection(date, today) : 'month';
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      const month = formatCalendarDate(
        date,
        isThisYear ? 'month' : 'monthAndYear',
      );
      return {event, sectionLabel: t(`schedule.sections.${section}`, {month})};
    });
    return labelledEvents.map((item, index) => ({
      ...item,
      isFirstInSection:
        labelledEvents[index - 1]?.sectionLabel !== item.sectionLabel,
      isLastInSection:
        labelledEvents[index + 1]?.sectionLabel !== item.sectionLabel,
    }));
  }, [events, listName, today, t, getDisplayDate, formatCalendarDate]);
}
