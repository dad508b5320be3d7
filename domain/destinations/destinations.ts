import type {Destination} from './models';

export function isApprovedForTeam({
  teamShared,
  approvedBy,
}: Destination): boolean {
  return teamShared && approvedBy !== null;
}

/** Whether the broadcaster `userId` may stream to `destination`. */
export function canUseDestination(
  destination: Destination,
  userId: string,
): boolean {
  return destination.ownerUserId === userId || isApprovedForTeam(destination);
}
