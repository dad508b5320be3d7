import {randomBytes} from 'node:crypto';
import type {Membership} from '../../../domain/teams/models';
import {readOptionalDocument} from '../common/database';
import {functionsBaseUrl} from '../common/parameters';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {getCalendarTokens, isTokenCurrent} from './calendarTokens';

const TOKEN_BYTE_COUNT = 24;

function getTokenReference({teamId, userId}: Membership) {
  return getCalendarTokens().doc(`${teamId}_${userId}`);
}

function buildLink(token: string) {
  return {url: `${functionsBaseUrl.value()}/calendarFeed?token=${token}`};
}

/** Replaces the member's token, which ends the previous link. */
function issueToken({transaction, membership}: TeamTransaction): string {
  const {teamId, userId, joinedAt} = membership;
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  transaction.set(getTokenReference(membership), {
    token,
    teamId,
    userId,
    joinedAt,
  });
  return token;
}

export const getCalendarLink = createTeamCallable(
  'getCalendarLink',
  'viewTeam',
  async (_request, context) => {
    const {transaction, membership} = context;
    const storedToken = await readOptionalDocument(
      transaction,
      getTokenReference(membership),
    );
    return buildLink(
      storedToken && isTokenCurrent(storedToken, membership)
        ? storedToken.token
        : issueToken(context),
    );
  },
);

export const resetCalendarLink = createTeamCallable(
  'resetCalendarLink',
  'viewTeam',
  async (_request, context) => buildLink(issueToken(context)),
);
