import {useNavigation} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getEmailPolicy} from '../../../domain/notifications/delivery';
import {listKindGroups} from '../../../domain/notifications/kindGroups';
import type {NotificationKind} from '../../../domain/notifications/models';
import {
  useServices,
  useSession,
  useSignedInUser,
  useTeam,
} from '../../hooks/contexts';
import {useMutedKinds} from '../../hooks/notifications/useMutedKinds';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {useAction} from '../../hooks/useAction';
import {joinDetails} from '../../i18n/textFormat';
import {spacing} from '../../styles/tokens';
import {Banner} from '../ui/Banner';
import {RowGroup} from '../ui/Card';
import {SectionLabel} from '../ui/SectionLabel';
import {SwitchRow} from '../ui/SwitchRow';
import {Typography} from '../ui/Typography';

function PermissionBanner() {
  const {t} = useTranslation();
  const permission = useNotificationPermission();
  const [register] = useAction(useSession().pushService.register);
  const [openSettings] = useAction(
    useServices().devicePermissions.openSettings,
  );
  if (permission === null || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'denied'
      ? {
          label: t('notifications.permission.openSettings'),
          onPress: openSettings,
        }
      : {label: t('notifications.permission.turnOnShort'), onPress: register};
  return (
    <Banner
      message={t('notifications.permission.off')}
      icon={BellOff}
      action={action}
      style={styles.banner}
    />
  );
}

/** The Notifications section of Team settings. The parent scrolls. */
export function NotificationSettings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const access = useTeam();
  const {isEmailVerified} = useSignedInUser();
  const {mutedKinds, isLoading, setKindMuted} = useMutedKinds();

  function describeKind(kind: NotificationKind) {
    const emailPolicy = getEmailPolicy(kind);
    return joinDetails(
      t(`notifications.descriptions.${kind}`),
      emailPolicy !== 'never' &&
        t(`notifications.settings.emailPolicies.${emailPolicy}`),
    );
  }

  return (
    <View>
      <PermissionBanner />
      {!isEmailVerified && (
        <Banner
          message={t('notifications.settings.unverified')}
          icon={MailWarning}
          action={{
            label: t('notifications.settings.verify'),
            onPress: () => navigation.navigate('VerifyEmail'),
          }}
          style={styles.banner}
        />
      )}
      <Typography variant="secondary" color="textSecondary" style={styles.note}>
        {t('notifications.settings.scope', {teamName: access.team.name})}
      </Typography>
      {listKindGroups(access).map(({groupName, kinds}) => (
        <View key={groupName}>
          <SectionLabel>
            {t(`notifications.settings.groups.${groupName}`)}
          </SectionLabel>
          <RowGroup>
            {kinds.map(kind => (
              <SwitchRow
                key={kind}
                title={t(`notifications.kinds.${kind}`)}
                subtitle={describeKind(kind)}
                value={!mutedKinds.includes(kind)}
                isDisabled={isLoading}
                onChange={isEnabled => setKindMuted(kind, !isEnabled)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      <Typography
        variant="secondary"
        color="textSecondary"
        style={[styles.note, styles.footnote]}>
        {t('notifications.settings.delivery')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
  note: {paddingHorizontal: spacing.xs},
  footnote: {paddingTop: spacing.md},
});
