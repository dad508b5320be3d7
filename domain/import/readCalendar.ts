import ICAL from 'ical.js';
import {DomainError} from '../common/errors';
import {SECOND_MS} from '../common/time';
import {addCalendarDays} from '../schedule/zonedTime';
import {
  getCalendarDate,
  getFirstOccurrence,
  hasSupportedRules,
  isEndless,
  listOccurrences,
  type Occurrence,
} from './calendarOccurrences';
import {assignTimeZones} from './calendarZones';
import {MAX_UID_LENGTH} from './contract';
import {assertRowLimit} from './importLimits';
import {groupByKey} from './matchRecords';
import type {ImportContext, ProblemCode, RowValues, SourceRow} from './models';
import {formatInstant} from './periodText';

type CalendarRow = Omit<SourceRow, 'rowNumber' | 'cells' | 'skipReason'>;

function parseEventComponents(text: string): ICAL.Component[] {
  // A line of spaces would continue the line before it, and a space after a name or a date invalidates it.
  const calendarText = text
    .split('\n')
    .filter(line => line.trim())
    .map(line =>
      /^(BEGIN|END|DT|DURATION|RRULE|EXDATE|RDATE|RECURRENCE)/i.test(line)
        ? line.trim()
        : line,
    )
    .join('\n');
  try {
    // The parser returns a list only for a text with several calendars, so one wrapper gives one shape.
    return ICAL.Component.fromString(
      `BEGIN:ROOT\n${calendarText.trim()}\nEND:ROOT`,
    )
      .getAllSubcomponents('vcalendar')
      .flatMap(calendar =>
        new ICAL.Component(calendar.toJSON()).getAllSubcomponents('vevent'),
      );
  } catch (error) {
    throw new DomainError(
      'importInvalidCalendar',
      `iCalendar text cannot be parsed: ${error}`,
    );
  }
}

function formatPeriodValues(
  {startDate, endDate}: Occurrence,
  timeZone: string,
): RowValues {
  if (startDate.isDate) {
    const date = getCalendarDate(startDate);
    // DTEND is exclusive.
    const lastDate = addCalendarDays(getCalendarDate(endDate), -1);
    return {date, time: 'All day', endDate: lastDate > date ? lastDate : ''};
  }
  const start = formatInstant(startDate.toUnixTime() * SECOND_MS, timeZone);
  const end = formatInstant(endDate.toUnixTime() * SECOND_MS, timeZone);
  return {
    date: start.dateText,
    time: start.timeText,
    endDate: end.dateText === start.dateText ? '' : end.dateText,
    endTime: end.timeText,
  };
}

function readText(component: ICAL.Component, propertyName: string): string {
  return String(component.getFirstPropertyValue(propertyName) ?? '').trim();
}

function readTextValues(component: ICAL.Component): RowValues {
  return {
    title: readText(component, 'summary'),
    location: readText(component, 'location').replace(/,?\n+/g, ', '),
    notes: readText(component, 'description'),
    status: readText(component, 'status'),
  };
}

function getOccurrenceUid({item, recurrenceId}: Occurrence): string | null {
  const uid = readText(item.component, 'uid');
  const suffix = recurrenceId ? `/${getCalendarDate(recurrenceId)}` : '';
  return uid ? (uid + suffix).slice(-MAX_UID_LENGTH) : null;
}

function readEventRows(
  component: ICAL.Component,
  exceptions: ICAL.Component[],
  {timeZone, today}: ImportContext,
): CalendarRow[] {
  const problemCodes: ProblemCode[] = [];
  if (
    [component, ...exceptions]
      .map(item => assignTimeZones(item, timeZone))
      .includes(false)
  ) {
    problemCodes.push('unknownTimeZone');
  }
  const calendarEvent = new ICAL.Event(component, {exceptions});
  const canExpand =
    calendarEvent.isRecurring() && hasSupportedRules(calendarEvent);
  if (calendarEvent.isRecurring() && !canExpand) {
    problemCodes.push('unsupportedRepeat');
  }
  const occurrences = canExpand
    ? listOccurrences(calendarEvent, today)
    : [getFirstOccurrence(calendarEvent)];
  return occurrences.map(occurrence => ({
    uid: getOccurrenceUid(occurrence),
    values: {
      ...readTextValues(occurrence.item.component),
      ...formatPeriodValues(occurrence, timeZone),
    },
    problems: problemCodes.map(code => ({code, field: null})),
    inferences: canExpand && isEndless(calendarEvent) ? ['endlessRepeat'] : [],
  }));
}

/** ical.js throws when it first uses a malformed value. That event becomes a row to correct. */
function readEventRowsOrProblem(
  component: ICAL.Component,
  exceptions: ICAL.Component[],
  context: ImportContext,
): CalendarRow[] {
  try {
    return readEventRows(component, exceptions, context);
  } catch (error) {
    if (error instanceof DomainError) {
      throw error;
    }
    const title = String(
      component.getFirstProperty('summary')?.toJSON()[3] ?? '',
    );
    return [
      {
        uid: null,
        values: {title},
        problems: [{code: 'unreadableEvent', field: null}],
        inferences: [],
      },
    ];
  }
}

/** One row per occurrence, with its times in the team's zone. */
export function readCalendar(
  text: string,
  context: ImportContext,
): SourceRow[] {
  const isException = (component: ICAL.Component) =>
    component.hasProperty('recurrence-id');
  const isSeries = (component: ICAL.Component) =>
    !isException(component) &&
    (component.hasProperty('rrule') || component.hasProperty('rdate'));

  const rows: CalendarRow[] = [];
  for (const components of groupByKey(parseEventComponents(text), component =>
    readText(component, 'uid'),
  ).values()) {
    // An exception whose series is not in the file is an event of its own.
    const exceptions = components.some(isSeries)
      ? components.filter(isException)
      : [];
    for (const component of components.filter(
      item => !exceptions.includes(item),
    )) {
      rows.push(...readEventRowsOrProblem(component, exceptions, context));
      assertRowLimit(rows.length);
    }
  }

  const rowsByUid = groupByKey(rows, ({uid}) => uid);
  return rows.map(({uid, values, ...row}, index) => ({
    ...row,
    rowNumber: index + 1,
    cells: [values.title ?? '', values.date ?? '', values.time ?? ''],
    values,
    // Some feeds repeat a UID, which then identifies nothing.
    uid: rowsByUid.get(uid)?.length === 1 ? uid : null,
    skipReason: null,
  }));
}
