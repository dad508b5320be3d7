import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportSource} from '../../../../domain/import/models';
import {isImportable} from '../../../../domain/import/previewRows';
import {getTimeZoneCity} from '../../../../domain/teams/timeZones';
import {useTeam} from '../../../hooks/contexts';
import type {ImportPreviewState} from '../../../hooks/import/useImportPreview';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Typography} from '../../ui/Typography';
import {ImportColumns} from './ImportColumns';
import {ImportQuestionCard} from './ImportQuestionCard';
import {ImportTotals} from './ImportTotals';

/** Everything that applies to the whole source: totals, questions and columns. */
export function ImportSettings({
  source,
  state,
}: {
  source: ImportSource;
  state: ImportPreviewState;
}) {
  const {t} = useTranslation();
  const {timeZone} = useTeam().team;
  const now = useCurrentTime();
  const {formatStart} = useEventTimeFormatter();
  const {preview, rowsByStatus, missingEvents} = state;
  const eventRows = preview.importType === 'schedule' ? preview.rows : [];
  const pastRows = eventRows.filter(
    row =>
      isImportable(row) && row.action === 'add' && row.record.details.end < now,
  );
  const [firstMissingEvent] = missingEvents;

  return (
    <View style={styles.container}>
      {!rowsByStatus.has('unanswered') && (
        <ImportTotals rowsByStatus={rowsByStatus} />
      )}
      {preview.questions.map(question => (
        <ImportQuestionCard
          key={question.kind}
          question={question}
          onAnswer={answer => state.answerQuestion(question.kind, answer)}
        />
      ))}
      {firstMissingEvent && (
        <Banner
          message={t('fileImport.preview.missingEvents', {
            count: missingEvents.length,
            title: firstMissingEvent.title,
            start: formatStart(firstMissingEvent),
          })}
        />
      )}
      {pastRows.length > 0 && (
        <Banner
          message={t('fileImport.preview.pastEvents', {count: pastRows.length})}
          tone="info"
          icon={Clock}
          action={{
            label: t('fileImport.preview.skipRows', {count: pastRows.length}),
            onPress: () => state.skipRows(pastRows),
          }}
        />
      )}
      {source.kind === 'table' && (
        <ImportColumns
          table={source}
          preview={preview}
          onAssign={state.setColumnField}
        />
      )}
      {preview.importType === 'schedule' && (
        <Typography
          variant="secondary"
          color="textSecondary"
          style={styles.note}>
          {t('fileImport.preview.timeZone', {
            timeZone: getTimeZoneCity(timeZone),
          })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  note: {paddingHorizontal: spacing.xs},
});
