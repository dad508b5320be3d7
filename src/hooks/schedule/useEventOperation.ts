import {useTranslation} from 'react-i18next';
import type {SeriesScope} from '../../../domain/schedule/models';
import {useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

export type EventOperation = 'cancelEvent' | 'restoreEvent' | 'deleteEvent';

/** Cancels, restores or deletes an event, after the user confirms. */
export function useEventOperation(eventId: string, onDeleted?: () => void) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {team} = useTeam();
  const requestConfirmation = useConfirmation();

  const [runOperation, isRunning] = useAction(
    async (operation: EventOperation, scope: SeriesScope) => {
      await callFunction(operation, {
        teamId: team.id,
        eventId,
        scope,
      });
      showToast(t(`schedule.actions.${operation}.done`));
      if (operation === 'deleteEvent') {
        onDeleted?.();
      }
    },
  );

  async function confirmOperation(
    operation: EventOperation,
    scope: SeriesScope,
  ) {
    const isConfirmed = await requestConfirmation({
      title: t(`schedule.actions.${operation}.${scope}`),
      message: t(`schedule.actions.${operation}.message`),
      confirmLabel: t(`schedule.actions.${operation}.confirm`),
      cancelLabel: t(`schedule.actions.${operation}.dismiss`),
      isDestructive: operation !== 'restoreEvent',
    });
    if (isConfirmed) {
      await runOperation(operation, scope);
    }
  }

  return {confirmOperation, isRunning};
}
