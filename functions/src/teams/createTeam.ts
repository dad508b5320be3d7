import {DomainError} from '../../../domain/common/errors';
import {DAY_MS} from '../../../domain/common/time';
import {SPORT_RULES} from '../../../domain/scoring/sports';
import {readMemberIdentity} from '../accounts/memberIdentity';
import {createUserCallable} from '../common/callable';
import {
  database,
  getTeamCollection,
  getTeamReference,
  readOptionalDocument,
} from '../common/database';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {reserveInviteCode} from './inviteCodes';

const CREATION_RATE_LIMIT: RateLimit = {
  name: 'teamsCreatedPerUser',
  maxCount: 50,
  windowMs: DAY_MS,
};

export const createTeam = createUserCallable(
  'createTeam',
  async ({teamId, ...details}, {userId}) => {
    await consumeRateLimit(CREATION_RATE_LIMIT, {userId});
    const identity = await readMemberIdentity(userId);
    const teamReference = getTeamReference(teamId);

    return database.runTransaction(async transaction => {
      const existingTeam = await readOptionalDocument(
        transaction,
        teamReference,
      );
      const membershipReference = getTeamCollection(teamId, 'memberships').doc(
        userId,
      );
      if (existingTeam) {
        const isRetry =
          existingTeam.createdBy === userId &&
          (await transaction.get(membershipReference)).exists;
        if (!isRetry) {
          throw new DomainError('notPermitted', `teamId ${teamId} is in use`);
        }
        return {inviteCode: existingTeam.inviteCode};
      }

      const now = Date.now();
      const inviteCode = reserveInviteCode(transaction, teamId);
      transaction.create(teamReference, {
        id: teamId,
        periodsPerGame: SPORT_RULES[details.sport].defaultPeriodCount,
        ...details,
        inviteCode,
        features: {chat: true, streaming: true, scorekeeping: true},
        isScoreOverlayEnabled: true,
        record: {wins: 0, losses: 0, draws: 0},
        createdBy: userId,
        createdAt: now,
      });
      transaction.create(membershipReference, {
        id: userId,
        teamId,
        userId,
        ...identity,
        role: 'coach',
        isScorekeeper: true,
        isBroadcaster: true,
        joinedAt: now,
      });
      return {inviteCode};
    });
  },
);
