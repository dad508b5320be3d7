import {randomUUID} from 'node:crypto';
import type {Broadcast} from '../../domain/broadcasts/models';
import type {Destination} from '../../domain/destinations/models';

export function buildDestination(
  overrides: Partial<Destination> = {},
): Destination {
  return {
    id: randomUUID(),
    teamId: 'team',
    ownerUserId: 'owner',
    platform: 'youtube',
    label: 'Riverside Hawks TV',
    externalId: 'UCchannel',
    ingestUrl: null,
    teamShared: false,
    approvedBy: null,
    status: 'connected',
    ...overrides,
  };
}

export function buildBroadcast(overrides: Partial<Broadcast> = {}): Broadcast {
  return {
    id: randomUUID(),
    teamId: 'team',
    eventId: 'event',
    destinationId: 'destination',
    broadcasterId: 'broadcaster',
    platform: 'youtube',
    title: 'Hawks vs Oak Park United',
    streamProviderId: 'stream',
    playbackId: 'video000001',
    pageUrl: null,
    isEmbeddable: true,
    isReplayLinkMissing: false,
    state: 'live',
    connectionGaps: [],
    highlightMarks: [],
    createdAt: Date.now(),
    startedAt: Date.now(),
    endedAt: null,
    ...overrides,
  };
}
