import {BRIDGE_SCRIPT, FACEBOOK_SCRIPT, YOUTUBE_SCRIPT} from './embedScripts';
import type {EmbedSource} from './VideoWebView';

const BUNDLE_ID = 'app.fieldlight';

// Facebook's SDK sizes its frame once, in pixels, so the page overrides that for rotation and full screen.
const PAGE_STYLE = `
  html, body {margin: 0; height: 100%; overflow: hidden; background: black}
  iframe {position: fixed !important; top: 0; left: 0; width: 100% !important; height: 100% !important; border: 0}
`;

/** The page's own URL. YouTube requires a Referer that names the app, or it fails with error 153. */
export function getEmbedPageUrl(embedUrl: string): string {
  return `${new URL(embedUrl).protocol}//${BUNDLE_ID}/`;
}

function getYouTubeConfig(embedUrl: URL) {
  // `fs=0` hides YouTube's full-screen button, because the app has its own.
  return {
    apiUrl: `${embedUrl.origin}/iframe_api`,
    frameUrl: `${embedUrl}&enablejsapi=1&playsinline=1&rel=0&fs=0`,
  };
}

function getFacebookConfig({origin, searchParams}: URL) {
  return {
    apiUrl: `${origin.replace('www.facebook.com', 'connect.facebook.net')}/en_US/sdk.js`,
    videoUrl: searchParams.get('href'),
    startSec: Number(searchParams.get('t')),
  };
}

/** The HTML page that hosts the platform's player and connects its API to the app. */
export function createEmbedPage({platform, embedUrl}: EmbedSource): string {
  const url = new URL(embedUrl);
  const [config, platformScript] =
    platform === 'youtube'
      ? [getYouTubeConfig(url), YOUTUBE_SCRIPT]
      : [getFacebookConfig(url), FACEBOOK_SCRIPT];
  // An unescaped `<` in a value could close the script element.
  const configJson = JSON.stringify(config).replace(/</g, '\\u003c');
  return `<!doctype html>
<html>
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${PAGE_STYLE}</style>
</head>
<body><script>const config = ${configJson};${BRIDGE_SCRIPT}${platformScript}</script></body>
</html>`;
}

/**
 * The top frame stays on the embed page, and its subframes stay on the platform of `embedUrl`.
 * Android reports only top-frame navigations, and omits `isTopFrame`.
 */
export function isNavigationAllowed(
  {url, isTopFrame = true}: {url: string; isTopFrame?: boolean},
  embedUrl: string,
): boolean {
  if (url === 'about:blank') {
    return true;
  }
  if (isTopFrame) {
    return url === getEmbedPageUrl(embedUrl);
  }
  const {protocol, host} = new URL(url);
  const platformUrl = new URL(embedUrl);
  const platformDomain = platformUrl.host.replace(/^www\./, '');
  return (
    protocol === platformUrl.protocol &&
    `.${host}`.endsWith(`.${platformDomain}`)
  );
}
