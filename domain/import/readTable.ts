import Papa from 'papaparse';
import {DomainError} from '../common/errors';
import {mapColumnsByName} from './columns';
import {isDateText} from './dateText';
import type {ImportTable, ImportType} from './models';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

/** Cells to the right of this column are reported as extra cells. */
const MAX_COLUMN_COUNT = 200;

/** The number of known column titles in the row, or 0 if the row is more likely data than a header. */
function scoreHeader(cells: string[], importType: ImportType): number {
  const knownCount = mapColumnsByName(cells, importType).filter(Boolean).length;
  const isPlausible =
    knownCount >= Math.min(2, cells.filter(Boolean).length / 2);
  return knownCount > 0 && isPlausible && !cells.some(isDateText)
    ? knownCount
    : 0;
}

/** Title rows mislead a guess from cell counts, so the delimiter is the one that reveals the best header. */
function findHeader(text: string, importType: ImportType) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      score: scoreHeader(cells, importType),
    })),
  );
  return candidates
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score)[0];
}

function guessDelimiter(text: string): string {
  return Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: 1,
  }).meta.delimiter;
}

/** In `a, "b, c"` the parser would read the quotation marks as text. */
function removeSpaceBeforeQuotes(text: string): string {
  return text.replace(
    /"[^"]*"|([,;|\t]) +(?=")/g,
    (match, delimiter?: string) => delimiter ?? match,
  );
}

/** "Week 3" or a footnote: text in the first cell of an otherwise empty row, with no date or time in it. */
function isScheduleHeading([firstCell = '', ...otherCells]: string[]): boolean {
  return (
    otherCells.length >= 2 &&
    !otherCells.some(Boolean) &&
    !isDateText(firstCell) &&
    !/\d[-/.:]\d/.test(firstCell)
  );
}

export function readTable(
  sourceText: string,
  importType: ImportType,
): ImportTable {
  const text = removeSpaceBeforeQuotes(sourceText);
  const {delimiter, rowIndex: headerIndex} = findHeader(text, importType) ?? {
    delimiter: guessDelimiter(text),
    rowIndex: -1,
  };
  const {data, errors} = Papa.parse<string[]>(text, {
    delimiter,
    transform: cell => cell.trim(),
  });
  const quoteError = errors.find(({type}) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new DomainError(
      'importUnclosedQuote',
      `row ${rowNumber}: ${quoteError.message}`,
      {values: {rowNumber}},
    );
  }

  const columnCount = data.reduce(
    (count, cells) => Math.max(count, cells.length),
    0,
  );
  const header = data[headerIndex] ?? Array<string>(columnCount).fill('');
  const headerText = header.join('');
  const rows = data
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells,
      isHeading:
        rowIndex < headerIndex ||
        (importType === 'schedule' && isScheduleHeading(cells)) ||
        cells.join('') === headerText ||
        /^(totals?:?|```\w*)$/i.test(cells.find(Boolean) ?? ''),
    }))
    .filter(
      ({cells}, rowIndex) => rowIndex !== headerIndex && cells.some(Boolean),
    );
  return {header: header.slice(0, MAX_COLUMN_COUNT), rows};
}
