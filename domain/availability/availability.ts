import type {TeamEvent} from '../schedule/models';

export function getAvailabilityId(eventId: string, playerId: string): string {
  return `${eventId}_${playerId}`;
}

export function isAvailabilityLocked({status}: TeamEvent): boolean {
  return status === 'final' || status === 'cancelled';
}
