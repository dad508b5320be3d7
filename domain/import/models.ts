import type {PlayerDetails} from '../roster/playerDetails';
import type {TeamEvent} from '../schedule/models';
import type {CalendarDate} from '../schedule/zonedTime';
import type {ImportedEvent} from './contract';

export const IMPORT_TYPES = ['schedule', 'roster'] as const;
export type ImportType = (typeof IMPORT_TYPES)[number];

/** What a column can hold. */
export const IMPORT_FIELDS = {
  schedule: [
    'date',
    'time',
    'endDate',
    'endTime',
    'duration',
    'allDay',
    'type',
    'title',
    'opponent',
    'homeOrAway',
    'homeTeam',
    'awayTeam',
    'team',
    'location',
    'field',
    'address',
    'arrival',
    'uniform',
    'notes',
    'status',
  ],
  roster: [
    'fullName',
    'firstName',
    'lastName',
    'number',
    'position',
    'role',
    'nonPlayer',
  ],
} as const;

export type ImportField<Type extends ImportType = ImportType> =
  (typeof IMPORT_FIELDS)[Type][number];

/** The field of each column, by column index. `null` ignores the column. */
export type ColumnMapping = (ImportField | null)[];

export type RowValues = Partial<Record<ImportField, string>>;

export interface ImportContext {
  importType: ImportType;
  teamName: string;
  timeZone: string;
  today: CalendarDate;
}

export type ProblemCode =
  | 'missing'
  | 'tooLong'
  | 'invalidDate'
  | 'wrongWeekday'
  | 'invalidTime'
  | 'invalidDuration'
  | 'invalidArrival'
  | 'invalidHomeOrAway'
  | 'endNotAfterStart'
  | 'invalidName'
  | 'invalidNumber'
  | 'numberTaken'
  | 'extraCells'
  | 'unreadableEvent'
  | 'unsupportedRepeat'
  | 'unknownTimeZone';

export interface RowProblem {
  code: ProblemCode;
  /** `null` for a problem of the whole row. */
  field: ImportField | null;
  /** The maximum length, for code `tooLong`. */
  limit?: number;
}

/** A value that the source does not state. */
export type Inference =
  'year' | 'meridiem' | 'end' | 'noTime' | 'endlessRepeat' | 'nameSplit';

export type SkipReason =
  | 'heading'
  | 'otherTeams'
  | 'noTeams'
  | 'bye'
  | 'cancelled'
  | 'nonPlayer'
  | 'duplicate'
  | 'excluded';

export interface TableRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
  /** A title above the header, a repetition of the header, a section heading or a totals row. */
  isHeading: boolean;
}

export interface ImportTable {
  /** One entry per column. It is blank where the column has no name. */
  header: string[];
  rows: TableRow[];
}

/** A table row or a calendar occurrence, as text by field. */
export interface SourceRow {
  rowNumber: number;
  /** The row as the source has it, for display. */
  cells: string[];
  values: RowValues;
  uid: string | null;
  problems: RowProblem[];
  inferences: Inference[];
  skipReason: SkipReason | null;
}

export type ImportSource =
  ({kind: 'table'} & ImportTable) | {kind: 'calendar'; rows: SourceRow[]};

export type QuestionKind = 'dateOrder' | 'teamName' | 'year';

export interface ImportQuestion {
  kind: QuestionKind;
  options: string[];
  /** The user's or the inferred answer. `null` blocks the import. */
  answer: string | null;
  /** A value from the source that the question is about. */
  example?: string;
}

/** What the user decided in the preview. */
export interface ImportChoices {
  /** `null` uses the detected columns. */
  columns: ColumnMapping | null;
  answers: Partial<Record<QuestionKind, string>>;
  correctionsByRowNumber: Record<number, RowValues>;
  isIncludedByRowNumber: Record<number, boolean>;
}

export const NO_CHOICES: ImportChoices = {
  columns: null,
  answers: {},
  correctionsByRowNumber: {},
  isIncludedByRowNumber: {},
};

/** What saving does with a record. */
export type ImportAction = 'add' | 'update' | 'cancel' | 'none';

export interface PreviewRow<
  Details = ImportedEvent | PlayerDetails,
> extends SourceRow {
  record: Details | null;
  /** `null` for a row that is skipped, has a problem or depends on an open question. */
  action: ImportAction | null;
  /** The stored event that the row corresponds to. */
  storedEvent?: TeamEvent;
}

export type ImportPreview = {
  columns: ColumnMapping;
  questions: ImportQuestion[];
} & (
  | {importType: 'schedule'; rows: PreviewRow<ImportedEvent>[]}
  | {importType: 'roster'; rows: PreviewRow<PlayerDetails>[]}
);
