import type {Player} from '../../../domain/roster/models';
import {getPlayerName} from '../../../domain/roster/players';
import type {FeedEvent} from './feedCache';

/** Only cased letters continue a word, because scripts without case often have no spaces. */
const WORD_START = '(?<![\\p{LC}\\p{M}])';
const WORD_END = '(?![\\p{LC}\\p{M}])';

/** What shows that the word before it names a person: "Maya's", "the Chens'" or "Chen residence". */
const OWNER_SUFFIX = "(?=['’]| (?:house|home|residence|family|place)\\b)";

/** One pattern per word of `name`, which matches it with or without accents in decomposed (NFD) text. */
function listWordPatterns(name: string, minLength = 1): string[] {
  const words =
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return words
    .filter(word => word.length >= minLength)
    .map(word => word.replace(/\p{L}/gu, '$&[\\u0300-\\u036f]*'));
}

function abbreviateMatches(text: string, pattern: RegExp): string {
  return text
    .normalize('NFD')
    .replace(pattern, name => name.replace(/(\p{L})[\p{L}\p{M}]*/gu, '$1.'))
    .normalize('NFC');
}

/**
 * Shortens the roster's names to initials in the text that a calendar shows. Opponents, locations and
 * uniforms share words with names ("Oak Park", "White"), so there only a full or possessive name counts.
 */
export function redactPlayerNames(
  events: readonly FeedEvent[],
  players: readonly Pick<Player, 'firstName' | 'lastName'>[],
): readonly FeedEvent[] {
  const nameWords = new Set(
    players.flatMap(player => listWordPatterns(getPlayerName(player), 2)),
  );
  if (nameWords.size === 0) {
    return events;
  }
  const anyName = `(?:${[...nameWords].join('|')})s?`;
  const fullNames = players
    .filter(
      ({firstName, lastName}) =>
        /\p{L}/u.test(firstName) && /\p{L}/u.test(lastName),
    )
    .flatMap(({firstName, lastName}) => [
      `${firstName} ${lastName}`,
      `${lastName} ${firstName}`,
    ])
    .map(fullName => listWordPatterns(fullName).join("[ ,.'’-]*"));
  const createPattern = (alternatives: string[]) =>
    new RegExp(`${WORD_START}(?:${alternatives.join('|')})${WORD_END}`, 'giu');
  const possibleNamePattern = createPattern([...fullNames, anyName]);
  const certainNamePattern = createPattern([
    ...fullNames,
    anyName + OWNER_SUFFIX,
  ]);

  const redactPossibleNames = (text: string) =>
    abbreviateMatches(text, possibleNamePattern);
  const redactCertainNames = (text: string) =>
    abbreviateMatches(text, certainNamePattern);

  return events.map(event => {
    const {title, opponent, location, uniform} = event;
    return {
      ...event,
      title: opponent
        ? title
            .split(opponent)
            .map(redactPossibleNames)
            .join(redactCertainNames(opponent))
        : redactPossibleNames(title),
      location: location && redactCertainNames(location),
      uniform: uniform && redactCertainNames(uniform),
    };
  });
}
