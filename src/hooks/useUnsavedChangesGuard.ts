import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDiscardDialog} from './useDiscardDialog';

/** Asks before the screen is left while `hasUnsavedChanges`. A form passes `isDirty && !isSubmitting`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    if (await confirmDiscard(t('common.unsavedChanges.message'))) {
      navigation.dispatch(data.action);
    }
  });
}
