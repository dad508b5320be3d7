import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportContext} from '../../../../domain/import/models';
import {useImportPreview} from '../../../hooks/import/useImportPreview';
import {useSaveImport} from '../../../hooks/import/useSaveImport';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useLayout} from '../../../hooks/useLayout';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {joinDetails} from '../../../i18n/textFormat';
import {Button} from '../../ui/Button';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {ScrollContent} from '../../ui/ScrollContent';
import {ListSkeleton} from '../../ui/Skeleton';
import {SplitView} from '../../ui/SplitView';
import {ImportFooter} from './ImportFooter';
import {ImportRowEditor} from './ImportRowEditor';
import {ImportRowList} from './ImportRowList';
import {ImportSettings} from './ImportSettings';
import type {LoadedSource} from './ImportSourcePicker';

interface ImportReviewProps extends LoadedSource {
  context: ImportContext;
  onStartOver(): void;
}

export function ImportReview({
  label,
  source,
  context,
  onStartOver,
}: ImportReviewProps) {
  const {t} = useTranslation();
  const {isSplit, isCompact} = useLayout();
  const state = useImportPreview(source, context);
  const [saveImport, isSaving] = useSaveImport(state.preview);
  // `openCount` remounts the editor, so that each opening starts from the row's current values.
  const [editor, setEditor] = useState({rowNumber: 0, openCount: 0});
  const editedRow = state.rows.find(
    ({rowNumber}) => rowNumber === editor.rowNumber,
  );
  useUnsavedChangesGuard(state.hasChoices && !isSaving);

  const openEditor = useCallback(
    (rowNumber: number) =>
      setEditor(({openCount}) => ({rowNumber, openCount: openCount + 1})),
    [],
  );

  const startOver = useDiscardConfirmation(state.hasChoices, onStartOver);

  const settings = <ImportSettings source={source} state={state} />;
  const listProps = {rowsByStatus: state.rowsByStatus, onPressRow: openEditor};
  return (
    <Screen>
      <ScreenHeader
        title={t('fileImport.preview.title')}
        subtitle={joinDetails(
          t('fileImport.preview.rowCount', {count: state.rows.length}),
          label,
        )}
        actions={
          <Button
            label={t('fileImport.preview.startOver')}
            icon={RotateCcw}
            variant="secondary"
            isLabelHidden={isCompact}
            isDisabled={isSaving}
            onPress={startOver}
          />
        }
      />
      <QueryBoundary
        query={state.storedRecordsQuery}
        skeleton={
          <SplitView
            list={<ListSkeleton rowCount={4} />}
            detail={<ListSkeleton />}
          />
        }>
        <SplitView
          list={
            isSplit ? (
              <ScrollContent hasGutter={false}>{settings}</ScrollContent>
            ) : (
              <ImportRowList {...listProps} header={settings} />
            )
          }
          detail={<ImportRowList {...listProps} />}
        />
        <ImportFooter state={state} isSaving={isSaving} onSave={saveImport} />
      </QueryBoundary>
      {editedRow && (
        <ImportRowEditor
          key={editor.openCount}
          importType={context.importType}
          row={editedRow}
          onApply={changes => state.correctRow(editedRow, changes)}
          onSkip={() => state.skipRows([editedRow])}
        />
      )}
    </Screen>
  );
}
