import * as z from 'zod';
import {eventDetailsSchema} from './eventDetails';
import {
  toEventPeriod,
  toWallClockPeriod,
  type WallClockPeriod,
} from './eventPeriod';
import type {EventType, TeamEvent} from './models';
import {recurrenceSchema, type Recurrence} from './recurrence';
import {
  parseAsUtc,
  toWallClock,
  type CalendarDate,
  type WallClock,
} from './zonedTime';

const DEFAULT_START_TIME = '17:00';
const DEFAULT_END_TIME = '18:00';

/** What the event form holds. Its dates and times are in the team's zone. */
export interface EventFormValues extends WallClockPeriod {
  type: EventType;
  title: string;
  opponent: string;
  isHome: boolean | null;
  location: string;
  arrivalMinutes: number | null;
  uniform: string;
  notes: string;
  recurrence: Recurrence | null;
}

const eventFormOutputSchema = eventDetailsSchema.safeExtend({
  recurrence: recurrenceSchema.nullable(),
});

export type EventFormOutput = z.output<typeof eventFormOutputSchema>;

/** Converts the form's values to event details. A field that the form hides is saved as empty. */
export function createEventFormSchema(timeZone: string) {
  return z
    .custom<EventFormValues>()
    .transform((values): z.input<typeof eventFormOutputSchema> => ({
      ...values,
      ...toEventPeriod(values, timeZone),
      opponent: values.type === 'game' ? values.opponent : null,
      isHome: values.type === 'game' ? values.isHome : null,
      arrivalMinutes: values.timing === 'timed' ? values.arrivalMinutes : null,
    }))
    .pipe(eventFormOutputSchema);
}

export function createBlankFormValues(date: CalendarDate): EventFormValues {
  return {
    type: 'game',
    title: '',
    opponent: '',
    isHome: true,
    timing: 'timed',
    start: {date, time: DEFAULT_START_TIME},
    end: {date, time: DEFAULT_END_TIME},
    location: '',
    arrivalMinutes: null,
    uniform: '',
    notes: '',
    recurrence: null,
  };
}

export function convertToFormValues(
  event: TeamEvent,
  timeZone: string,
): EventFormValues {
  const {start, end, timing} = toWallClockPeriod(event, timeZone);
  return {
    type: event.type,
    title: event.title,
    opponent: event.opponent ?? '',
    isHome: event.isHome,
    timing,
    start: timing === 'timed' ? start : {...start, time: DEFAULT_START_TIME},
    end: timing === 'timed' ? end : {...end, time: DEFAULT_END_TIME},
    location: event.location ?? '',
    arrivalMinutes: event.arrivalMinutes,
    uniform: event.uniform ?? '',
    notes: event.notes ?? '',
    recurrence: null,
  };
}

/** The end that keeps the period's length when its start becomes `newStart`. An end that was set first stays. */
export function shiftEnd(
  {start, end}: Pick<WallClockPeriod, 'start' | 'end'>,
  newStart: WallClock,
): WallClock {
  const endMs = parseAsUtc(end.date, end.time);
  const newStartMs = parseAsUtc(newStart.date, newStart.time);
  const durationMs = endMs - parseAsUtc(start.date, start.time);
  if (durationMs > 0) {
    return toWallClock(newStartMs + durationMs, 'UTC');
  }
  return newStartMs < endMs ? end : {...end, date: newStart.date};
}
