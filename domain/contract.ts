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
import {
  rosterRequestSchemas,
  type RosterErrorCode,
  type RosterResponses,
} from './roster/contract';
import {
  scheduleRequestSchemas,
  type ScheduleErrorCode,
  type ScheduleResponses,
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
  type CalendarErrorCode,
  type CalendarResponses,
} from './calendar/contract';
import {
  chatRequestSchemas,
  type ChatErrorCode,
  type ChatResponses,
} from './chat/contract';
import {
  notificationRequestSchemas,
  type NotificationErrorCode,
  type NotificationResponses,
} from './notifications/contract';
import {
  scoringRequestSchemas,
  type ScoringErrorCode,
  type ScoringResponses,
} from './scoring/contract';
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
import {
  mediaRequestSchemas,
  type MediaErrorCode,
  type MediaResponses,
} from './media/contract';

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
  ...notificationRequestSchemas,
  ...scoringRequestSchemas,
  ...destinationRequestSchemas,
  ...broadcastRequestSchemas,
  ...mediaRequestSchemas,
};

type Responses = AccountResponses &
  TeamResponses &
  RosterResponses &
  ScheduleResponses &
  AvailabilityResponses &
  ImportResponses &
  CalendarResponses &
  ChatResponses &
  NotificationResponses &
  ScoringResponses &
  DestinationResponses &
  BroadcastResponses &
  MediaResponses;

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | TeamErrorCode
  | RosterErrorCode
  | ScheduleErrorCode
  | AvailabilityErrorCode
  | ImportErrorCode
  | CalendarErrorCode
  | ChatErrorCode
  | NotificationErrorCode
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
