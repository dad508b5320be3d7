import type {VideoSettings} from './StreamPublisher';

const AUDIO_BITRATE_KBPS = 128;
const SECONDS_PER_HOUR = 3600;
const KILOBITS_PER_GIGABYTE = 8_000_000;

export const VIDEO_ASPECT_RATIO = 16 / 9;

export const RESOLUTIONS = ['720p', '1080p'] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

export const VIDEO_SETTINGS: Record<Resolution, VideoSettings> = {
  '720p': {width: 1280, height: 720, frameRate: 30, maxBitrateKbps: 2500},
  '1080p': {width: 1920, height: 1080, frameRate: 30, maxBitrateKbps: 4500},
};

export type ConnectionQuality = 'good' | 'fair' | 'poor';

export function getGigabytesPerHour({maxBitrateKbps}: VideoSettings): number {
  return (
    ((maxBitrateKbps + AUDIO_BITRATE_KBPS) * SECONDS_PER_HOUR) /
    KILOBITS_PER_GIGABYTE
  );
}

/** The encoder lowers its bitrate on a weak connection, so its share of the maximum measures the connection. */
export function getConnectionQuality(
  bitrateKbps: number,
  {maxBitrateKbps}: VideoSettings,
): ConnectionQuality {
  const ratio = bitrateKbps / maxBitrateKbps;
  if (ratio >= 0.6) {
    return 'good';
  }
  return ratio >= 0.3 ? 'fair' : 'poor';
}
