import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {
  isBroadcastActive,
  type Broadcast,
} from '../../../../domain/broadcasts/models';
import {canManageBroadcast} from '../../../../domain/broadcasts/permissions';
import {useSession, useTeam} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import {useAction} from '../../../hooks/useAction';
import {useConfirmation} from '../../../hooks/useConfirmation';
import {Button} from '../../ui/Button';

/** Ends a broadcast from another device. It renders nothing for a member who may not end it. */
export function EndBroadcastButton({broadcast}: {broadcast: Broadcast}) {
  const {t} = useTranslation();
  const {team, membership} = useTeam();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  const [endBroadcast, isEnding] = useAction(async () => {
    await callFunction('endBroadcast', {
      teamId: team.id,
      broadcastId: broadcast.id,
    });
    showToast(t('broadcasts.end.done'));
  });

  async function confirmEnd() {
    const isConfirmed = await requestConfirmation({
      title: t('broadcasts.end.title'),
      message: t('broadcasts.end.message'),
      confirmLabel: t('broadcasts.end.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endBroadcast();
    }
  }

  if (
    !isBroadcastActive(broadcast) ||
    !canManageBroadcast(membership, broadcast)
  ) {
    return null;
  }
  return (
    <Button
      label={t('broadcasts.end.button')}
      icon={Square}
      variant="destructive"
      isLoading={isEnding}
      onPress={confirmEnd}
    />
  );
}
