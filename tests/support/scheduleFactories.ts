import * as z from 'zod';
import {
  eventDetailsShape,
  type EventDetails,
} from '../../domain/schedule/eventDetails';
import type {TeamEvent} from '../../domain/schedule/models';
import {buildEvent} from './factories';

export function pickEventDetails(event: TeamEvent): EventDetails {
  return z.object(eventDetailsShape).parse(event);
}

/** By default, the details of a one-hour home game that starts in about a day. */
export function buildEventDetails(
  overrides: Partial<EventDetails> = {},
): EventDetails {
  return pickEventDetails(buildEvent(overrides));
}
