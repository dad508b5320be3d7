// Prints what the app's Import screen would make of a file, as JSON. Skipped rows and inferred values go to stderr.
// The exit code is 1 if the file as a whole cannot be imported.
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {DomainError} from '../../domain/common/errors';
import {LIMITS} from '../../domain/common/limits';
import {DATE_ORDERS} from '../../domain/import/dateText';
import {
  IMPORT_TYPES,
  NO_CHOICES,
  type ImportPreview,
  type PreviewRow,
} from '../../domain/import/models';
import {previewImport} from '../../domain/import/previewImport';
import {listRecords} from '../../domain/import/previewRows';
import {assertImportableFile, readSource} from '../../domain/import/readSource';
import {toWallClock} from '../../domain/schedule/zonedTime';
import {createI18n} from '../../src/i18n/createI18n';
import {formatErrorDetails} from '../../src/i18n/errorText';
import {formatProblemInRow} from '../../src/i18n/importText';
import {runScript} from './runScript';

const USAGE =
  'Usage: npm run --silent import:preview -- FILE --import-type schedule|roster ' +
  '[--team-name NAME] [--time-zone ZONE] [--year YEAR] [--date-order monthFirst|dayFirst]';

const {t} = createI18n();

function readArguments() {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'import-type': {type: 'string'},
      'team-name': {type: 'string', default: ''},
      'time-zone': {
        type: 'string',
        default: Intl.DateTimeFormat().resolvedOptions().timeZone,
      },
      year: {type: 'string'},
      'date-order': {type: 'string'},
    },
  });
  const [filePath] = positionals;
  const {
    year,
    'date-order': dateOrder,
    'team-name': teamName,
    'time-zone': timeZone,
  } = values;
  const importType = IMPORT_TYPES.find(type => type === values['import-type']);
  const isYearValid = year === undefined || /^20\d\d$/.test(year);
  const isDateOrderValid =
    dateOrder === undefined || DATE_ORDERS.some(order => order === dateOrder);
  if (!filePath || !importType || !isYearValid || !isDateOrderValid) {
    throw new Error(USAGE);
  }
  const currentDate = toWallClock(Date.now(), timeZone).date;
  return {
    // npm runs a script in the package's directory and passes the caller's as INIT_CWD.
    filePath: resolve(process.env.INIT_CWD ?? '', filePath),
    // With --year, the output does not depend on the day of the run.
    context: {
      importType,
      teamName,
      timeZone,
      today: year ? `${year}-01-01` : currentDate,
    },
    choices: {...NO_CHOICES, answers: {year, dateOrder}},
  };
}

function formatRecord(record: NonNullable<PreviewRow['record']>) {
  if (!('details' in record)) {
    return record;
  }
  const {details} = record;
  return {
    ...details,
    start: new Date(details.start).toISOString(),
    end: new Date(details.end).toISOString(),
  };
}

function formatPreview(preview: ImportPreview) {
  const rows: PreviewRow[] = preview.rows;
  const records = listRecords(rows).map(formatRecord);
  const rowErrors = rows
    .filter(({skipReason}) => !skipReason)
    .flatMap(({rowNumber, problems, values}) =>
      problems.map(problem => ({
        rowNumber,
        ...problem,
        message: formatProblemInRow(t, problem, values),
      })),
    );
  const limit = LIMITS.importRecords;
  const limitError = {
    code: 'importTooManyRecords',
    message: t('errors.importTooManyRecords', {limit}),
  };
  return {
    records,
    ambiguities: preview.questions
      .filter(({answer}) => answer === null)
      .map(({kind, options, example = ''}) => ({
        kind,
        options,
        message: t(`fileImport.questions.${kind}`, {example}),
      })),
    errors: records.length > limit ? [...rowErrors, limitError] : rowErrors,
  };
}

/** One line for each row that is skipped or has inferred values. */
function listRowNotes(rows: PreviewRow[]): string[] {
  return rows.flatMap(({rowNumber, skipReason, inferences}) => {
    if (skipReason) {
      return `row ${rowNumber} skipped: ${skipReason}`;
    }
    return inferences.length > 0
      ? `row ${rowNumber} inferred: ${inferences.join(', ')}`
      : [];
  });
}

/** Resolves once the text is flushed, since the process exits next and a pipe is written asynchronously. */
function printJson(output: object): Promise<unknown> {
  return new Promise(onFlushed =>
    process.stdout.write(`${JSON.stringify(output, null, 2)}\n`, onFlushed),
  );
}

runScript(async () => {
  const {filePath, context, choices} = readArguments();
  const bytes = await readFile(filePath);
  try {
    assertImportableFile({name: filePath, byteCount: bytes.length});
    const preview = previewImport(
      readSource(bytes.toString('utf8'), context),
      context,
      choices,
    );
    listRowNotes(preview.rows).forEach(note => console.error(note));
    await printJson(formatPreview(preview));
    return 0;
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    const fileError = {
      code: error.details.code,
      message: formatErrorDetails(t, error.details),
    };
    await printJson({records: [], ambiguities: [], errors: [fileError]});
    return 1;
  }
});
