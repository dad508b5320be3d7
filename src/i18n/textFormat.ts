/** Joins the parts that are present with a middle dot, as in "5:30 PM · Lincoln School". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first letters of the first two words, or the first two letters of a single word. */
export function getInitials(fullName: string): string {
  const [firstWord = [], secondWord] = fullName
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  const letters = secondWord
    ? [firstWord[0], secondWord[0]]
    : firstWord.slice(0, 2);
  return letters.join('').toUpperCase();
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
