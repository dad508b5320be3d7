import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';

/** Returns a function that asks whether to discard unsaved changes, and resolves with the answer. */
export function useDiscardDialog(): (message?: string) => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return message =>
    requestConfirmation({
      title: t('common.unsavedChanges.title'),
      message,
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
