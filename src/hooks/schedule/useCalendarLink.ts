import {useTranslation} from 'react-i18next';
import {
  getGoogleCalendarUrl,
  getWebcalUrl,
} from '../../../domain/calendar/subscriptionUrls';
import {useServices, useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

/** The actions on the user's subscription link. The link is fetched per action and never stored. */
export function useCalendarLink() {
  const {t} = useTranslation();
  const {externalApps} = useServices();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const requestConfirmation = useConfirmation();

  const [runWithLink, isFetching] = useAction(
    async (handleUrl: (url: string) => Promise<void>) => {
      const {url} = await callFunction('getCalendarLink', {teamId});
      await handleUrl(url);
    },
  );

  const [sendReset, isResetting] = useAction(async () => {
    await callFunction('resetCalendarLink', {teamId});
    showToast(t('calendar.reset.done'));
  });

  return {
    isBusy: isFetching || isResetting,
    openInAppleCalendar: () =>
      runWithLink(url => externalApps.openUrl(getWebcalUrl(url))),
    openInGoogleCalendar: () =>
      runWithLink(url => externalApps.openUrl(getGoogleCalendarUrl(url))),
    copyLink: () =>
      runWithLink(async url => {
        await externalApps.copyText(url);
        showToast(t('common.copied'));
      }),
    async resetLink() {
      const isConfirmed = await requestConfirmation({
        title: t('calendar.reset.title'),
        message: t('calendar.reset.message'),
        confirmLabel: t('calendar.reset.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await sendReset();
      }
    },
  };
}
