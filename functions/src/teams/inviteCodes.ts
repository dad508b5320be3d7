import {randomInt} from 'node:crypto';
import type {Transaction} from 'firebase-admin/firestore';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../../domain/teams/inviteCode';
import {getPrivateCollection, getTeamReference} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';

export function getInviteCodeReference(inviteCode: string) {
  return getPrivateCollection<{teamId: string}>('inviteCodes').doc(inviteCode);
}

/** A collision with another team's code fails the transaction, so a code never changes its team. */
export function reserveInviteCode(
  transaction: Transaction,
  teamId: string,
): string {
  const inviteCode = Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  transaction.create(getInviteCodeReference(inviteCode), {teamId});
  return inviteCode;
}

export function rotateInviteCode({transaction, team}: TeamTransaction): string {
  transaction.delete(getInviteCodeReference(team.inviteCode));
  const inviteCode = reserveInviteCode(transaction, team.id);
  transaction.update(getTeamReference(team.id), {inviteCode});
  return inviteCode;
}

export const regenerateInviteCode = createTeamCallable(
  'regenerateInviteCode',
  'manageTeam',
  async (_request, context) => ({inviteCode: rotateInviteCode(context)}),
);
