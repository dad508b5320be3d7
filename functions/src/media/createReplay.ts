import type {Transaction} from 'firebase-admin/firestore';
import type {Broadcast} from '../../../domain/broadcasts/models';
import type {EpochMs} from '../../../domain/common/time';

/**
 * Creates the unpublished replay of `broadcast`, under the broadcast's ID, and its draft highlights. It
 * reads and then writes, so the caller makes its own reads before this call and its own writes after it.
 * `broadcast` has its final `endedAt` and `connectionGaps`, and still has its `playbackId`.
 */
// TODO: implement.
export async function createReplay(
  _transaction: Transaction,
  _broadcast: Broadcast,
  _recordingStartedAt: EpochMs,
): Promise<void> {}
