import type {Query} from 'firebase-admin/firestore';
import {displayNameSchema} from '../../../domain/accounts/credentials';
import {DomainError} from '../../../domain/common/errors';
import type {Membership} from '../../../domain/teams/models';
import {database} from '../common/database';
import {loadAdminAuth} from './adminAuth';

/** The account fields that each membership repeats, because members cannot read each other's profile. */
type MemberIdentity = Pick<Membership, 'displayName' | 'isEmailVerified'>;

export function getUserMembershipsQuery(userId: string) {
  return database
    .collectionGroup('memberships')
    .where('userId', '==', userId) as Query<Membership>;
}

export async function readMemberIdentity(
  userId: string,
): Promise<MemberIdentity> {
  const auth = await loadAdminAuth();
  const account = await auth.getUser(userId);
  // A client can set its Firebase Auth name without validation.
  const {data: displayName} = displayNameSchema.safeParse(account.displayName);
  if (!displayName) {
    throw new DomainError(
      'displayNameRequired',
      `userId ${userId} has no valid displayName`,
    );
  }
  return {displayName, isEmailVerified: account.emailVerified};
}

export function updateMemberIdentity(
  userId: string,
  changes: Partial<MemberIdentity>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const memberships = await transaction.get(getUserMembershipsQuery(userId));
    memberships.forEach(({ref}) => transaction.update(ref, changes));
  });
}

/** Sets `email` together with the flag, so that a concurrent address change cannot become verified. */
export async function markEmailVerified(
  userId: string,
  email: string,
): Promise<void> {
  const auth = await loadAdminAuth();
  await auth.updateUser(userId, {email, emailVerified: true});
  await updateMemberIdentity(userId, {isEmailVerified: true});
}
