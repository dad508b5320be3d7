import type {AvailabilityErrorCode} from '../../../domain/availability/contract';

export const availability = {} as const;

export const availabilityErrors: Record<AvailabilityErrorCode, string> = {
  availabilityLocked: 'This event is over or cancelled, so answers are closed.',
};
