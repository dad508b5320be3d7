import type * as z from 'zod';
import {deriveGameTitle, eventDetailsSchema} from '../schedule/eventDetails';
import type {EventType} from '../schedule/models';
import {removeCancellationMarkers} from './cancellation';
import {isUndecided} from './cellText';
import type {ImportedEvent} from './contract';
import {detectEventType} from './eventTypes';
import {parseHomeOrAway, readTitleMatchup, type Matchup} from './matchups';
import type {
  ImportField,
  PreviewRow,
  RowProblem,
  RowValues,
  SourceRow,
} from './models';
import {readPeriod, type PeriodConventions} from './readPeriod';
import {parseArrival} from './timeText';

const DEFAULT_TITLES: Record<EventType, string> = {
  game: 'Game',
  practice: 'Practice',
  other: 'Team event',
};

function readIdentity(values: RowValues, matchup: Matchup | null) {
  const opponentText = matchup?.opponent ?? '';
  // A table without a title column says "Practice" or "Spring Tournament" in the opponent's place.
  const isActivity =
    (detectEventType(opponentText) === 'practice' ||
      /\b(tournament|photos|pictures|picture day)$/i.test(opponentText)) &&
    !values.title &&
    !values.type;
  const impliedType =
    opponentText && !isActivity
      ? 'game'
      : detectEventType(values.title || opponentText);
  const defaultType = values.homeOrAway && !isActivity ? 'game' : 'other';
  const type = detectEventType(values.type) ?? impliedType ?? defaultType;
  // Without a team column, the home or away cell is about the user's team, whichever side a title names first.
  const statedIsHome = values.team ? null : parseHomeOrAway(values.homeOrAway);
  const isHome =
    type === 'game' ? (statedIsHome ?? matchup?.isHome ?? null) : null;
  if (type !== 'game' || !opponentText) {
    const typeTitle = values.type?.toLowerCase() === type ? '' : values.type;
    return {
      type,
      isHome,
      opponent: null,
      title: values.title || opponentText || typeTitle || DEFAULT_TITLES[type],
    };
  }
  const ownTitle =
    readTitleMatchup(values) || /^(game|match)$/i.test(values.title ?? '')
      ? ''
      : values.title;
  return {
    type,
    isHome,
    opponent: opponentText,
    title: ownTitle || deriveGameTitle(opponentText, isHome),
  };
}

function joinLocation(values: RowValues): string {
  const fieldName = values.field?.replace(/^(?=\d+[a-z]?$)/i, '#');
  return [...new Set([values.location, fieldName, values.address])]
    .filter(text => text && !isUndecided(text))
    .join(', ');
}

function convertIssue(issue: z.core.$ZodIssue): RowProblem {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return {
      code: 'tooLong',
      field: issue.path[0] as ImportField,
      limit: Number(issue.maximum),
    };
  }
  return issue.path[0] === 'arrivalMinutes'
    ? {code: 'invalidArrival', field: 'arrival'}
    : {code: 'invalidDate', field: 'date'};
}

/** `matchup` is from the side of the user's team, and `null` if the row is about other teams. */
export function readEventRow(
  row: SourceRow,
  matchup: Matchup | null,
  conventions: PeriodConventions,
): PreviewRow<ImportedEvent> {
  const {uid} = row;
  const values = removeCancellationMarkers(row.values);
  const problems = [...row.problems];
  if (
    values.homeOrAway &&
    parseHomeOrAway(values.homeOrAway) === null &&
    !/^(neutral|tb[dac])$/i.test(values.homeOrAway)
  ) {
    problems.push({code: 'invalidHomeOrAway', field: 'homeOrAway'});
  }
  const rowPeriod = readPeriod(values, conventions);
  if ('code' in rowPeriod) {
    return {
      ...row,
      record: null,
      action: null,
      problems: [...problems, rowPeriod],
    };
  }

  const {data: details, error} = eventDetailsSchema.safeParse({
    ...readIdentity(values, matchup),
    ...rowPeriod.period,
    location: joinLocation(values),
    notes: values.notes ?? null,
    uniform: values.uniform ?? null,
    arrivalMinutes: values.arrival
      ? (parseArrival(values.arrival, rowPeriod.startMinutes) ?? NaN)
      : null,
  });
  return {
    ...row,
    record: details
      ? {
          uid,
          isEndInferred: rowPeriod.inferences.includes('end'),
          isCancelled: row.skipReason === 'cancelled',
          details,
        }
      : null,
    action: null,
    problems: [...problems, ...(error?.issues.map(convertIssue) ?? [])],
    inferences: [...row.inferences, ...rowPeriod.inferences],
  };
}
