import type {DestinationErrorCode} from '../../../domain/destinations/contract';

export const destinations = {} as const;

export const destinationErrors: Record<DestinationErrorCode, string> = {};
