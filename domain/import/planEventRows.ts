import type {TeamEvent} from '../schedule/models';
import type {ImportedEvent} from './contract';
import {getOccurrenceKey, type MatchContext} from './matchEvents';
import type {ImportChoices, PreviewRow} from './models';
import {planScheduleImport} from './planScheduleImport';
import {applySkips, isImportable, listRecords} from './previewRows';

export type EventRow = PreviewRow<ImportedEvent>;

/**
 * A cancelled row is imported if it cancels a stored event. Any other stays skipped, and is an ordinary
 * event if the user includes it.
 */
function selectCancellations(
  rows: EventRow[],
  storedEvents: readonly TeamEvent[],
  context: MatchContext,
): EventRow[] {
  const cancelledRecords = rows.flatMap(({record}) =>
    record?.isCancelled ? record : [],
  );
  if (cancelledRecords.length === 0) {
    return rows;
  }
  const plan = planScheduleImport(
    [...cancelledRecords, ...listRecords(rows)],
    storedEvents,
    context,
  );
  return rows.map(row => {
    if (!row.record?.isCancelled) {
      return row;
    }
    return plan.shift()?.action === 'cancel'
      ? {...row, skipReason: null}
      : {...row, record: {...row.record, isCancelled: false}};
  });
}

/** Applies the skips, and adds to each remaining row what saving would do with it. */
export function planEventRows(
  rows: EventRow[],
  choices: ImportChoices,
  storedEvents: readonly TeamEvent[],
  context: MatchContext,
): EventRow[] {
  const selectedRows = applySkips(
    selectCancellations(rows, storedEvents, context),
    choices,
    ({details}) => `${getOccurrenceKey(details)}:${details.location}`,
  );
  const plan = planScheduleImport(
    listRecords(selectedRows),
    storedEvents,
    context,
  );
  return selectedRows.map(row => {
    const planned = isImportable(row) ? plan.shift() : undefined;
    if (!planned || !row.record) {
      return row;
    }
    const {action, details, storedEvent} = planned;
    return {...row, action, storedEvent, record: {...row.record, details}};
  });
}
