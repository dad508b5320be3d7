import {LinkifyIt} from 'linkify-it';

export interface TextSegment {
  text: string;
  /** An http or https URL, or `null` for plain text. */
  url: string | null;
}

const linkify = new LinkifyIt({fuzzyLink: true, fuzzyEmail: false})
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Splits `text` at its web links. The segments' texts add up to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const {index, lastIndex, raw, url} of linkify.match(text) ?? []) {
    // Android matches a scheme case-sensitively, and keyboards capitalize the start of a message.
    const normalizedUrl = url.replace(/^https?/i, scheme =>
      scheme.toLowerCase(),
    );
    segments.push(
      {text: text.slice(offset, index), url: null},
      {text: raw, url: normalizedUrl},
    );
    offset = lastIndex;
  }
  segments.push({text: text.slice(offset), url: null});
  return segments.filter(segment => segment.text !== '');
}
