import {onRequest} from 'firebase-functions/https';
import {idSchema} from '../../../domain/common/fields';
import {
  getTeamCollection,
  getTeamReference,
  readDocuments,
} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {getCalendarTokens, isTokenCurrent} from './calendarTokens';
import {
  FEED_EVENT_FIELDS,
  readFeedCache,
  writeFeedCache,
  type FeedEvent,
} from './feedCache';
import {redactPlayerNames} from './redactPlayerNames';

/** The team that `token` gives access to, for as long as the token's owner is a member. */
async function findSubscription(token: string) {
  const {docs} = await getCalendarTokens()
    .where('token', '==', token)
    .limit(1)
    .get();
  const calendarToken = docs[0]?.data();
  if (!calendarToken) {
    return undefined;
  }
  const {teamId, userId} = calendarToken;
  const [teamSnapshot, membershipSnapshot] = await Promise.all([
    getTeamReference(teamId).get(),
    getTeamCollection(teamId, 'memberships').doc(userId).get(),
  ]);
  const team = teamSnapshot.data();
  return team && isTokenCurrent(calendarToken, membershipSnapshot.data())
    ? {team, userId}
    : undefined;
}

/** The transaction keeps a concurrent change from being overwritten by the events read before it. */
async function rebuildFeedCache(context: TeamTransaction) {
  const {transaction, team} = context;
  const [eventSnapshot, players] = await Promise.all([
    transaction.get(
      getTeamCollection(team.id, 'events')
        .orderBy('start')
        .select(...FEED_EVENT_FIELDS),
    ),
    readDocuments(transaction, getTeamCollection(team.id, 'players')),
  ]);
  const events = redactPlayerNames(
    eventSnapshot.docs.map(snapshot => snapshot.data() as FeedEvent),
    players,
  );
  writeFeedCache(context, events);
  return events;
}

/** Calendar apps cannot sign in, so the token in the link is the credential. */
export const calendarFeed = onRequest(async (request, response) => {
  const {data: token} = idSchema.safeParse(request.query.token);
  const subscription = token && (await findSubscription(token));
  response.set('Cache-Control', 'private, no-cache');
  if (!subscription) {
    response.sendStatus(404);
    return;
  }
  const {team, userId} = subscription;
  const events =
    (await readFeedCache(team.id)) ??
    (await runTeamTransaction(
      {teamId: team.id, userId, permission: 'viewTeam'},
      rebuildFeedCache,
    ));
  // Imported on first use, so that ical-generator stays out of the other functions' cold start.
  const {serializeCalendar} = await import('./serializeCalendar');
  response.type('text/calendar').send(serializeCalendar(team, events));
});
