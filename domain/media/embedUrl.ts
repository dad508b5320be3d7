import type {StreamPlatform} from '../destinations/models';

export interface VideoReference {
  kind: 'video';
  platform: StreamPlatform;
  playbackId: string;
  startSec?: number;
  endSec?: number;
}

export function getEmbedUrl({
  platform,
  playbackId,
  startSec,
  endSec,
}: VideoReference): string {
  if (platform === 'facebook_page') {
    // Facebook's embed has no end parameter.
    const parameters = new URLSearchParams({
      href: playbackId,
      t: String(Math.floor(startSec ?? 0)),
    });
    return `https://www.facebook.com/plugins/video.php?${parameters}`;
  }
  const parameters = new URLSearchParams({
    start: String(Math.floor(startSec ?? 0)),
  });
  if (endSec !== undefined) {
    parameters.set('end', String(Math.ceil(endSec)));
  }
  return `https://www.youtube.com/embed/${encodeURIComponent(playbackId)}?${parameters}`;
}
