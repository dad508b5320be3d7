import {useMemo} from 'react';
import {selectLatestAnswers} from '../../../domain/availability/availability';
import type {AvailabilityAnswer} from '../../../domain/availability/models';
import {useQueueItems} from '../useQueueItems';

/** `storedAnswers` by availability ID, with the user's queued answers applied. */
export function useLatestAnswers(
  storedAnswers: readonly AvailabilityAnswer[],
): Map<string, AvailabilityAnswer> {
  const queueItems = useQueueItems('availability');
  return useMemo(() => {
    const storedAnswerById = selectLatestAnswers(storedAnswers);
    const queuedAnswers = queueItems
      .filter(item => item.status !== 'rejected')
      .map(({targetId, payload}) => ({
        note: storedAnswerById.get(targetId)?.note ?? null,
        ...payload,
      }));
    return selectLatestAnswers([...storedAnswers, ...queuedAnswers]);
  }, [storedAnswers, queueItems]);
}
