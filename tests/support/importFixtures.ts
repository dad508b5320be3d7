import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {
  NO_CHOICES,
  type ImportChoices,
  type ImportContext,
  type PreviewRow,
} from '../../domain/import/models';
import {
  previewImport,
  type StoredRecords,
} from '../../domain/import/previewImport';
import {listRecords} from '../../domain/import/previewRows';
import {readSource} from '../../domain/import/readSource';
import {TEST_TIME_ZONE} from './factories';

function getSamplePath(fileName: string): string {
  return join(__dirname, '../fixtures/import', fileName);
}

export function readSample(fileName: string): string {
  return readFileSync(getSamplePath(fileName), 'utf8');
}

/** An iCalendar text with one VEVENT for each list of content lines. */
export function buildCalendarText(...events: string[][]): string {
  const eventLines = events.flatMap(lines => [
    'BEGIN:VEVENT',
    ...lines,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

/** A feed with one home game on each of these days from today. A game's UID is its index. */
export function buildSeasonFeed(dayOffsets: number[]): string {
  const games = dayOffsets.map((dayOffset, index) => [
    `UID:game${index}`,
    `SUMMARY:Hawks vs Rovers ${index + 1}`,
    `DTSTART:${format(addDays(Date.now(), dayOffset), 'yyyyMMdd')}T100000`,
  ]);
  return buildCalendarText(...games);
}

type PreviewOptions = Partial<ImportContext & ImportChoices & StoredRecords>;

/** By default, previews a schedule for the team "Hawks" in Los Angeles at the start of 2027. */
export function previewText(text: string, options: PreviewOptions = {}) {
  const context: ImportContext = {
    importType: 'schedule',
    teamName: 'Hawks',
    timeZone: TEST_TIME_ZONE,
    today: '2027-01-01',
    ...options,
  };
  const preview = previewImport(
    readSource(text, context),
    context,
    {...NO_CHOICES, ...options},
    options,
  );
  const rows: PreviewRow[] = preview.rows;
  const importedEvents =
    preview.importType === 'schedule' ? listRecords(preview.rows) : [];
  const formatInstant = (instant: number) =>
    `${new Date(instant).toISOString().slice(0, 16)}Z`;
  return {
    rows,
    importedEvents,
    questions: preview.questions,
    players: preview.importType === 'roster' ? listRecords(preview.rows) : [],
    events: importedEvents.map(({details}) => ({
      ...details,
      start: formatInstant(details.start),
      end: formatInstant(details.end),
    })),
    problems: rows.flatMap(row => (row.skipReason ? [] : row.problems)),
    skipReasons: rows.flatMap(({skipReason}) => skipReason ?? []),
  };
}
