import {
  assertAvailabilityOpen,
  groupPlayersByReply,
} from '../../../domain/availability/availability';
import {HOUR_MS} from '../../../domain/common/time';
import {summarizeEvent} from '../../../domain/notifications/models';
import {createUserCallable} from '../common/callable';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
} from '../common/database';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';

/** Counted per sender and event, because each reminder sends e-mail. */
const REMINDER_RATE_LIMIT: RateLimit = {
  name: 'remindFamilies',
  maxCount: 3,
  windowMs: HOUR_MS,
};

async function enqueueReminder(context: TeamTransaction, eventId: string) {
  const {transaction, team, membership} = context;
  const [event, players, answers] = await Promise.all([
    readDocument(
      transaction,
      getTeamCollection(team.id, 'events').doc(eventId),
    ),
    readDocuments(transaction, getTeamCollection(team.id, 'players')),
    readDocuments(
      transaction,
      getTeamCollection(team.id, 'availability').where(
        'eventId',
        '==',
        eventId,
      ),
    ),
  ]);
  assertAvailabilityOpen(event);

  const playersByReply = groupPlayersByReply(
    players,
    new Map(answers.map(answer => [answer.playerId, answer])),
  );
  const recipientUserIds = new Set(
    playersByReply.no_reply.flatMap(({familyUserIds}) => familyUserIds),
  );
  recipientUserIds.delete(membership.userId);
  if (recipientUserIds.size > 0) {
    enqueueNotification(
      context,
      {kind: 'replyNeeded', event: summarizeEvent(event)},
      [...recipientUserIds],
    );
  }
  return {recipientCount: recipientUserIds.size};
}

export const remindFamilies = createUserCallable(
  'remindFamilies',
  async ({teamId, eventId}, {userId}) => {
    await consumeRateLimit(REMINDER_RATE_LIMIT, {key: eventId, userId, teamId});
    return runTeamTransaction(
      {teamId, userId, permission: 'manageTeam'},
      context => enqueueReminder(context, eventId),
    );
  },
);
