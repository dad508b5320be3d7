import type {TeamEvent} from '../schedule/models';
import type {Team, TeamColor} from '../teams/models';
import type {Side} from './models';
import {getTeamSide} from './sides';

const MAX_SHORT_NAME_LENGTH = 12;

/** A last word of this length or less, such as "Sox", does not name a team by itself. */
const MAX_FRAGMENT_LENGTH = 3;

/** Club suffixes, age groups and years, which many teams share. */
const GENERIC_WORD_PATTERN =
  /^(a?fc|sc|hc|united|rovers|athletic|academy|club|team|boys|girls|[bg]?u-?\d+[bg]?|\d+u|\d{4})$/i;

export interface Competitor {
  name: string;
  shortName: string;
  /** `null` for the opponent. */
  color: TeamColor | null;
}

export type Matchup = Record<Side, Competitor>;

/** "Hawks" for "Riverside Hawks", and "Oak Park" for "Oak Park United". */
export function getShortTeamName(name: string): string {
  const words = name
    .split(/\s+/)
    .filter(word => !GENERIC_WORD_PATTERN.test(word));
  const lastWord = words[words.length - 1];
  if (name.length <= MAX_SHORT_NAME_LENGTH || !lastWord) {
    return name;
  }
  const distinctiveName = words.join(' ');
  if (distinctiveName.length <= MAX_SHORT_NAME_LENGTH) {
    return distinctiveName;
  }
  return lastWord.length > MAX_FRAGMENT_LENGTH
    ? lastWord
    : words.slice(-2).join(' ');
}

/** The names and colours of a game's two sides. Equal short names fall back to the full names. */
export function getMatchup(
  team: Pick<Team, 'name' | 'color'>,
  event: Pick<TeamEvent, 'opponent' | 'isHome'>,
  defaultOpponentName: string,
): Matchup {
  const opponentName = event.opponent ?? defaultOpponentName;
  const isAmbiguous =
    getShortTeamName(team.name) === getShortTeamName(opponentName);
  const createCompetitor = (name: string, color: TeamColor | null) => ({
    name,
    shortName: isAmbiguous ? name : getShortTeamName(name),
    color,
  });
  const ownTeam = createCompetitor(team.name, team.color);
  const opponent = createCompetitor(opponentName, null);
  return getTeamSide(event) === 'home'
    ? {home: ownTeam, away: opponent}
    : {home: opponent, away: ownTeam};
}
