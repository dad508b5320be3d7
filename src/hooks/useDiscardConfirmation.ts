import {useDiscardDialog} from './useDiscardDialog';

/** Returns a function that calls `onDiscard`. While `hasUnsavedChanges`, it asks the user first. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard: () => void,
): () => Promise<void> {
  const confirmDiscard = useDiscardDialog();
  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onDiscard();
    }
  };
}
