import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Banner} from './Banner';

export function OfflineBanner({message}: {message?: string}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Banner
      message={message ?? t('common.offlineBanner')}
      icon={WifiOff}
      isFullWidth
    />
  );
}
