import {useMemo, useState} from 'react';
import {assignColumn} from '../../../domain/import/columns';
import {listMissingEvents} from '../../../domain/import/matchEvents';
import {groupByKey} from '../../../domain/import/matchRecords';
import {
  NO_CHOICES,
  type ImportContext,
  type ImportField,
  type ImportSource,
  type PreviewRow,
  type QuestionKind,
  type RowValues,
} from '../../../domain/import/models';
import {previewImport} from '../../../domain/import/previewImport';
import {getRowStatus} from '../../../domain/import/previewRows';
import {createAllEventsQuery} from '../../services/queries/importQueries';
import {useTeam} from '../contexts';
import {usePlayers} from '../roster/usePlayers';
import {useQuery} from '../useQuery';

export type ImportPreviewState = ReturnType<typeof useImportPreview>;

/** The preview of `source` against the team's current records, and the choices that change it. */
export function useImportPreview(source: ImportSource, context: ImportContext) {
  const {team} = useTeam();
  const isSchedule = context.importType === 'schedule';
  const {documents: events, ...eventsQuery} = useQuery(
    isSchedule ? createAllEventsQuery(team.id) : null,
  );
  const {players, ...playersQuery} = usePlayers();
  const [choices, setChoices] = useState(NO_CHOICES);
  const preview = useMemo(
    () => previewImport(source, context, choices, {events, players}),
    [source, context, choices, events, players],
  );
  const rows: PreviewRow[] = preview.rows;
  const rowsByStatus = useMemo(() => groupByKey(rows, getRowStatus), [rows]);

  function setRowsIncluded(changedRows: PreviewRow[], isIncluded: boolean) {
    const changes = Object.fromEntries(
      changedRows.map(({rowNumber}) => [rowNumber, isIncluded]),
    );
    setChoices(current => ({
      ...current,
      isIncludedByRowNumber: {...current.isIncludedByRowNumber, ...changes},
    }));
  }

  return {
    preview,
    rows,
    rowsByStatus,
    missingEvents: listMissingEvents(
      events,
      new Set(rows.map(({storedEvent}) => storedEvent)),
      context,
    ),
    storedRecordsQuery: isSchedule ? eventsQuery : playersQuery,
    hasChoices: choices !== NO_CHOICES,
    answerQuestion(kind: QuestionKind, answer: string) {
      setChoices(current => ({
        ...current,
        answers: {...current.answers, [kind]: answer},
      }));
    },
    setColumnField(columnIndex: number, field: ImportField | null) {
      setChoices(current => ({
        ...current,
        columns: assignColumn(preview.columns, columnIndex, field),
      }));
    },
    skipRows: (skippedRows: PreviewRow[]) =>
      setRowsIncluded(skippedRows, false),
    correctRow(row: PreviewRow, changes: RowValues) {
      setChoices(({correctionsByRowNumber, ...current}) => ({
        ...current,
        correctionsByRowNumber: {
          ...correctionsByRowNumber,
          [row.rowNumber]: {
            ...correctionsByRowNumber[row.rowNumber],
            ...changes,
          },
        },
      }));
      if (row.skipReason) {
        setRowsIncluded([row], true);
      }
    },
  };
}
