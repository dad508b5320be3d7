import {DomainError} from '../common/errors';
import type {TeamEvent} from '../schedule/models';
import type {Membership} from '../teams/models';
import {isStaff} from '../teams/permissions';
import type {Broadcast} from './models';

export function isEventStreamable({type, status}: TeamEvent): boolean {
  return type === 'game' && status !== 'cancelled';
}

/** Whether the member can end the broadcast and set its video link. */
export function canManageBroadcast(
  membership: Membership,
  broadcast: Broadcast,
): boolean {
  return isStaff(membership) || broadcast.broadcasterId === membership.userId;
}

export function assertCanManageBroadcast(
  membership: Membership,
  broadcast: Broadcast,
): void {
  if (!canManageBroadcast(membership, broadcast)) {
    throw new DomainError(
      'notPermitted',
      `userId ${membership.userId} cannot manage broadcastId ${broadcast.id}`,
    );
  }
}
