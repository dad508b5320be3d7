import {useMemo} from 'react';
import {
  getAvailabilityId,
  selectLatestAnswers,
} from '../../../domain/availability/availability';
import type {AvailabilityAnswer} from '../../../domain/availability/models';
import {useQueuedPayloads} from '../useQueueItems';

/** `storedAnswers` by availability ID, with the user's queued answers applied. */
export function useLatestAnswers(
  storedAnswers: readonly AvailabilityAnswer[],
): Map<string, AvailabilityAnswer> {
  const queuedChanges = useQueuedPayloads('availability');
  return useMemo(() => {
    const storedAnswerById = selectLatestAnswers(storedAnswers);
    const queuedAnswers = queuedChanges.map(change => ({
      note:
        storedAnswerById.get(getAvailabilityId(change.eventId, change.playerId))
          ?.note ?? null,
      ...change,
    }));
    return selectLatestAnswers([...storedAnswers, ...queuedAnswers]);
  }, [storedAnswers, queuedChanges]);
}
