import {isAffirmative, isNegative, normalizeName} from './cellText';
import {detectEventType} from './eventTypes';
import type {RowValues} from './models';

const VERSUS_PATTERN = /^(?:(.+?) )?(?:vs?\.?|versus) (.+)$/i;
const AT_PATTERN = /^(?:(.+?) )?(?:at |@ ?)(.+)$/i;

/** "Game: " or "Home match" before a team's name, or in its place. */
const GAME_PREFIX_PATTERN =
  /^(?:(?:home|away|league|cup|playoff) )?(?:game|match|scrimmage|friendly|playoffs?|(?:semi-?|quarter-?)?final|home|away)(?: #?\d+)?(?: ?[:–-] ?| (?=vs?\.? |versus |at |@))/i;

const SIDE_SUFFIX_PATTERN = / ?\((h|a|home|away)\)$/i;

/** The two sides of a row. An empty `team` stands for the user's team, where the row names only its opponent. */
export interface Matchup {
  team: string;
  opponent: string;
  /** Whether `team` plays at home. */
  isHome: boolean | null;
}

export const NO_MATCHUP: Matchup = {team: '', opponent: '', isHome: null};

export function parseHomeOrAway(text = ''): boolean | null {
  if (/^(h|home( game)?|vs?\.?)$/i.test(text) || isAffirmative(text)) {
    return true;
  }
  return /^(a|away( game)?|at|@|visitor|road)$/i.test(text) || isNegative(text)
    ? false
    : null;
}

/** Reads "Hawks vs Rovers", "Hawks @ Comets" or "at Comets", but not "Practice at Mill Park". */
function parseMatchupText(sourceText = ''): Matchup | null {
  const text = sourceText.replace(GAME_PREFIX_PATTERN, '');
  const statedSide =
    /^(home|away)\b/i.exec(sourceText) ?? SIDE_SUFFIX_PATTERN.exec(sourceText);
  const teamsText = text.replace(SIDE_SUFFIX_PATTERN, '');
  const versusMatch = VERSUS_PATTERN.exec(teamsText);
  const [, team = '', opponent] =
    versusMatch ?? AT_PATTERN.exec(teamsText) ?? [];
  const type = detectEventType(team);
  // A sponsor's name, as in "Joe's Pizza vs Hawks", is not an activity.
  const isOtherActivity =
    type === 'practice' || (type === 'other' && !versusMatch);
  if (!opponent || isOtherActivity) {
    return null;
  }
  return {
    team,
    opponent,
    isHome: parseHomeOrAway(statedSide?.[1]) ?? versusMatch !== null,
  };
}

/** The matchup in the title of a row that is not marked as another type of event. */
export function readTitleMatchup({type, title}: RowValues): Matchup | null {
  return (detectEventType(type) ?? 'game') === 'game'
    ? parseMatchupText(title)
    : null;
}

function readMatchup(values: RowValues): Matchup {
  const {homeTeam = '', awayTeam = '', team = '', opponent = ''} = values;
  if (homeTeam) {
    return {team: homeTeam, opponent: awayTeam || opponent, isHome: true};
  }
  if (awayTeam) {
    return {team: awayTeam, opponent, isHome: false};
  }
  const textMatchup = opponent
    ? parseMatchupText(opponent)
    : readTitleMatchup(values);
  // In an opponent's cell, "Academy at Lakeside" is one name.
  const matchup =
    opponent && textMatchup?.team && !VERSUS_PATTERN.test(opponent)
      ? null
      : textMatchup;
  return {
    team: matchup?.team || team,
    opponent: matchup?.opponent ?? opponent.replace(SIDE_SUFFIX_PATTERN, ''),
    isHome:
      parseHomeOrAway(values.homeOrAway) ??
      matchup?.isHome ??
      parseHomeOrAway(SIDE_SUFFIX_PATTERN.exec(opponent)?.[1]),
  };
}

/** "Otters at Comets" is a game and "Car wash at Lincoln School" is not, yet both have the same form. */
function couldNameLocation(values: RowValues): boolean {
  const {title = '', type, opponent, homeTeam, awayTeam} = values;
  const isStatedGame =
    Boolean(opponent || homeTeam || awayTeam) ||
    detectEventType(`${type} ${title}`) === 'game';
  return (
    !isStatedGame &&
    !VERSUS_PATTERN.test(title) &&
    Boolean(readTitleMatchup(values)?.team)
  );
}

/** The matchup of each row. A title with "at" counts only if the file shows that one of its sides is a team. */
export function readMatchups(rows: RowValues[], teamName: string): Matchup[] {
  const candidates = rows.map(values => ({
    matchup: readMatchup(values),
    isCertain: !couldNameLocation(values),
  }));
  const matchups = candidates.map(({matchup}) => matchup);
  const opponents = new Set(matchups.map(({opponent}) => opponent));
  const knownTeamKeys = new Set(
    [
      findOwnTeamName(listTeamNames(matchups), teamName) ?? teamName,
      ...candidates.flatMap(({matchup, isCertain}) =>
        isCertain ? [matchup.team, matchup.opponent] : [],
      ),
      ...matchups.map(({team}) => team).filter(team => opponents.has(team)),
    ].map(normalizeName),
  );
  const hasKnownTeam = ({team, opponent}: Matchup) =>
    knownTeamKeys.has(normalizeName(team)) ||
    knownTeamKeys.has(normalizeName(opponent));
  // Whoever plays a known team is a team too.
  for (const {team, opponent} of matchups.filter(hasKnownTeam)) {
    knownTeamKeys.add(normalizeName(team)).add(normalizeName(opponent));
  }
  return matchups.map(matchup =>
    hasKnownTeam(matchup) ? matchup : NO_MATCHUP,
  );
}

/** The names that could be the user's team, each in its first spelling. */
export function listTeamNames(matchups: Matchup[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const teamName of matchups.flatMap(({team, opponent}) =>
    team ? [team, opponent] : [],
  )) {
    const key = normalizeName(teamName);
    if (!nameByKey.has(key) && !/^(bye|tb[dac]|)$/.test(key)) {
      nameByKey.set(key, teamName);
    }
  }
  return [...nameByKey.values()].sort();
}

/** The name that equals `teamName`, or the only one that is a shorter or longer form of it. */
export function findOwnTeamName(
  teamNames: string[],
  teamName: string,
): string | null {
  const ownKey = normalizeName(teamName);
  const ownWords = ownKey.split(' ');
  const exactName = teamNames.find(other => normalizeName(other) === ownKey);
  const [similarName = null, otherSimilarName] = teamNames.filter(other => {
    const otherWords = normalizeName(other).split(' ');
    return (
      ownWords.every(word => otherWords.includes(word)) ||
      otherWords.every(word => ownWords.includes(word))
    );
  });
  return exactName ?? (otherSimilarName ? null : similarName);
}

/** The matchup from the side of `ownTeamName`, or `null` if it is between other teams. */
export function orientMatchup(
  matchup: Matchup,
  ownTeamName: string,
): Matchup | null {
  const {team, opponent, isHome} = matchup;
  const ownKey = normalizeName(ownTeamName);
  if (!team || normalizeName(team) === ownKey) {
    return matchup;
  }
  if (opponent && normalizeName(opponent) === ownKey) {
    return {
      team: opponent,
      opponent: team,
      isHome: isHome === null ? null : !isHome,
    };
  }
  return null;
}
