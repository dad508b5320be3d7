import {randomUUID} from 'node:crypto';
import {EMPTY_TIMELINE} from '../../../domain/broadcasts/timeline';
import type {CallableRequest} from '../../../domain/contract';
import type {ApiClient} from '../../apiClient';

type StartRequest = CallableRequest<'startBroadcast'>;
type StartFields = Pick<StartRequest, 'teamId' | 'eventId' | 'destinationId'> &
  Partial<StartRequest>;

export function buildStartRequest(fields: StartFields): StartRequest {
  return {
    broadcastId: randomUUID(),
    title: 'Hawks vs Oak Park United',
    privacyStatus: 'unlisted',
    isMadeForKids: false,
    ...fields,
  };
}

/** Makes a broadcast live through the real callables without sending video, and returns its ID. */
export async function startDevBroadcast(
  user: ApiClient,
  fields: StartFields,
): Promise<string> {
  const request = buildStartRequest(fields);
  const {teamId, broadcastId} = request;
  await user.callFunction('startBroadcast', request);
  await user.callFunction('sendBroadcastHeartbeat', {
    teamId,
    broadcastId,
    timeline: {...EMPTY_TIMELINE, startedAt: Date.now()},
  });
  return broadcastId;
}
