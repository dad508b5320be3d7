import {collectionGroup, getDocs, query, where} from 'firebase/firestore';
import type {accountRequestSchemas} from '../../../domain/accounts/contract';
import {adminFirestore, writeTeamDocuments} from '../../support/adminDatabase';
import {
  ALL_ACTORS,
  SIGNED_IN_USERS,
  type PermissionCases,
} from '../../support/callablePermissions';
import {buildMembership} from '../../support/factories';
import {
  createEmailAddress,
  readLatestCode,
  receiveSignInCode,
} from '../../support/oneTimeCodes';

/** A last coach cannot delete their account. */
async function addSecondCoaches(userId: string) {
  const memberships = await getDocs(
    query(
      collectionGroup(adminFirestore, 'memberships'),
      where('userId', '==', userId),
    ),
  );
  for (const membership of memberships.docs) {
    const teamId: string = membership.get('teamId');
    await writeTeamDocuments(teamId, {
      memberships: [buildMembership({teamId, role: 'coach'})],
    });
  }
}

export const accountPermissionCases: PermissionCases<
  typeof accountRequestSchemas
> = {
  sendSignInCode: {
    allowedActors: ALL_ACTORS,
    createRequest: () => ({email: createEmailAddress()}),
  },
  redeemSignInCode: {
    allowedActors: ALL_ACTORS,
    async createRequest() {
      const email = createEmailAddress();
      return {email, code: await receiveSignInCode(email)};
    },
  },
  sendVerificationCode: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: () => ({}),
  },
  redeemVerificationCode: {
    allowedActors: SIGNED_IN_USERS,
    async createRequest(_fixture, caller) {
      const email = caller.auth.currentUser?.email;
      if (!email) {
        return {code: '123456'};
      }
      await caller.callFunction('sendVerificationCode', {});
      return {code: await readLatestCode(email)};
    },
  },
  updateDisplayName: {
    allowedActors: SIGNED_IN_USERS,
    createRequest: () => ({displayName: 'Robin Ames'}),
  },
  deleteAccount: {
    allowedActors: SIGNED_IN_USERS,
    needsNewAccounts: true,
    async createRequest(_fixture, {auth}) {
      if (auth.currentUser) {
        await addSecondCoaches(auth.currentUser.uid);
      }
      return {};
    },
  },
};
