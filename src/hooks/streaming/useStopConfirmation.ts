import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {isActivePhase} from '../../../domain/broadcasts/recoveryState';
import type {BroadcastStore} from '../../stores/streaming/broadcastStore';
import {useConfirmation} from '../useConfirmation';

/** Asks before the screen is left during a broadcast, and returns the Stop action, which also asks. */
export function useStopConfirmation(
  store: BroadcastStore,
): () => Promise<unknown> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isActive = useStore(store, ({recovery}) =>
    isActivePhase(recovery.phase),
  );

  async function confirmStop(title: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('broadcasts.stop.message'),
      confirmLabel: t('broadcasts.stop.confirm'),
      cancelLabel: t('broadcasts.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatchEvent({type: 'stopRequested'});
    }
    return isConfirmed;
  }

  usePreventRemove(isActive, async ({data}) => {
    if (await confirmStop(t('broadcasts.stop.leaveTitle'))) {
      navigation.dispatch(data.action);
    }
  });

  return () => confirmStop(t('broadcasts.stop.title'));
}
