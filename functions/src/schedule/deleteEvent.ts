import type {DocumentReference} from 'firebase-admin/firestore';
import {STREAMING_SECRETS} from '../broadcasts/reconcileStreaming';
import {getFeedCacheReference} from '../calendar/feedCache';
import {createUserCallable} from '../common/callable';
import {database, getTeamCollection} from '../common/database';
import {cancelScopedEvents} from './cancelEvent';

/** The collections whose documents have an `eventId`. */
const DEPENDENT_COLLECTION_NAMES = [
  'availability',
  'broadcasts',
  'gameStates',
  'mediaItems',
  'scoreEvents',
] as const;

async function deleteAtomically(references: DocumentReference<unknown>[]) {
  const batch = database.batch();
  references.forEach(reference => batch.delete(reference));
  await batch.commit();
}

async function deleteDependentRecords(teamId: string, eventId: string) {
  const snapshots = await Promise.all(
    DEPENDENT_COLLECTION_NAMES.map(collectionName =>
      getTeamCollection(teamId, collectionName)
        .where('eventId', '==', eventId)
        .select()
        .get(),
    ),
  );
  await deleteAtomically(
    snapshots.flatMap(({docs}) => docs.map(({ref}) => ref)),
  );
}

/**
 * Cancelling first stops new answers, scores and broadcasts. The events go last, so that an interrupted
 * deletion leaves them listed and a retry completes it.
 */
export const deleteEvent = createUserCallable(
  'deleteEvent',
  async (request, {userId}) => {
    const {teamId} = request;
    const events = await cancelScopedEvents(request, userId);
    await Promise.all(events.map(({id}) => deleteDependentRecords(teamId, id)));
    await deleteAtomically([
      ...events.map(({id}) => getTeamCollection(teamId, 'events').doc(id)),
      getFeedCacheReference(teamId),
    ]);
  },
  {secrets: STREAMING_SECRETS},
);
