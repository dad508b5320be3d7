import {normalizeName} from './cellText';
import {COLUMN_NAMES} from './columnNames';
import {isDateText} from './dateText';
import {parseHomeOrAway} from './matchups';
import type {
  ColumnMapping,
  ImportField,
  ImportTable,
  ImportType,
} from './models';
import {parseTimeRange} from './timeText';

const SAMPLE_ROW_COUNT = 20;

const POSITION_PATTERN =
  /^(goal|keeper|gk|defen|mid|forward|striker|wing|guard|cent(er|re)|pitcher|catcher|(in|out)field|setter|libero)/i;

const isNumberText = (text: string) => /^#?\d+$/.test(text);
const isNameText = (text: string) => !/@|\d{3}|\d[-/.:]\d|^#?\d+$/.test(text);

/** How the columns of a table without a header are recognised. Each rule takes the first free column that fits. */
const CONTENT_RULES: Record<
  ImportType,
  [ImportField, (text: string) => boolean][]
> = {
  schedule: [
    ['date', isDateText],
    ['time', text => !isNumberText(text) && parseTimeRange(text) !== null],
    [
      'homeOrAway',
      text => !isNumberText(text) && parseHomeOrAway(text) !== null,
    ],
    ['type', text => /^(game|match|practice|training|other)$/i.test(text)],
    ['title', text => /(^| )(vs?\.?|@) /i.test(text)],
  ],
  roster: [
    ['number', text => /^#?\d{1,2}$/.test(text)],
    ['position', text => POSITION_PATTERN.test(text)],
    ['firstName', isNameText],
    ['lastName', isNameText],
  ],
};

/** "Start_Time (HH:MM)" gives "starttime". */
function getColumnKey(title: string): string {
  return normalizeName(
    title
      .normalize('NFKC')
      .replace(/\(.*\)/, '')
      .replace('&', 'and'),
  ).replace(/ /g, '');
}

function listKeysByField(importType: ImportType) {
  return Object.entries(COLUMN_NAMES[importType]).map(([field, names]) => ({
    field: field as ImportField,
    keys: names.replace(/ /g, '').split(','),
  }));
}

const KEYS_BY_FIELD = {
  schedule: listKeysByField('schedule'),
  roster: listKeysByField('roster'),
};

export function mapColumnsByName(
  header: string[],
  importType: ImportType,
): ColumnMapping {
  const columnKeys = header.map(getColumnKey);
  const columns: ColumnMapping = header.map(() => null);
  for (const {field, keys} of KEYS_BY_FIELD[importType]) {
    const columnIndex = keys
      .map(key => columnKeys.indexOf(key))
      .find(index => columns[index] === null);
    if (columnIndex !== undefined) {
      columns[columnIndex] = field;
    }
  }
  return columns;
}

/** The first values of a column. */
export function listSampleValues(
  {rows}: ImportTable,
  columnIndex: number,
): string[] {
  return rows
    .flatMap(({cells, isHeading}) => (!isHeading && cells[columnIndex]) || [])
    .slice(0, SAMPLE_ROW_COUNT);
}

function isMostly(
  table: ImportTable,
  columnIndex: number,
  isMatch: (text: string) => boolean,
) {
  const values = listSampleValues(table, columnIndex);
  return values.filter(isMatch).length > values.length / 2;
}

function mapColumnsByContent(
  table: ImportTable,
  importType: ImportType,
): ColumnMapping {
  const columns: ColumnMapping = table.header.map(() => null);
  for (const [field, isMatch] of CONTENT_RULES[importType]) {
    const columnIndex = columns.findIndex(
      (column, index) => !column && isMostly(table, index, isMatch),
    );
    if (columnIndex >= 0) {
      columns[columnIndex] = field;
    }
  }
  return columns;
}

export function hasHeader({header}: ImportTable): boolean {
  return header.some(Boolean);
}

export function detectColumns(
  table: ImportTable,
  importType: ImportType,
): ColumnMapping {
  const columns = hasHeader(table)
    ? mapColumnsByName(table.header, importType)
    : mapColumnsByContent(table, importType);

  // Some titles have two meanings, which the values or the other columns tell apart.
  return columns.map((field, index) => {
    if (
      field === 'homeTeam' &&
      !columns.includes('awayTeam') &&
      isMostly(table, index, text => parseHomeOrAway(text) !== null)
    ) {
      return 'homeOrAway';
    }
    if (
      field === 'location' &&
      isMostly(table, index, text => /^(h|a|home|away)$/i.test(text))
    ) {
      return 'homeOrAway';
    }
    if (field === 'title' && isMostly(table, index, isNumberText)) {
      return null;
    }
    if (
      field === 'fullName' &&
      columns.includes('firstName') &&
      !columns.includes('lastName')
    ) {
      return 'lastName';
    }
    if (
      field === 'firstName' &&
      !hasHeader(table) &&
      !columns.includes('lastName')
    ) {
      return 'fullName';
    }
    return field;
  });
}

/** Gives `field` to one column, and takes it from the column that had it. */
export function assignColumn(
  columns: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return columns.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field ? null : currentField;
  });
}
