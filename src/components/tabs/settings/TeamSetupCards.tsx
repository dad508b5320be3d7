import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStartEmailVerification} from '../../../hooks/auth/useEmailVerification';
import {useTeam} from '../../../hooks/contexts';
import {useDismissibleCard} from '../../../hooks/teams/useDismissibleCard';
import {useTeamSetupProgress} from '../../../hooks/teams/useTeamSetupProgress';
import {usePermission} from '../../../hooks/usePermission';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {PromptCard} from './PromptCard';
import {TeamChecklist} from './TeamChecklist';

function VerificationCard({onDismiss}: {onDismiss(): void}) {
  const {t} = useTranslation();
  const [startVerification, isSendingCode] = useStartEmailVerification();
  return (
    <PromptCard
      title={t('accounts.verification.title')}
      message={t('accounts.verification.reason')}
      dismissLabel={t('accounts.verification.dismiss')}
      onDismiss={onDismiss}>
      <Button
        label={t('accounts.verification.verify')}
        variant="translucent"
        icon={MailCheck}
        isLoading={isSendingCode}
        onPress={startVerification}
        style={styles.button}
      />
    </PromptCard>
  );
}

/** The new team's checklist, and after it the e-mail verification prompt, at the top of Schedule. */
export function TeamSetupCards() {
  const {isEmailVerified} = useTeam().membership;
  const canManageTeam = usePermission('manageTeam');
  const checklist = useDismissibleCard('checklist');
  const verification = useDismissibleCard('emailVerification');
  const isDoneByStep = useTeamSetupProgress(
    canManageTeam && checklist.isVisible,
  );

  if (isDoneByStep && Object.values(isDoneByStep).includes(false)) {
    return (
      <TeamChecklist
        isDoneByStep={isDoneByStep}
        onDismiss={checklist.dismissCard}
      />
    );
  }
  if (!isEmailVerified && verification.isVisible) {
    return <VerificationCard onDismiss={verification.dismissCard} />;
  }
  return null;
}

const styles = StyleSheet.create({
  button: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});
