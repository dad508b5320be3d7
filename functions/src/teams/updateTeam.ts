import {DomainError} from '../../../domain/common/errors';
import type {EpochMs} from '../../../domain/common/time';
import {reviseEvent} from '../../../domain/schedule/eventChanges';
import {getStartOfDate, toWallClock} from '../../../domain/schedule/zonedTime';
import {
  reconcileStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {
  getTeamCollection,
  getTeamReference,
  readDocuments,
} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {writeEvents} from '../schedule/eventRecords';

/** Stored scores and periods are meaningful only under the rules of the sport that produced them. */
async function assertNoScoredGame({
  transaction,
  team,
}: TeamTransaction): Promise<void> {
  const gameStates = await transaction.get(
    getTeamCollection(team.id, 'gameStates').limit(1),
  );
  if (!gameStates.empty) {
    throw new DomainError(
      'sportLocked',
      `teamId ${team.id} has a scored game`,
      {field: 'sport'},
    );
  }
}

/** An event without a time is stored as midnights in the team's zone, and must keep its dates. */
async function moveDateOnlyEvents(
  context: TeamTransaction,
  timeZone: string,
): Promise<void> {
  const {transaction, team, now} = context;
  const convertMidnight = (instant: EpochMs) =>
    getStartOfDate(toWallClock(instant, team.timeZone).date, timeZone);
  const events = await readDocuments(
    transaction,
    getTeamCollection(team.id, 'events').where('timing', '!=', 'timed'),
  );
  writeEvents(
    context,
    events.map(event =>
      reviseEvent(
        event,
        {start: convertMidnight(event.start), end: convertMidnight(event.end)},
        now,
      ),
    ),
  );
}

export const updateTeam = createUserCallable(
  'updateTeam',
  async ({teamId, features, ...changes}, {userId}) => {
    await runTeamTransaction(
      {teamId, userId, permission: 'manageTeam'},
      async context => {
        const {transaction, team} = context;
        if (changes.sport && changes.sport !== team.sport) {
          await assertNoScoredGame(context);
        }
        if (changes.timeZone && changes.timeZone !== team.timeZone) {
          await moveDateOnlyEvents(context, changes.timeZone);
        }
        transaction.update(getTeamReference(teamId), {
          ...changes,
          features: {...team.features, ...features},
        });
      },
    );
    if (features) {
      await reconcileStreaming(teamId);
    }
  },
  {secrets: STREAMING_SECRETS},
);
