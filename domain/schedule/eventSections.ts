import {addCalendarDays, getWeekday, type CalendarDate} from './zonedTime';

export type UpcomingSection =
  'thisWeek' | 'nextWeek' | 'laterThisMonth' | 'month';

/** Weeks run from Monday to Sunday, so that a weekend's games stay together. */
export function getUpcomingSection(
  date: CalendarDate,
  today: CalendarDate,
): UpcomingSection {
  const endOfThisWeek = addCalendarDays(today, (7 - getWeekday(today)) % 7);
  const endOfNextWeek = addCalendarDays(endOfThisWeek, 7);
  if (date <= endOfThisWeek) {
    return 'thisWeek';
  }
  if (date <= endOfNextWeek) {
    return 'nextWeek';
  }
  const isSameMonth = date.slice(0, 7) === today.slice(0, 7);
  return isSameMonth ? 'laterThisMonth' : 'month';
}
