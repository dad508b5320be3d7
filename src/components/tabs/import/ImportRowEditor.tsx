import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportType,
  type PreviewRow,
  type RowValues,
} from '../../../../domain/import/models';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {formatProblem} from '../../../i18n/importText';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import {TextField} from '../../ui/TextField';

/** Offered even when the source has no such column. */
const COMMON_FIELDS: ImportField[] = [
  'date',
  'time',
  'endTime',
  'title',
  'location',
  'number',
  'position',
];

const FULL_WIDTH_FIELDS: ImportField[] = [
  'title',
  'location',
  'address',
  'notes',
  'fullName',
];

interface ImportRowEditorProps {
  importType: ImportType;
  row: PreviewRow;
  onApply(changes: RowValues): void;
  onSkip(): void;
}

/** Edits one row's text. It opens when it mounts, and closes once the applied row has no problem. */
export function ImportRowEditor({
  importType,
  row,
  onApply,
  onSkip,
}: ImportRowEditorProps) {
  const {t} = useTranslation();
  const {values, problems} = row;
  const [changes, setChanges] = useState<RowValues>({});
  const [phase, setPhase] = useState<'editing' | 'applied' | 'closed'>(
    'editing',
  );
  if (phase === 'applied' && problems.length === 0) {
    setPhase('closed');
  }

  const closeEditor = useDiscardConfirmation(
    Object.keys(changes).length > 0,
    () => setPhase('closed'),
  );

  function getProblemText(field: ImportField | null) {
    const problem = problems.find(other => other.field === field);
    return problem && formatProblem(t, problem);
  }

  const rowProblemText = getProblemText(null);
  const fields = IMPORT_FIELDS[importType].filter(
    field =>
      field in values || COMMON_FIELDS.includes(field) || getProblemText(field),
  );
  // Without an end date, the two times share the line under the date.
  const isFullWidth = (field: ImportField) =>
    FULL_WIDTH_FIELDS.includes(field) ||
    (field === 'date' && !fields.includes('endDate'));
  return (
    <Sheet
      title={t('fileImport.row.title', {rowNumber: row.rowNumber})}
      subtitle={
        row.skipReason &&
        t('fileImport.row.skipped', {
          reason: t(`fileImport.skipReasons.${row.skipReason}`),
        })
      }
      isVisible={phase !== 'closed'}
      onClose={closeEditor}>
      {rowProblemText ? <Banner message={rowProblemText} /> : null}
      <View style={styles.grid}>
        {fields.map(field => (
          <TextField
            key={field}
            label={t(`fileImport.fields.${field}`)}
            defaultValue={values[field]}
            error={getProblemText(field)}
            onChangeText={text =>
              setChanges(current => ({...current, [field]: text}))
            }
            multiline={field === 'notes'}
            inputMode={field === 'number' ? 'numeric' : 'text'}
            autoCorrect={false}
            style={isFullWidth(field) ? styles.fullCell : styles.halfCell}
          />
        ))}
      </View>
      <View style={[styles.grid, styles.buttons]}>
        {!row.skipReason && (
          <Button
            label={t('fileImport.row.skip')}
            variant="secondary"
            onPress={() => {
              setPhase('closed');
              onSkip();
            }}
            style={styles.halfCell}
          />
        )}
        <Button
          label={t('fileImport.row.apply')}
          onPress={() => {
            setPhase('applied');
            setChanges({});
            onApply(changes);
          }}
          style={styles.halfCell}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  fullCell: {width: '100%'},
  halfCell: {flexGrow: 1, flexBasis: '40%'},
  buttons: {marginTop: spacing.sm},
});
