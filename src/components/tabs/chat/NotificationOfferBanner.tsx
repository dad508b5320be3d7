import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useSession} from '../../../hooks/contexts';
import {useNotificationPermission} from '../../../hooks/notifications/useNotificationPermission';
import {useAction} from '../../../hooks/useAction';
import {Banner} from '../../ui/Banner';

/** Reaches a member without a player, who never sees the offer that follows an answer. */
export function NotificationOfferBanner({
  style,
}: {
  style: StyleProp<ViewStyle>;
}) {
  const {t} = useTranslation();
  const permission = useNotificationPermission();
  const [register] = useAction(useSession().pushService.register);
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Banner
      message={t('notifications.permission.chatOffer')}
      tone="info"
      icon={BellRing}
      action={{
        label: t('notifications.permission.turnOnShort'),
        onPress: register,
      }}
      style={style}
    />
  );
}
