import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Shirt from 'lucide-react-native/icons/shirt';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {feedLinkSchema} from '../../../../domain/import/feedLink';
import type {
  ImportContext,
  ImportSource,
} from '../../../../domain/import/models';
import {
  assertImportableFile,
  readSource,
} from '../../../../domain/import/readSource';
import {useServices} from '../../../hooks/contexts';
import {useErrorText} from '../../../hooks/useErrorText';
import {fetchFeedText} from '../../../services/import/fetchFeedText';
import {Banner} from '../../ui/Banner';
import {RowGroup} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {FormScreen} from '../../ui/FormScreen';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';
import {TextSourceSheet} from './TextSourceSheet';

/** Pasted text is not trimmed, because a leading tab is an empty first cell. */
const pastedTextSchema = z.string().min(1);

export interface LoadedSource {
  label: string;
  source: ImportSource;
}

interface ImportSourcePickerProps {
  context: ImportContext;
  onLoad(loadedSource: LoadedSource): void;
}

export function ImportSourcePicker({context, onLoad}: ImportSourcePickerProps) {
  const {t} = useTranslation();
  const {filePicker} = useServices();
  const getErrorText = useErrorText();
  const [openSheet, setOpenSheet] = useState<'paste' | 'link' | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);
  const [fileError, setFileError] = useState<string | null>(null);
  const {importType} = context;
  const isSchedule = importType === 'schedule';

  const loadText = (label: string, text: string) =>
    onLoad({label, source: readSource(text, context)});

  async function loadFile() {
    setFileError(null);
    setIsReadingFile(true);
    try {
      const file = await filePicker.pickFile();
      if (file) {
        assertImportableFile(file);
        loadText(file.name, await file.readText());
      }
    } catch (error) {
      setFileError(getErrorText(error));
    } finally {
      setIsReadingFile(false);
    }
  }

  return (
    <FormScreen title={t(`fileImport.${importType}.title`)}>
      <View>
        <EmptyState
          icon={isSchedule ? CalendarPlus : Shirt}
          title={t(`fileImport.${importType}.headline`)}
          message={t(`fileImport.${importType}.introduction`)}
        />
      </View>
      {fileError ? <Banner message={fileError} tone="error" /> : null}
      <RowGroup>
        <ListRow
          title={t('fileImport.sources.file')}
          subtitle={t(`fileImport.${importType}.fileHint`)}
          icon={FileUp}
          hasChevron
          isLoading={isReadingFile}
          onPress={loadFile}
        />
        <ListRow
          title={t('fileImport.sources.paste.title')}
          subtitle={t('fileImport.sources.paste.hint')}
          icon={ClipboardPaste}
          hasChevron
          onPress={() => setOpenSheet('paste')}
        />
        {isSchedule && (
          <ListRow
            title={t('fileImport.sources.link.title')}
            subtitle={t('fileImport.sources.link.hint')}
            icon={Link}
            hasChevron
            onPress={() => setOpenSheet('link')}
          />
        )}
      </RowGroup>
      <Typography variant="secondary" color="textSecondary" align="center">
        {t('fileImport.sources.repeatNote')}
      </Typography>
      <TextSourceSheet
        kind="paste"
        textSchema={pastedTextSchema}
        placeholder={t(`fileImport.${importType}.pastePlaceholder`)}
        isVisible={openSheet === 'paste'}
        onSubmit={text => loadText(t('fileImport.sources.paste.label'), text)}
        onClose={() => setOpenSheet(null)}
      />
      <TextSourceSheet
        kind="link"
        textSchema={feedLinkSchema}
        placeholder={t('fileImport.sources.link.placeholder')}
        isVisible={openSheet === 'link'}
        onSubmit={async url =>
          loadText(t('fileImport.sources.link.label'), await fetchFeedText(url))
        }
        onClose={() => setOpenSheet(null)}
      />
    </FormScreen>
  );
}
