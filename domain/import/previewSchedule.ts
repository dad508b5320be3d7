import type {TeamEvent} from '../schedule/models';
import {isMarkedCancelled, removeCancellationMarkers} from './cancellation';
import {DATE_ORDERS, parseDateParts} from './dateText';
import {
  findOwnTeamName,
  listTeamNames,
  NO_MATCHUP,
  orientMatchup,
  readMatchups,
  type Matchup,
} from './matchups';
import type {
  ImportChoices,
  ImportContext,
  ImportQuestion,
  RowValues,
  SkipReason,
  SourceRow,
} from './models';
import {readPeriodText} from './periodText';
import {planEventRows, type EventRow} from './planEventRows';
import {readEventRow} from './readEventRow';
import {detectDateOrder, inferStartYear, listYearOffsets} from './resolveDates';
import {is24HourText} from './timeText';

/** The answer that none of the file's teams is the user's. No row is then filtered out. */
export const NO_TEAM_ANSWER = '';

function findSkipReason(
  values: RowValues,
  matchup: Matchup | null,
  ownTeamName: string,
): SkipReason | null {
  if (!matchup && ownTeamName !== NO_TEAM_ANSWER) {
    return 'otherTeams';
  }
  if (
    values.homeTeam === '' &&
    !values.awayTeam &&
    !values.opponent &&
    !values.title &&
    !values.type
  ) {
    return 'noTeams';
  }
  if (
    [matchup?.opponent, values.title, values.type].some(text =>
      /^(bye( week)?|no (game|practice)s?)($| ?[:(]| [-–—] )/i.test(text ?? ''),
    )
  ) {
    return 'bye';
  }
  return isMarkedCancelled(values) ? 'cancelled' : null;
}

function createTeamQuestion(
  rows: RowValues[],
  matchups: Matchup[],
  teamName: string,
  {answers}: ImportChoices,
): ImportQuestion | null {
  const options = listTeamNames(matchups);
  if (options.length === 0) {
    return null;
  }
  // A "Team" column with a single name marks one team's own export, however that name is spelled.
  const [soleTeamName, otherTeamName] = new Set(
    rows.map(({team}) => team).filter(Boolean),
  );
  const inferredName =
    findOwnTeamName(options, teamName) ?? (otherTeamName ? null : soleTeamName);
  const userAnswer = [...options, NO_TEAM_ANSWER].find(
    option => option === answers.teamName,
  );
  return {
    kind: 'teamName',
    options,
    answer: userAnswer ?? inferredName ?? null,
  };
}

/** Settles what applies to all dates and times of the file. `dateOrder` is `null` until the user chooses. */
function readDateConventions(
  rows: RowValues[],
  {timeZone, today}: ImportContext,
  {answers}: ImportChoices,
) {
  const questions: ImportQuestion[] = [];
  const texts = rows.map(values => readPeriodText(values, timeZone));

  const {order, example} = detectDateOrder(
    texts.flatMap(({date, endDate}) => [date, endDate]),
  );
  const answeredOrder = DATE_ORDERS.find(
    option => option === answers.dateOrder,
  );
  const dateOrder = answeredOrder ?? order;
  if (answeredOrder || !order) {
    questions.push({
      kind: 'dateOrder',
      options: [...DATE_ORDERS],
      answer: dateOrder,
      example,
    });
  }

  const dates = texts.map(
    ({date}) => dateOrder && parseDateParts(date, dateOrder),
  );
  const inferredYear = inferStartYear(dates, today);
  const startYear = Number(answers.year ?? inferredYear);
  if (dates.some(parts => parts?.year === null)) {
    const options = [inferredYear - 1, inferredYear, inferredYear + 1].map(
      String,
    );
    questions.push({kind: 'year', options, answer: String(startYear)});
  }
  return {
    questions,
    dateOrder,
    startYear,
    yearOffsets: listYearOffsets(dates),
    is24HourFile: texts.some(
      ({time, endTime}) => is24HourText(time) || is24HourText(endTime),
    ),
  };
}

export function previewSchedule(
  sourceRows: SourceRow[],
  context: ImportContext,
  choices: ImportChoices,
  storedEvents: readonly TeamEvent[],
): {rows: EventRow[]; questions: ImportQuestion[]} {
  const rowValues = sourceRows.map(({values, skipReason}) =>
    skipReason ? {} : removeCancellationMarkers(values),
  );
  const matchups = readMatchups(rowValues, context.teamName);
  const teamQuestion = createTeamQuestion(
    rowValues,
    matchups,
    context.teamName,
    choices,
  );
  const ownTeamName = teamQuestion ? teamQuestion.answer : NO_TEAM_ANSWER;
  const {questions, dateOrder, startYear, yearOffsets, is24HourFile} =
    readDateConventions(rowValues, context, choices);

  const rows = sourceRows.map((sourceRow, index): EventRow => {
    if (ownTeamName === null || dateOrder === null) {
      return {...sourceRow, record: null, action: null};
    }
    const matchup = orientMatchup(matchups[index] ?? NO_MATCHUP, ownTeamName);
    const skipReason =
      sourceRow.skipReason ??
      findSkipReason(sourceRow.values, matchup, ownTeamName);
    // Most rows of a league's file are about other teams, and converting their times is the costly step.
    if (
      skipReason === 'otherTeams' &&
      !choices.isIncludedByRowNumber[sourceRow.rowNumber]
    ) {
      return {...sourceRow, skipReason, record: null, action: null};
    }
    const year = startYear + (yearOffsets[index] ?? 0);
    return readEventRow({...sourceRow, skipReason}, matchup, {
      ...context,
      dateOrder,
      year,
      is24HourFile,
    });
  });
  return {
    rows: planEventRows(rows, choices, storedEvents, context),
    questions: teamQuestion ? [teamQuestion, ...questions] : questions,
  };
}
