import {MAX_DESTINATIONS_PER_TEAM} from '../../../domain/destinations/models';

/** What the browser shows after Google's consent screen. */
export interface ConnectionPage {
  httpStatus: number;
  title: string;
  message: string;
}

const RETRY_INSTRUCTION =
  'Go back to Fieldlight and choose Connect YouTube again.';

export const FAILURE_PAGES = {
  expired: {
    httpStatus: 400,
    title: 'This link has expired.',
    message: RETRY_INSTRUCTION,
  },
  denied: {
    httpStatus: 400,
    title: "YouTube wasn't connected.",
    message: `Fieldlight needs your permission to create live streams on your channel. ${RETRY_INSTRUCTION}`,
  },
  noChannel: {
    httpStatus: 400,
    title: 'This Google account has no YouTube channel.',
    message: `Create a channel on YouTube, or use another account. ${RETRY_INSTRUCTION}`,
  },
  notPermitted: {
    httpStatus: 403,
    title: "You can't connect a channel to this team.",
    message:
      'Ask a coach or manager to turn on streaming and make you a broadcaster.',
  },
  limitReached: {
    httpStatus: 400,
    title: `A team can have up to ${MAX_DESTINATIONS_PER_TEAM} destinations.`,
    message: 'Disconnect one in Fieldlight, then connect this channel again.',
  },
  unavailable: {
    httpStatus: 502,
    title: "We couldn't reach YouTube.",
    message: RETRY_INSTRUCTION,
  },
} satisfies Record<string, ConnectionPage>;

export function createSuccessPage(
  channelTitle: string,
  teamName: string,
  isLiveEnabled: boolean,
): ConnectionPage {
  const summary = `${channelTitle} is connected to ${teamName}.`;
  return isLiveEnabled
    ? {
        httpStatus: 200,
        title: 'YouTube is connected.',
        message: `${summary} You can close this page and go back to Fieldlight.`,
      }
    : {
        httpStatus: 200,
        title: "This channel isn't enabled for live streaming.",
        message: `${summary} Turn on live streaming at youtube.com/features before game day: it can take 24 hours.`,
      };
}

function escapeHtml(text: string) {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

export function renderConnectionPage({title, message}: ConnectionPage): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fieldlight</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; color: #fff;
    background: linear-gradient(#0b1e47, #000 45%); font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 400px; margin: 16px; padding: 32px; border-radius: 16px; background: #171717;
    text-align: center; overflow-wrap: anywhere; }
  header { color: #54afff; font-size: 12px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; }
  h1 { margin: 12px 0; font-size: 24px; line-height: 1.25; }
  p { margin: 0; color: #9a9a9a; }
</style>
<main><header>Fieldlight</header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p></main>
</html>`;
}
