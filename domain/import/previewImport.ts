import type {Player} from '../roster/models';
import type {TeamEvent} from '../schedule/models';
import {readSingleLine} from './cellText';
import {detectColumns} from './columns';
import type {
  ColumnMapping,
  ImportChoices,
  ImportContext,
  ImportPreview,
  ImportSource,
  RowValues,
  SourceRow,
  TableRow,
} from './models';
import {previewRoster} from './previewRoster';
import {previewSchedule} from './previewSchedule';

/** The team's records, against which duplicates and updates are found. */
export interface StoredRecords {
  events?: readonly TeamEvent[];
  players?: readonly Player[];
}

function mapTableRow(
  {rowNumber, cells, isHeading}: TableRow,
  columns: ColumnMapping,
): SourceRow {
  const values: RowValues = {};
  columns.forEach((field, index) => {
    if (field) {
      values[field] = cells[index] ?? '';
    }
  });
  // An unquoted separator inside a value shifts the later cells into the wrong columns.
  const hasExtraCells = cells.slice(columns.length).some(Boolean);
  return {
    rowNumber,
    cells,
    values,
    uid: null,
    problems: hasExtraCells ? [{code: 'extraCells', field: null}] : [],
    inferences: [],
    skipReason: isHeading ? 'heading' : null,
  };
}

/** A correction also settles the problems of the whole row, since the user has then checked its values. */
function applyCorrection(
  row: SourceRow,
  correction: RowValues | undefined,
): SourceRow {
  const entries = Object.entries({...row.values, ...correction}).map(
    ([field, text]) => [field, field === 'notes' ? text : readSingleLine(text)],
  );
  return {
    ...row,
    values: Object.fromEntries(entries),
    problems: correction ? [] : row.problems,
  };
}

/** Every row of the source as it would be saved, with the questions that the source leaves open. */
export function previewImport(
  source: ImportSource,
  context: ImportContext,
  choices: ImportChoices,
  {events = [], players = []}: StoredRecords = {},
): ImportPreview {
  const {importType} = context;
  const columns =
    source.kind === 'table'
      ? (choices.columns ?? detectColumns(source, importType))
      : [];
  const sourceRows =
    source.kind === 'table'
      ? source.rows.map(row => mapTableRow(row, columns))
      : source.rows;
  const rows = sourceRows.map(row =>
    applyCorrection(row, choices.correctionsByRowNumber[row.rowNumber]),
  );
  return importType === 'schedule'
    ? {importType, columns, ...previewSchedule(rows, context, choices, events)}
    : {
        importType,
        columns,
        questions: [],
        rows: previewRoster(rows, choices, players),
      };
}
