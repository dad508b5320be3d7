import {onRequest} from 'firebase-functions/https';
import {idSchema} from '../../../domain/common/fields';
import type {Team} from '../../../domain/teams/models';
import {getTeamCollection, getTeamReference} from '../common/database';
import {getCalendarTokens, isTokenCurrent} from './calendarTokens';
import {redactPlayerNames} from './redactPlayerNames';

/** The team that `token` gives access to, for as long as the token's owner is a member. */
async function findSubscribedTeam(token: string): Promise<Team | undefined> {
  const {docs} = await getCalendarTokens()
    .where('token', '==', token)
    .limit(1)
    .get();
  const calendarToken = docs[0]?.data();
  if (!calendarToken) {
    return undefined;
  }
  const {teamId, userId} = calendarToken;
  const [team, membership] = await Promise.all([
    getTeamReference(teamId).get(),
    getTeamCollection(teamId, 'memberships').doc(userId).get(),
  ]);
  return isTokenCurrent(calendarToken, membership.data())
    ? team.data()
    : undefined;
}

/** Calendar apps cannot sign in, so the token in the link is the credential. */
export const calendarFeed = onRequest(async (request, response) => {
  const {data: token} = idSchema.safeParse(request.query.token);
  const team = token && (await findSubscribedTeam(token));
  response.set('Cache-Control', 'private, no-cache');
  if (!team) {
    response.sendStatus(404);
    return;
  }
  const [eventSnapshot, playerSnapshot] = await Promise.all([
    getTeamCollection(team.id, 'events').orderBy('start').get(),
    getTeamCollection(team.id, 'players').get(),
  ]);
  const events = redactPlayerNames(
    eventSnapshot.docs.map(snapshot => snapshot.data()),
    playerSnapshot.docs.map(snapshot => snapshot.data()),
  );
  // Imported on first use, so that ical-generator stays out of the other functions' cold start.
  const {serializeCalendar} = await import('./serializeCalendar');
  response.type('text/calendar').send(serializeCalendar(team, events));
});
