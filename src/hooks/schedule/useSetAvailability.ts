import {getAvailabilityId} from '../../../domain/availability/availability';
import type {Write} from '../../services/queuedWrites';
import {getQueueItemId, type QueueItem} from '../../stores/writeQueue';
import {useRuntime, useSession, useTeam} from '../contexts';
import {useShowError} from '../useErrorText';

type AnswerChange = Omit<Write<'availability'>['payload'], 'changedAt'>;

/** Returns a function that queues an answer. The answer shows at once, with or without a connection. */
export function useSetAvailability() {
  const {writeQueue} = useSession();
  const {serverClock} = useRuntime();
  const teamId = useTeam().team.id;
  const showError = useShowError();

  /** The write that a new one for `targetId` replaces. It can hold a note that the server does not have yet. */
  function findQueuedWrite(targetId: string) {
    const itemId = getQueueItemId({kind: 'availability', teamId, targetId});
    return writeQueue
      .getState()
      .items.find(
        (item): item is QueueItem<'availability'> =>
          item.id === itemId && item.status !== 'rejected',
      );
  }

  return function setAvailability(change: AnswerChange) {
    const targetId = getAvailabilityId(change.eventId, change.playerId);
    writeQueue
      .enqueueWrite({
        kind: 'availability',
        teamId,
        targetId,
        payload: {
          ...findQueuedWrite(targetId)?.payload,
          ...change,
          changedAt: serverClock.getTime(),
        },
      })
      .catch(showError);
  };
}
