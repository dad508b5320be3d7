import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import {getInheritedFields} from '../../domain/media/mediaItems';
import type {Highlight, Replay} from '../../domain/media/models';

export const FACEBOOK_VIDEO_URL =
  'https://www.facebook.com/riversidehawks/videos/1234567890/';

/** The fields of a Facebook replay whose link has not been pasted. */
export const UNLINKED_FACEBOOK_FIELDS = {
  platform: 'facebook_page',
  playbackId: null,
  pageUrl: 'https://www.facebook.com/riversidehawks',
} as const;

/** By default, yesterday's unpublished one-hour YouTube replay. */
export function buildReplay(overrides: Partial<Replay> = {}): Replay {
  const createdAt = overrides.createdAt ?? Date.now() - DAY_MS;
  return {
    kind: 'replay',
    id: randomUUID(),
    teamId: 'team',
    eventId: 'event',
    title: 'Hawks vs Oak Park United',
    platform: 'youtube',
    playbackId: 'video000001',
    pageUrl: null,
    durationSec: 3600,
    published: false,
    isAnnounced: overrides.published ?? false,
    availableUntil: null,
    partNumber: 1,
    recordingStartedAt: createdAt - HOUR_MS,
    connectionGaps: [],
    syncOffsetSec: 0,
    createdAt,
    ...overrides,
  };
}

/** By default, a generated highlight of 25 seconds from 1:40, which is published if `replay` is. */
export function buildHighlight(
  replay: Replay,
  overrides: Partial<Highlight> = {},
): Highlight {
  const {startSec = 100, durationSec = 25} = overrides;
  return {
    ...getInheritedFields(replay),
    id: randomUUID(),
    title: 'Goal · Maya Chen',
    published: replay.published,
    startSec,
    durationSec,
    generatedRange: {startSec, durationSec},
    playerIds: [],
    playIds: [],
    isMarked: false,
    hasCustomDetails: false,
    createdAt: replay.createdAt,
    ...overrides,
  };
}
