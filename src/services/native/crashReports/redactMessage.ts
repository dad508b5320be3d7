const MAX_MESSAGE_LENGTH = 500;

/** Applied in order. Each errs towards removing too much. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/[a-z][a-z\d+.-]*:\/\/\S+/gi, '[url]'],
  [/\S+@\S+/g, '[e-mail]'],
  // Quoted values can be names or chat text. Hermes quotes property names, which are code.
  [/"(?:[^"\\]|\\.)*"?/g, '[text]'],
  [/(?<!\w|[Pp]roperty )'.*'/g, '[text]'],
  [/[\w.-]*(?:\/[\w.-]+){2,}/g, '[path]'],
  // Firebase IDs, UUIDs, tokens and stream keys.
  [/[\w-]{19,}/g, '[id]'],
  // Shorter IDs, sign-in codes and invite codes.
  [/(?=[\w-]*\d)[\w-]{6,}|\b[A-Z][A-Z-]{5,}\b/g, '[id]'],
];

/** Removes what could identify a person or a team, or give access to either. */
export function redactMessage(message: string): string {
  // A word that the limit cuts would no longer match its pattern, so it is dropped whole.
  const boundedMessage =
    message.length > MAX_MESSAGE_LENGTH
      ? message.slice(0, MAX_MESSAGE_LENGTH).replace(/\S*$/, '…')
      : message;
  return REDACTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    boundedMessage,
  );
}
