/** Facebook's ingest URLs end in a slash, and YouTube's do not. */
export function removeTrailingSlash(ingestUrl: string): string {
  return ingestUrl.replace(/\/$/, '');
}
