import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {SeriesScope, TeamEvent} from '../../../domain/schedule/models';
import {useSession} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useConfirmation} from '../useConfirmation';

export type EventOperation = 'cancelEvent' | 'restoreEvent' | 'deleteEvent';

/** Cancels, restores or deletes an event after the user confirms. The caller renders a SeriesScopeSheet. */
export function useEventOperation(
  event: Pick<TeamEvent, 'id' | 'teamId' | 'seriesId'>,
  onDeleted?: () => void,
) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const requestConfirmation = useConfirmation();
  const [seriesOperation, setSeriesOperation] =
    useState<EventOperation>('cancelEvent');
  const [isScopeSheetVisible, setIsScopeSheetVisible] = useState(false);

  const [runOperation, isRunning] = useAction(
    async (operation: EventOperation, scope: SeriesScope) => {
      await callFunction(operation, {
        teamId: event.teamId,
        eventId: event.id,
        scope,
      });
      showToast(t(`schedule.actions.${operation}.done.${scope}`));
      if (operation === 'deleteEvent') {
        onDeleted?.();
      }
    },
  );

  async function requestOperation(operation: EventOperation) {
    if (event.seriesId) {
      setSeriesOperation(operation);
      setIsScopeSheetVisible(true);
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`schedule.actions.${operation}.question`),
      message: t(`schedule.actions.${operation}.message`),
      confirmLabel: t(`schedule.actions.${operation}.confirm`),
      cancelLabel: t(`schedule.actions.${operation}.dismiss`),
      isDestructive: operation !== 'restoreEvent',
    });
    if (isConfirmed) {
      await runOperation(operation, 'single');
    }
  }

  return {
    requestOperation,
    isRunning,
    scopeSheetProps: {
      operation: seriesOperation,
      isVisible: isScopeSheetVisible,
      onConfirm(scope: SeriesScope) {
        setIsScopeSheetVisible(false);
        return runOperation(seriesOperation, scope);
      },
      onClose: () => setIsScopeSheetVisible(false),
    },
  };
}
