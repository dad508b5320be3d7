import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {DomainError} from '../../../domain/common/errors';
import type {EpochMs} from '../../../domain/common/time';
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
  {transaction, team, now}: TeamTransaction,
  timeZone: string,
): Promise<void> {
  const convertMidnight = (instant: EpochMs) =>
    fromZonedTime(toZonedTime(instant, team.timeZone), timeZone).getTime();
  const events = getTeamCollection(team.id, 'events');
  const dateOnlyEvents = await readDocuments(
    transaction,
    events.where('timing', '!=', 'timed'),
  );
  for (const {id, start, end} of dateOnlyEvents) {
    transaction.update(events.doc(id), {
      start: convertMidnight(start),
      end: convertMidnight(end),
      updatedAt: now,
    });
  }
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
