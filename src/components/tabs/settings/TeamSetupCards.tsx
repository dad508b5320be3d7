import {useNavigation} from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTeam} from '../../../hooks/contexts';
import {useDismissibleCard} from '../../../hooks/teams/useDismissibleCard';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {PromptCard} from './PromptCard';
import {TeamChecklist} from './TeamChecklist';

/** The new team's checklist and the e-mail verification prompt, at the top of Schedule. */
export function TeamSetupCards() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isEmailVerified} = useTeam().membership;
  const canManageTeam = usePermission('manageTeam');
  const checklist = useDismissibleCard('checklist');
  const verification = useDismissibleCard('emailVerification');
  return (
    <>
      {canManageTeam && checklist.isVisible && (
        <TeamChecklist onDismiss={checklist.dismissCard} />
      )}
      {!isEmailVerified && verification.isVisible && (
        <PromptCard
          title={t('accounts.verification.title')}
          message={t('accounts.verification.reason')}
          dismissLabel={t('accounts.verification.dismiss')}
          onDismiss={verification.dismissCard}>
          <Button
            label={t('accounts.verification.verify')}
            variant="translucent"
            icon={MailCheck}
            onPress={() => navigation.navigate('VerifyEmail')}
            style={styles.button}
          />
        </PromptCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});
