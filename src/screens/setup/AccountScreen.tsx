import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {SupportRow} from '../../components/auth/SupportRow';
import {ColumnPair} from '../../components/setup/ColumnPair';
import {DeleteAccountRow} from '../../components/setup/DeleteAccountRow';
import {IdentityCard} from '../../components/setup/IdentityCard';
import {Avatar} from '../../components/ui/Avatar';
import {RowGroup} from '../../components/ui/Card';
import {Chip} from '../../components/ui/Chip';
import {ListRow} from '../../components/ui/ListRow';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {Screen} from '../../components/ui/Screen';
import {ScreenHeader} from '../../components/ui/ScreenHeader';
import {ScrollContent} from '../../components/ui/ScrollContent';
import {SectionLabel} from '../../components/ui/SectionLabel';
import {useAccountExit} from '../../hooks/auth/useAccountExit';
import {useStartEmailVerification} from '../../hooks/auth/useEmailVerification';
import {useSignedInUser} from '../../hooks/contexts';
import {useLayout} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/routeTypes';
import {colors} from '../../styles/tokens';

const CONTENT_WIDTH = 900;

function ProfileCard() {
  const {t} = useTranslation();
  const {displayName, email, isEmailVerified} = useSignedInUser();
  const title = displayName ?? email;
  return (
    <IdentityCard
      color={colors.brand}
      image={<Avatar name={title} size={72} />}
      title={title}
      subtitle={email}>
      {isEmailVerified ? (
        <Chip
          label={t('accounts.verification.verified')}
          tone="success"
          icon={Check}
        />
      ) : (
        <Chip
          label={t('accounts.verification.notVerified')}
          tone="warning"
          icon={MailWarning}
        />
      )}
    </IdentityCard>
  );
}

export function AccountScreen({navigation}: ScreenProps<'Account'>) {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const user = useSignedInUser();
  const {confirmSignOut} = useAccountExit();
  const [startVerification, isSendingCode] = useStartEmailVerification();

  const profileRows = (
    <>
      <SectionLabel>{t('accounts.account.profileLabel')}</SectionLabel>
      <RowGroup>
        {!user.isEmailVerified && (
          <ListRow
            icon={MailCheck}
            title={t('accounts.verification.title')}
            subtitle={t('accounts.verification.reason')}
            hasChevron
            isLoading={isSendingCode}
            onPress={startVerification}
          />
        )}
        <ListRow
          icon={UserRound}
          title={t('accounts.account.name')}
          subtitle={user.displayName}
          hasChevron
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon={KeyRound}
          title={t('accounts.fields.password')}
          subtitle={t('accounts.account.passwordSubtitle')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={LogOut}
          title={t('accounts.signOut.action')}
          subtitle={t('accounts.signOut.subtitle')}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </>
  );
  const privacyRows = (
    <>
      <SectionLabel>{t('accounts.account.helpLabel')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={t('accounts.privacy.title')}
          subtitle={t('accounts.account.privacySubtitle')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <SupportRow />
        <DeleteAccountRow />
      </RowGroup>
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('accounts.account.title')} />
      <OfflineBanner />
      <ScrollContent maxWidth={CONTENT_WIDTH} gap={0}>
        <ProfileCard />
        <ColumnPair
          isStacked={isCompact}
          first={profileRows}
          second={privacyRows}
        />
      </ScrollContent>
    </Screen>
  );
}
