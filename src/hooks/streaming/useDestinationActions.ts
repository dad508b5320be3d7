import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isApprovedForTeam} from '../../../domain/destinations/destinations';
import type {Destination} from '../../../domain/destinations/models';
import {getStreamKeySecretName} from '../../services/streaming/savedStreamKey';
import {useServices, useSession} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';
import {usePermission} from '../usePermission';

interface SharingState {
  isShared: boolean;
  isApproved: boolean;
}

/** Sharing, approval and disconnection. A switch shows its new value while the request is in flight. */
export function useDestinationActions(destination: Destination) {
  const {t} = useTranslation();
  const {userId, callFunction} = useSession();
  const {secretStorage} = useServices();
  const requestConfirmation = useConfirmation();
  const canApprove = usePermission('manageTeam');
  const [pendingChange, setPendingChange] = useState<{
    destination: Destination;
    state: SharingState;
  } | null>(null);
  const {id: destinationId, teamId, label} = destination;
  const storedState = {
    isShared: destination.teamShared,
    isApproved: isApprovedForTeam(destination),
  };

  function confirmRemoval(kind: 'withdrawal' | 'disconnection') {
    return requestConfirmation({
      title: t(`destinations.${kind}.title`, {label}),
      message: t(`destinations.${kind}.message`),
      confirmLabel: t(`destinations.${kind}.confirm`),
      isDestructive: true,
    });
  }

  function sendApproval(isApproved: boolean) {
    return callFunction('setDestinationApproval', {
      teamId,
      destinationId,
      isApproved,
    });
  }

  const [changeSharing, isSaving] = useAction(
    async (state: SharingState, sendRequest: () => Promise<void>) => {
      if (storedState.isApproved && !(await confirmRemoval('withdrawal'))) {
        return;
      }
      setPendingChange({destination, state});
      await sendRequest().catch(error => {
        setPendingChange(null);
        throw error;
      });
    },
  );

  const [removeDestination, isDisconnecting] = useAction(async () => {
    await callFunction('disconnectDestination', {teamId, destinationId});
    await secretStorage.removeSecret(
      userId,
      getStreamKeySecretName(destination),
    );
    showToast(t('destinations.disconnection.done'));
  });

  return {
    // The pending value holds until the listener delivers a changed document.
    ...(pendingChange?.destination === destination
      ? pendingChange.state
      : storedState),
    isSaving,
    isDisconnecting,
    setSharing(teamShared: boolean) {
      // Sharing by a coach or manager is also their approval.
      const isApproved = teamShared && canApprove;
      return changeSharing({isShared: teamShared, isApproved}, async () => {
        await callFunction('setDestinationSharing', {
          teamId,
          destinationId,
          teamShared,
        });
        if (isApproved) {
          await sendApproval(true);
        }
      });
    },
    setApproval: (isApproved: boolean) =>
      changeSharing({isShared: true, isApproved}, () =>
        sendApproval(isApproved),
      ),
    async disconnectDestination() {
      if (await confirmRemoval('disconnection')) {
        await removeDestination();
      }
    },
  };
}
