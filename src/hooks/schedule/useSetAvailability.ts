import {getAvailabilityId} from '../../../domain/availability/availability';
import type {AvailabilityAnswer} from '../../../domain/availability/models';
import {useRuntime, useSession, useTeam} from '../contexts';
import {useShowError} from '../useErrorText';

/** Returns a function that queues an answer. The answer shows at once, with or without a connection. */
export function useSetAvailability() {
  const {writeQueue} = useSession();
  const {serverClock} = useRuntime();
  const teamId = useTeam().team.id;
  const showError = useShowError();

  return function setAvailability({
    eventId,
    playerId,
    status,
    note,
  }: Omit<AvailabilityAnswer, 'changedAt'>) {
    writeQueue
      .enqueueWrite({
        kind: 'availability',
        teamId,
        targetId: getAvailabilityId(eventId, playerId),
        payload: {
          eventId,
          playerId,
          status,
          note,
          changedAt: serverClock.getTime(),
        },
      })
      .catch(showError);
  };
}
