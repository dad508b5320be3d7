import {signOut} from 'firebase/auth';
import {useTranslation} from 'react-i18next';
import {useRuntime, useServices, useSession} from '../contexts';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** Signing out and deleting the account. Each asks first, and leaves nothing of the user on the device. */
export function useAccountExit() {
  const {t} = useTranslation();
  const {auth} = useServices().firebase;
  const {authStore} = useRuntime();
  const session = useSession();
  const requestConfirmation = useConfirmation();

  async function endSession() {
    // The listeners stop first, because the rules would deny them once the user is signed out.
    await session.dispose();
    await signOut(auth);
    await session.clearDeviceData();
  }

  const [confirmSignOut] = useAction(async () => {
    const unsentWrites = session.writeQueue
      .getState()
      .items.filter(
        item => item.status !== 'delivered' && item.kind !== 'preferences',
      );
    const unsentCount =
      unsentWrites.length +
      session.scoreChangeQueue.getState().pendingChanges.length;
    const hasUnsentItems = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('accounts.signOut.title'),
      message: hasUnsentItems
        ? t('accounts.signOut.unsent', {count: unsentCount})
        : t('accounts.signOut.message'),
      confirmLabel: t(
        hasUnsentItems
          ? 'accounts.signOut.confirmUnsent'
          : 'accounts.signOut.action',
      ),
      isDestructive: hasUnsentItems,
    });
    if (isConfirmed) {
      await endSession();
    }
  });

  const [confirmAccountDeletion] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.deletion.title'),
      message: t('accounts.deletion.message'),
      confirmLabel: t('accounts.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // The progress is in the store, because the Account screen closes with the user's open team.
    authStore.setState({isDeletingAccount: true});
    try {
      await session.callFunction('deleteAccount', {});
      await endSession();
    } finally {
      authStore.setState({isDeletingAccount: false});
    }
  });

  return {confirmSignOut, confirmAccountDeletion};
}
