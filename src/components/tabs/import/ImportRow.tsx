import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PreviewRow} from '../../../../domain/import/models';
import type {EventDetails} from '../../../../domain/schedule/eventDetails';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {formatProblemInRow} from '../../../i18n/importText';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {GroupedRow} from '../../ui/Card';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {
  ImportedEventSummary,
  ImportedPlayerSummary,
  SourceRowSummary,
} from './ImportRecordSummary';

/** How the event on the schedule differs from the row. */
function StoredEventNote({
  row: {storedEvent, action},
  details,
}: {
  row: PreviewRow;
  details: EventDetails;
}) {
  const {t} = useTranslation();
  const {formatPeriod} = useEventTimeFormatter();
  if (!storedEvent) {
    return null;
  }
  const differences = joinDetails(
    storedEvent.status === 'cancelled' && t('schedule.statuses.cancelled'),
    storedEvent.title !== details.title && storedEvent.title,
    formatPeriod(storedEvent) !== formatPeriod(details) &&
      formatPeriod(storedEvent),
    details.location !== null &&
      storedEvent.location !== details.location &&
      storedEvent.location,
  );
  return differences ? (
    <Typography variant="secondary" color="warning">
      {t(action === 'update' ? 'fileImport.row.was' : 'fileImport.row.kept', {
        details: differences,
      })}
    </Typography>
  ) : null;
}

function RowNotes({
  row: {record, problems, inferences, values},
}: {
  row: PreviewRow;
}) {
  const {t} = useTranslation();
  const lastName = record && 'lastName' in record ? record.lastName : '';
  return (
    <>
      {problems.map(problem => (
        <Typography
          key={`${problem.field}/${problem.code}`}
          variant="secondary"
          color="error"
          numberOfLines={4}>
          {formatProblemInRow(t, problem, values)}
        </Typography>
      ))}
      {inferences.length > 0 && problems.length === 0 && (
        <Typography variant="secondary" color="textLink">
          {t('fileImport.row.assumed', {
            list: inferences
              .map(inference =>
                t(`fileImport.inferences.${inference}`, {lastName}),
              )
              .join(', '),
          })}
        </Typography>
      )}
    </>
  );
}

function RowContent({row}: {row: PreviewRow}) {
  const {t} = useTranslation();
  const {record, skipReason, storedEvent} = row;
  if (skipReason) {
    return (
      <SourceRowSummary details={row}>
        <Typography variant="secondary" color="textSecondary">
          {t(`fileImport.skipReasons.${skipReason}`)}
        </Typography>
      </SourceRowSummary>
    );
  }
  if (storedEvent && row.action === 'cancel') {
    return (
      <ImportedEventSummary details={storedEvent} isCancelled>
        <Typography variant="secondary" color="error">
          {t('fileImport.row.willBeCancelled')}
        </Typography>
      </ImportedEventSummary>
    );
  }
  const notes = <RowNotes row={row} />;
  if (!record) {
    return <SourceRowSummary details={row}>{notes}</SourceRowSummary>;
  }
  if ('details' in record) {
    return (
      <ImportedEventSummary details={record.details}>
        <StoredEventNote row={row} details={record.details} />
        {notes}
      </ImportedEventSummary>
    );
  }
  return (
    <ImportedPlayerSummary details={record}>{notes}</ImportedPlayerSummary>
  );
}

interface ImportRowProps {
  row: PreviewRow;
  isFirst: boolean;
  isLast: boolean;
  onPress(rowNumber: number): void;
}

export const ImportRow = memo(function ImportRowContent({
  row,
  isFirst,
  isLast,
  onPress,
}: ImportRowProps) {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Touchable onPress={() => onPress(row.rowNumber)} style={styles.row}>
        <RowContent row={row} />
        <Pencil size={16} color={colors.textSecondary} />
      </Touchable>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
