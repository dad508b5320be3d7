import {useTranslation} from 'react-i18next';
import {useServices, useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';

/** Opens Google's consent screen in the browser. The destination then arrives through its listener. */
export function useConnectYouTube() {
  const {t} = useTranslation();
  const {team} = useTeam();
  const {callFunction} = useSession();
  const {externalApps} = useServices();
  return useAction(async () => {
    const {authorizationUrl} = await callFunction('startYouTubeConnection', {
      teamId: team.id,
    });
    await externalApps.openUrl(authorizationUrl);
    showToast(t('destinations.finishInBrowser'), 'info');
  });
}
