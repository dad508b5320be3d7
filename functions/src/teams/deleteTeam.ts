import {
  getTeamDocumentPath,
  getTeamPreferencesPath,
} from '../../../domain/paths';
import {
  removeTeamStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {
  database,
  getTeamCollection,
  getTeamReference,
  readDocuments,
} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {
  DELETION_TIMEOUT_SEC,
  deletePrivateDocuments,
  deleteQueryResults,
} from './bulkWrites';
import {getInviteCodeReference} from './inviteCodes';

function listMemberReferences(teamId: string, userId: string) {
  return [
    database.doc(getTeamDocumentPath(teamId, 'memberships', userId)),
    database.doc(getTeamPreferencesPath(userId, teamId)),
  ];
}

/** Afterwards nobody but the caller can read, write or join the team. */
async function removeOtherMembers({
  transaction,
  team,
  membership,
}: TeamTransaction): Promise<void> {
  const members = await readDocuments(
    transaction,
    getTeamCollection(team.id, 'memberships'),
  );
  members
    .filter(({userId}) => userId !== membership.userId)
    .flatMap(({userId}) => listMemberReferences(team.id, userId))
    .forEach(reference => transaction.delete(reference));
  transaction.delete(getInviteCodeReference(team.inviteCode));
}

/** Deletes everything of the team except the team document and the memberships. */
async function deleteTeamRecords(teamId: string): Promise<void> {
  for (const collection of await getTeamReference(teamId).listCollections()) {
    if (collection.id !== 'memberships') {
      await deleteQueryResults(collection);
    }
  }
  await deletePrivateDocuments('teamId', teamId);
  await deleteQueryResults(
    database.collectionGroup('notifications').where('teamId', '==', teamId),
  );
}

/** The team document and the caller's membership go last, so that an interrupted run can be repeated. */
export const deleteTeam = createUserCallable(
  'deleteTeam',
  async ({teamId}, {userId}) => {
    await runTeamTransaction(
      {teamId, userId, permission: 'deleteTeam'},
      removeOtherMembers,
    );
    await removeTeamStreaming(teamId);
    await deleteTeamRecords(teamId);

    const batch = database.batch().delete(getTeamReference(teamId));
    listMemberReferences(teamId, userId).forEach(reference =>
      batch.delete(reference),
    );
    await batch.commit();

    // The caller's queued writes and running triggers can add records until that commit.
    await deleteTeamRecords(teamId);
  },
  {secrets: STREAMING_SECRETS, timeoutSeconds: DELETION_TIMEOUT_SEC},
);
