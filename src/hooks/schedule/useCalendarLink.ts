import {useTranslation} from 'react-i18next';
import {
  getGoogleCalendarUrl,
  getWebcalUrl,
} from '../../../domain/calendar/subscriptionUrls';
import {useServices, useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** The link is fetched for each press and never stored. */
function useLinkAction(handleUrl: (url: string) => Promise<void>) {
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const [onPress, isLoading] = useAction(async () => {
    const {url} = await callFunction('getCalendarLink', {teamId});
    await handleUrl(url);
  });
  return {onPress, isLoading};
}

/** The actions on the user's subscription link, each as the props of its row. */
export function useCalendarLink() {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const requestConfirmation = useConfirmation();

  const appleAction = useLinkAction(url =>
    externalApps.openUrl(getWebcalUrl(url)),
  );
  const googleAction = useLinkAction(url =>
    externalApps.openUrl(getGoogleCalendarUrl(url)),
  );
  const copyAction = useLinkAction(async url => {
    await externalApps.copyText(url);
    showToast(t('common.copied'));
  });
  const [sendReset, isResetting] = useAction(async () => {
    await callFunction('resetCalendarLink', {teamId});
    showToast(t('calendar.reset.done'));
  });

  async function confirmReset() {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.reset.title'),
      message: t('calendar.reset.message'),
      confirmLabel: t('calendar.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendReset();
    }
  }

  return {
    appleAction,
    googleAction,
    copyAction,
    resetAction: {onPress: confirmReset, isLoading: isResetting},
  };
}
