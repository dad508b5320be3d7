import {DomainError} from '../../../domain/common/errors';
import type {Membership} from '../../../domain/teams/models';
import {getTeamCollection, readDocuments} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

/** Reads the other coach in the transaction, so two coaches cannot both give up the role at once. */
export async function assertNotLastCoach(
  {transaction, team}: Pick<TeamTransaction, 'transaction' | 'team'>,
  member: Membership,
): Promise<void> {
  if (member.role !== 'coach') {
    return;
  }
  const coaches = await readDocuments(
    transaction,
    getTeamCollection(team.id, 'memberships')
      .where('role', '==', 'coach')
      .limit(2),
  );
  if (coaches.every(({userId}) => userId === member.userId)) {
    throw new DomainError(
      'lastCoach',
      `userId ${member.userId} is the only coach of teamId ${team.id}`,
      {values: {teamName: team.name}},
    );
  }
}
