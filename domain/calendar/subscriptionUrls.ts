/** A calendar app subscribes to a `webcal:` link, whereas it imports an `https:` link only once. */
export function getWebcalUrl(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, 'webcal:');
}

export function getGoogleCalendarUrl(feedUrl: string): string {
  return `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(getWebcalUrl(feedUrl))}`;
}
