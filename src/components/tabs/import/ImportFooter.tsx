import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../../../domain/common/limits';
import {listRecords} from '../../../../domain/import/previewRows';
import type {ImportPreviewState} from '../../../hooks/import/useImportPreview';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLayout} from '../../../hooks/useLayout';
import {colors, spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';

interface ImportFooterProps {
  state: ImportPreviewState;
  isSaving: boolean;
  onSave(): void;
}

/** The import button, and the reason while it is disabled. */
export function ImportFooter({
  state: {preview, rows, rowsByStatus, skipRows},
  isSaving,
  onSave,
}: ImportFooterProps) {
  const {t} = useTranslation();
  const {gutter, isCompact} = useLayout();
  const isOnline = useIsOnline();
  const problemRows = rowsByStatus.get('problem');
  const changeCount = rows.filter(
    ({action}) => action !== null && action !== 'none',
  ).length;

  function findBlocker() {
    if (preview.questions.some(({answer}) => answer === null)) {
      return {message: t('fileImport.preview.answerFirst')};
    }
    if (problemRows) {
      const count = problemRows.length;
      return {
        message: t('fileImport.preview.fixFirst', {count}),
        action: {
          label: t('fileImport.preview.skipRows', {count}),
          onPress: () => skipRows(problemRows),
        },
      };
    }
    if (listRecords(rows).length > LIMITS.importRecords) {
      return {
        message: t('errors.importTooManyRecords', {
          limit: LIMITS.importRecords,
        }),
      };
    }
    return isOnline ? null : {message: t('errors.offline')};
  }

  const blocker = findBlocker();
  const emptyLabel = t(
    blocker || isSaving
      ? 'fileImport.preview.save'
      : 'fileImport.preview.nothingToSave',
  );
  return (
    <View
      style={[
        styles.footer,
        !isCompact && styles.wideFooter,
        {paddingHorizontal: gutter},
      ]}>
      {blocker && (
        <Banner {...blocker} style={!isCompact && styles.wideBanner} />
      )}
      <Button
        label={
          changeCount > 0
            ? t(`fileImport.${preview.importType}.save`, {count: changeCount})
            : emptyLabel
        }
        isDisabled={blocker !== null || changeCount === 0}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  wideFooter: {flexDirection: 'row', justifyContent: 'flex-end'},
  wideBanner: {flex: 1},
  button: {minWidth: 240},
});
