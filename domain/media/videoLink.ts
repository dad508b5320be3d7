import type {StreamPlatform} from '../destinations/models';

export const MAX_VIDEO_LINK_LENGTH = 2000;

export interface VideoLink {
  platform: StreamPlatform;
  /** The YouTube video ID or the Facebook video URL. */
  playbackId: string;
}

const YOUTUBE_HOST_PATTERN = /^((www|m)\.)?youtube\.com$/;
const YOUTUBE_PATH_PATTERN = /^\/(?:live|embed|shorts)\/([^/]+)\/?$/;
const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;

const FACEBOOK_HOST_PATTERN = /^((www|m|web|business)\.)?facebook\.com$/;
const FACEBOOK_PAGE_PATH_PATTERN =
  /^\/([\w.%-]+)\/videos\/(?:[^/]+\/)?(\d{1,30})\/?$/;
const FACEBOOK_WATCH_PATH_PATTERN = /^\/(watch(\/live)?\/?|video\.php)$/;
const FACEBOOK_REEL_PATH_PATTERN = /^\/reel\/([^/]+)\/?$/;
const FACEBOOK_ID_PATTERN = /^\d{1,30}$/;

function findYouTubeVideoId({hostname, pathname, searchParams}: URL) {
  if (hostname === 'youtu.be') {
    return pathname.slice(1);
  }
  if (!YOUTUBE_HOST_PATTERN.test(hostname)) {
    return null;
  }
  return pathname === '/watch'
    ? searchParams.get('v')
    : YOUTUBE_PATH_PATTERN.exec(pathname)?.[1];
}

/** Short links (`fb.watch`, `/share/`) are refused: they hold no video ID, and the embed needs one. */
function findFacebookVideoUrl({hostname, pathname, searchParams}: URL) {
  if (!FACEBOOK_HOST_PATTERN.test(hostname)) {
    return null;
  }
  const pageMatch = FACEBOOK_PAGE_PATH_PATTERN.exec(pathname);
  if (pageMatch) {
    return `https://www.facebook.com/${pageMatch[1]}/videos/${pageMatch[2]}/`;
  }
  const videoId = FACEBOOK_WATCH_PATH_PATTERN.test(pathname)
    ? searchParams.get('v')
    : FACEBOOK_REEL_PATH_PATTERN.exec(pathname)?.[1];
  return videoId && FACEBOOK_ID_PATTERN.test(videoId)
    ? `https://www.facebook.com/video.php?v=${videoId}`
    : null;
}

function parseWebUrl(text: string): URL | null {
  try {
    return new URL(/^https?:\/\//i.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/**
 * Returns `null` unless `link` addresses one YouTube or Facebook video. `playbackId` is rebuilt from the
 * matched parts, so no other part of `link` is stored or loaded.
 */
export function parseVideoLink(link: string): VideoLink | null {
  const url = parseWebUrl(link.trim());
  if (!url) {
    return null;
  }
  const videoId = findYouTubeVideoId(url);
  if (videoId && YOUTUBE_ID_PATTERN.test(videoId)) {
    return {platform: 'youtube', playbackId: videoId};
  }
  const videoUrl = findFacebookVideoUrl(url);
  return videoUrl ? {platform: 'facebook_page', playbackId: videoUrl} : null;
}

/** The video's page on its platform, which opens in the platform's own app. */
export function getWatchUrl(
  {platform, playbackId}: VideoLink,
  startSec = 0,
): string {
  const url = new URL(
    platform === 'youtube'
      ? `https://www.youtube.com/watch?v=${encodeURIComponent(playbackId)}`
      : playbackId,
  );
  if (startSec > 0) {
    url.searchParams.set('t', String(Math.floor(startSec)));
  }
  return url.toString();
}
