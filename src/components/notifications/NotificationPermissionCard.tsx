import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../hooks/contexts';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {useAction} from '../../hooks/useAction';
import {spacing} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';

/** Offers to turn on notifications, until the user has decided. */
export function NotificationPermissionCard() {
  const {t} = useTranslation();
  const {pushService} = useSession();
  const permission = useNotificationPermission();
  const [register, isRegistering] = useAction(pushService.register);
  const [postponeRegistration] = useAction(pushService.postponeRegistration);
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={BellRing}
        title={t('notifications.permission.title')}
        subtitle={t('notifications.permission.message')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('notifications.permission.notNow')}
          variant="secondary"
          onPress={postponeRegistration}
          style={styles.button}
        />
        <Button
          label={t('notifications.permission.turnOn')}
          isLoading={isRegistering}
          onPress={register}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  button: {flexGrow: 1},
});
