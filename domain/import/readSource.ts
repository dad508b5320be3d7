import {DomainError} from '../common/errors';
import {assertByteLimit, assertRowLimit} from './importLimits';
import type {ImportContext, ImportSource} from './models';
import {readCalendar} from './readCalendar';
import {readTable} from './readTable';

/** What a UTF-8 decoder gives for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers|gsheet)$/i;
const DOCUMENT_NAME_PATTERN =
  /\.(pdf|docx?|pages|rtf|png|jpe?g|heic|gif|zip)$/i;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** The start of a PDF, HTML, XML, JSON or RTF document. */
const DOCUMENT_TEXT_PATTERN = /^\s*(%PDF|<[!?a-z]|\{|\[\s*\{)/i;

/** Refuses a file by its name and size, so that it need not be read. */
export function assertImportableFile(file: {
  name: string;
  byteCount: number;
}): void {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    throw new DomainError('importWorkbook', 'file has a workbook extension');
  }
  if (DOCUMENT_NAME_PATTERN.test(file.name)) {
    throw new DomainError(
      'importUnsupportedFile',
      'file has a document or image extension',
    );
  }
  assertByteLimit(file.byteCount);
}

function assertImportableText(text: string) {
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new DomainError(
      'importWorkbook',
      'text starts with the ZIP signature',
    );
  }
  if (DOCUMENT_TEXT_PATTERN.test(text)) {
    throw new DomainError(
      'importUnsupportedFile',
      'text is neither a table nor a calendar',
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new DomainError('importUndecodable', 'text is not valid UTF-8');
  }
  assertByteLimit(text.length);
}

/** Unifies accents, line ends and spaces, and removes the byte order mark and control characters. */
function normalizeText(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/\r\n?/g, '\n')
      .replace(/[\u00a0\u202f]/g, ' ')
      // eslint-disable-next-line no-control-regex
      .replace(/[\u0000-\u0008\u000b-\u001f\u200b\ufeff]/g, '')
  );
}

/** Reads a table or an iCalendar text. Throws a DomainError if the text as a whole cannot be imported. */
export function readSource(
  sourceText: string,
  context: ImportContext,
): ImportSource {
  assertImportableText(sourceText);
  const text = normalizeText(sourceText);
  const isCalendar = /^\s*BEGIN:VCALENDAR/i.test(text);
  if (isCalendar && context.importType === 'roster') {
    throw new DomainError(
      'importCalendarAsRoster',
      'importType roster cannot read an iCalendar text',
    );
  }
  const source: ImportSource = isCalendar
    ? {kind: 'calendar', rows: readCalendar(text, context)}
    : {kind: 'table', ...readTable(text, context.importType)};
  if (source.rows.every(row => 'isHeading' in row && row.isHeading)) {
    throw new DomainError('importEmpty', 'text has no data row');
  }
  assertRowLimit(source.rows.length);
  return source;
}
