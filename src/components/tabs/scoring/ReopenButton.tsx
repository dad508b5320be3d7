import LockOpen from 'lucide-react-native/icons/lock-open';
import {useTranslation} from 'react-i18next';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {usePermission} from '../../../hooks/usePermission';
import {Button} from '../../ui/Button';

interface ReopenButtonProps {
  eventId: string;
  isLabelHidden?: boolean;
  onReopened?(): void;
}

/** Renders nothing for a member who is not a coach or manager. */
export function ReopenButton({
  eventId,
  isLabelHidden,
  onReopened,
}: ReopenButtonProps) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {team} = useTeam();
  const canReopen = usePermission('manageResults');
  const requestConfirmation = useConfirmation();
  const [reopenGame, isReopening] = useAction(async () => {
    await callFunction('reopenGame', {teamId: team.id, eventId});
    onReopened?.();
  });

  async function confirmAndReopen() {
    const isConfirmed = await requestConfirmation({
      title: t('scoring.reopen.title'),
      message: t('scoring.reopen.message'),
      confirmLabel: t('scoring.reopen.confirm'),
    });
    if (isConfirmed) {
      await reopenGame();
    }
  }

  return canReopen ? (
    <Button
      label={t('scoring.reopen.button')}
      icon={LockOpen}
      variant="secondary"
      isLabelHidden={isLabelHidden}
      isLoading={isReopening}
      onPress={confirmAndReopen}
    />
  ) : null;
}
