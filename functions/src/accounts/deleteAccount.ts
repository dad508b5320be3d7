import {FieldValue} from 'firebase-admin/firestore';
import {getUserPath} from '../../../domain/paths';
import {STREAMING_SECRETS} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {
  database,
  getTeamReference,
  readDocument,
  readDocuments,
} from '../common/database';
import {signInCodeKey} from '../common/parameters';
import {
  DELETION_TIMEOUT_SEC,
  deletePrivateDocuments,
  deleteQueryResults,
  updateQueryResults,
} from '../teams/bulkWrites';
import {assertNotLastCoach} from '../teams/lastCoach';
import {endOwnMembership} from '../teams/endMembership';
import {loadAdminAuth} from './adminAuth';
import {getUserMembershipsQuery} from './memberIdentity';
import {getCodeReference} from './oneTimeCodes';
import {revokeTokens} from './revokeTokens';
import {
  ATTRIBUTION_FIELDS,
  AUTHOR_FIELDS,
  type UserIdField,
} from './userIdFields';

/** Checks every team first, so that a refusal leaves all memberships in place. */
async function leaveAllTeams(userId: string): Promise<void> {
  const teamIds = await database.runTransaction(
    async transaction => {
      const memberships = await readDocuments(
        transaction,
        getUserMembershipsQuery(userId),
      );
      for (const membership of memberships) {
        const team = await readDocument(
          transaction,
          getTeamReference(membership.teamId),
        );
        await assertNotLastCoach({transaction, team}, membership);
      }
      return memberships.map(({teamId}) => teamId);
    },
    {readOnly: true},
  );
  for (const teamId of teamIds) {
    await endOwnMembership(teamId, userId);
  }
}

/** Uses collection groups, because the user's records also remain in teams that they left earlier. */
async function eraseTeamRecords(userId: string): Promise<void> {
  const createQuery = ([collectionName, fieldName]: UserIdField) =>
    database.collectionGroup(collectionName).where(fieldName, '==', userId);
  await Promise.all([
    ...AUTHOR_FIELDS.map(field => deleteQueryResults(createQuery(field))),
    ...ATTRIBUTION_FIELDS.map(([collectionName, fieldName]) =>
      updateQueryResults(createQuery([collectionName, fieldName]), {
        [fieldName]: null,
      }),
    ),
    updateQueryResults(
      database
        .collectionGroup('teamPreferences')
        .where('blockedUserIds', 'array-contains', userId),
      {blockedUserIds: FieldValue.arrayRemove(userId)},
    ),
  ]);
}

/** The Firebase Auth account goes last, so that the user can run an interrupted deletion again. */
export const deleteAccount = createUserCallable(
  'deleteAccount',
  async (_request, {userId, email}) => {
    await leaveAllTeams(userId);
    await eraseTeamRecords(userId);
    // A device that is still signed in could otherwise write the profile again.
    await revokeTokens(userId);
    await Promise.all([
      database.recursiveDelete(database.doc(getUserPath(userId))),
      deletePrivateDocuments('userId', userId),
      email && getCodeReference(email).delete(),
    ]);
    const auth = await loadAdminAuth();
    await auth.deleteUser(userId);
  },
  {
    secrets: [signInCodeKey, ...STREAMING_SECRETS],
    timeoutSeconds: DELETION_TIMEOUT_SEC,
  },
);
