import type * as z from 'zod';
import type {CommonErrorCode} from './common/errors';
import {
  accountRequestSchemas,
  type AccountErrorCode,
  type AccountResponses,
} from './accounts/contract';
import {
  teamRequestSchemas,
  type TeamErrorCode,
  type TeamResponses,
} from './teams/contract';
import {rosterRequestSchemas, type RosterErrorCode} from './roster/contract';
import {
  scheduleRequestSchemas,
  type ScheduleErrorCode,
} from './schedule/contract';
import {
  availabilityRequestSchemas,
  type AvailabilityErrorCode,
  type AvailabilityResponses,
} from './availability/contract';
import {
  importRequestSchemas,
  type ImportErrorCode,
  type ImportResponses,
} from './import/contract';
import {
  calendarRequestSchemas,
  type CalendarResponses,
} from './calendar/contract';
import {chatRequestSchemas} from './chat/contract';
import {scoringRequestSchemas, type ScoringErrorCode} from './scoring/contract';
import {
  destinationRequestSchemas,
  type DestinationErrorCode,
  type DestinationResponses,
} from './destinations/contract';
import {
  broadcastRequestSchemas,
  type BroadcastErrorCode,
  type BroadcastResponses,
} from './broadcasts/contract';
import {mediaRequestSchemas, type MediaErrorCode} from './media/contract';

/** The request schema of every callable, by name. The app and the server are both typed from it. */
export const requestSchemas = {
  ...accountRequestSchemas,
  ...teamRequestSchemas,
  ...rosterRequestSchemas,
  ...scheduleRequestSchemas,
  ...availabilityRequestSchemas,
  ...importRequestSchemas,
  ...calendarRequestSchemas,
  ...chatRequestSchemas,
  ...scoringRequestSchemas,
  ...destinationRequestSchemas,
  ...broadcastRequestSchemas,
  ...mediaRequestSchemas,
};

type Responses = AccountResponses &
  TeamResponses &
  AvailabilityResponses &
  ImportResponses &
  CalendarResponses &
  DestinationResponses &
  BroadcastResponses;

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | TeamErrorCode
  | RosterErrorCode
  | ScheduleErrorCode
  | AvailabilityErrorCode
  | ImportErrorCode
  | ScoringErrorCode
  | DestinationErrorCode
  | BroadcastErrorCode
  | MediaErrorCode;

export type CallableName = keyof typeof requestSchemas;

/** A request as the caller sends it. */
export type CallableRequest<Name extends CallableName> = z.input<
  (typeof requestSchemas)[Name]
>;

/** A request after validation and normalization. */
export type ParsedRequest<Name extends CallableName> = z.output<
  (typeof requestSchemas)[Name]
>;

/** A callable that its feature's `Responses` type does not list returns nothing. */
export type CallableResponse<Name extends CallableName> =
  Name extends keyof Responses ? Responses[Name] : void;

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
