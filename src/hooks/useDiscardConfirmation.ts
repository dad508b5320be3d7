import {useTranslation} from 'react-i18next';
import {useConfirmation} from './useConfirmation';

/** Returns a function that calls `onDiscard`. While `hasUnsavedChanges`, it asks the user first. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard: () => void,
): () => Promise<void> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  return async () => {
    const shouldDiscard =
      !hasUnsavedChanges ||
      (await requestConfirmation({
        title: t('common.unsavedChanges.title'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (shouldDiscard) {
      onDiscard();
    }
  };
}
