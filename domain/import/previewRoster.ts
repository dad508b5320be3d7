import type * as z from 'zod';
import type {Player} from '../roster/models';
import {playerTextSchema, type PlayerDetails} from '../roster/playerDetails';
import {isAffirmative, isUndecided} from './cellText';
import type {
  ImportChoices,
  ImportField,
  PreviewRow,
  RowProblem,
  RowValues,
  SourceRow,
} from './models';
import {getNameAndNumberKey, planRosterImport} from './planRosterImport';
import {applySkips, isImportable, listRecords} from './previewRows';

const ADULT_ROLE_PATTERN =
  /\b(coach|manager|parent|guardian|staff|trainer|volunteer|non.?player)\b/i;

const SECTION_HEADING_PATTERN =
  /^(players|coaches|managers|(?:coaching |team )?staff|parents|volunteers):?$/i;
/** "#9 Maya Chen" or "Maya Chen #9". */
const EMBEDDED_NUMBER_PATTERN = /^#?(\d\d?)(?: -)? | (?:- )?\(?#?(\d\d?)\)?$/;

/** Reads "Maya Chen" and "Chen, Maya". Of three words, the last two are taken as the last name. */
function splitFullName(text: string) {
  const numberMatch = EMBEDDED_NUMBER_PATTERN.exec(text);
  const number = numberMatch?.[1] ?? numberMatch?.[2] ?? '';
  const fullName = text.replace(EMBEDDED_NUMBER_PATTERN, '');
  const [, lastName, firstName] =
    /^([^,]+),(?! ?(?:jr|sr|ii|iii|iv)\.?$)(.+)$/i.exec(fullName) ?? [];
  if (firstName && lastName) {
    return {firstName, lastName, number, isInferred: false};
  }
  const [firstWord = '', ...otherWords] = fullName.split(' ');
  return {
    firstName: firstWord,
    lastName: otherWords.join(' '),
    number,
    isInferred: otherWords.length > 1,
  };
}

function readName({fullName = '', firstName, lastName}: RowValues) {
  if (firstName || lastName) {
    return {
      firstName: firstName || fullName,
      lastName: lastName ?? '',
      number: '',
      isInferred: false,
    };
  }
  return splitFullName(fullName);
}

function convertIssue(issue: z.core.$ZodIssue, values: RowValues): RowProblem {
  const schemaField = issue.path[0] as ImportField;
  if (schemaField === 'number') {
    return {code: 'invalidNumber', field: 'number'};
  }
  const field =
    !(schemaField in values) && 'fullName' in values ? 'fullName' : schemaField;
  return issue.code === 'too_big'
    ? {code: 'tooLong', field, limit: Number(issue.maximum)}
    : {code: 'missing', field};
}

function readPlayerRow(row: SourceRow): PreviewRow<PlayerDetails> {
  const {values} = row;
  const {firstName, lastName, number, isInferred} = readName(values);
  const {data, error} = playerTextSchema.safeParse({
    firstName,
    lastName,
    number: isUndecided(values.number)
      ? ''
      : (values.number || number).normalize('NFKC'),
    position: values.position ?? null,
  });
  const problems = [
    ...row.problems,
    ...(error?.issues.map(issue => convertIssue(issue, values)) ?? []),
  ];
  if (/^[\d#([]|@/.test(firstName)) {
    problems.push({
      code: 'invalidName',
      field: values.firstName ? 'firstName' : 'fullName',
    });
  }
  const isNonPlayer =
    isAffirmative(values.nonPlayer) ||
    ADULT_ROLE_PATTERN.test(`${values.role} ${values.position}`);
  return {
    ...row,
    record: data ?? null,
    action: null,
    problems,
    inferences: isInferred ? ['nameSplit'] : [],
    skipReason: row.skipReason ?? (isNonPlayer ? 'nonPlayer' : null),
  };
}

/** Skips a heading such as "Coaches" and the rows under it, up to a heading "Players". */
function skipAdultSections(rows: SourceRow[]): SourceRow[] {
  let isInAdultSection = false;
  return rows.map(row => {
    const sectionName = SECTION_HEADING_PATTERN.exec(row.cells.join(''))?.[1];
    if (sectionName) {
      isInAdultSection =
        !row.skipReason && sectionName.toLowerCase() !== 'players';
      return {...row, skipReason: 'heading'};
    }
    // A jersey number marks a player, even where no heading ends the adults' section.
    isInAdultSection &&= !row.values.number && !row.skipReason;
    return isInAdultSection ? {...row, skipReason: 'nonPlayer'} : row;
  });
}

export function previewRoster(
  sourceRows: SourceRow[],
  choices: ImportChoices,
  storedPlayers: readonly Player[],
): PreviewRow<PlayerDetails>[] {
  const rows = applySkips(
    skipAdultSections(sourceRows).map(readPlayerRow),
    choices,
    getNameAndNumberKey,
  );
  const plan = planRosterImport(listRecords(rows), storedPlayers);
  return rows.map(row => {
    const planned = isImportable(row) ? plan.shift() : undefined;
    if (!planned) {
      return row;
    }
    return planned.isNumberTaken
      ? {...row, problems: [{code: 'numberTaken', field: 'number'}]}
      : {...row, record: planned.details, action: planned.action};
  });
}
