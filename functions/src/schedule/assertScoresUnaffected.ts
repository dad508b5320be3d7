import {DomainError} from '../../../domain/common/errors';
import {type EventChange} from '../../../domain/schedule/eventChanges';
import {getTeamSide} from '../../../domain/scoring/sides';
import {type TeamTransaction} from '../common/teamTransaction';
import {readGameStates} from './eventRecords';

/** A stored score is by home and away, so changing either field would change what it means. */
function findChangedScoreField({previousEvent, event}: EventChange) {
  if (event.type !== previousEvent.type) {
    return 'type';
  }
  return getTeamSide(event) === getTeamSide(previousEvent) ? null : 'isHome';
}

export async function assertScoresUnaffected(
  context: TeamTransaction,
  changes: EventChange[],
): Promise<void> {
  const gameStateByEventId = await readGameStates(
    context,
    changes.filter(findChangedScoreField).map(change => change.previousEvent),
  );
  for (const change of changes) {
    const field = findChangedScoreField(change);
    if (field && gameStateByEventId.has(change.event.id)) {
      throw new DomainError(
        'scoredGameFieldLocked',
        `${field} cannot change because eventId ${change.event.id} has a game state`,
        {field},
      );
    }
  }
}
