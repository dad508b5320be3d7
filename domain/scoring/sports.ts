import type {Sport, Team} from '../teams/models';
import type {ActionType} from './models';

export type ScoringAction = Extract<ActionType, 'goal' | 'point'>;
export type NonScoringAction = Exclude<ActionType, ScoringAction>;

/** The team settings that decide how its games are scored. */
export type GameFormat = Pick<Team, 'sport' | 'periodsPerGame'>;

export interface SportRules {
  defaultPeriodCount: number;
  /**
   * - `fraction`: named by the period count, so two are halves and four are quarters.
   * - `period`: always named "period".
   * - `inning`: has a top and a bottom.
   * - `set`: starts at 0–0, and the result counts the sets won.
   */
  periodType: 'fraction' | 'period' | 'inning' | 'set';
  /** What users call one unit of the score. */
  scoreUnit: 'goal' | 'point' | 'run';
  /** The points that one tap can add. */
  pointValues: readonly number[];
  /** The action under which a player's scores are recorded. */
  scoringAction: ScoringAction;
  nonScoringActions: readonly NonScoringAction[];
}

export const SPORT_RULES: Record<Sport, SportRules> = {
  basketball: {
    defaultPeriodCount: 4,
    periodType: 'fraction',
    scoreUnit: 'point',
    pointValues: [1, 2, 3],
    scoringAction: 'point',
    nonScoringActions: ['assist', 'foul', 'substitution'],
  },
  soccer: {
    defaultPeriodCount: 2,
    periodType: 'fraction',
    scoreUnit: 'goal',
    pointValues: [1],
    scoringAction: 'goal',
    nonScoringActions: ['assist', 'save', 'foul', 'substitution'],
  },
  hockey: {
    defaultPeriodCount: 3,
    periodType: 'period',
    scoreUnit: 'goal',
    pointValues: [1],
    scoringAction: 'goal',
    nonScoringActions: ['assist', 'save', 'foul', 'substitution'],
  },
  baseball: {
    defaultPeriodCount: 6,
    periodType: 'inning',
    scoreUnit: 'run',
    pointValues: [1],
    scoringAction: 'point',
    nonScoringActions: ['assist', 'substitution'],
  },
  volleyball: {
    defaultPeriodCount: 3,
    periodType: 'set',
    scoreUnit: 'point',
    pointValues: [1],
    scoringAction: 'point',
    nonScoringActions: ['assist', 'save', 'substitution'],
  },
  other: {
    defaultPeriodCount: 2,
    periodType: 'fraction',
    scoreUnit: 'point',
    pointValues: [1],
    scoringAction: 'point',
    nonScoringActions: ['assist', 'save', 'foul', 'substitution'],
  },
};

export function isScoredBySets(sport: Sport): boolean {
  return SPORT_RULES[sport].periodType === 'set';
}

/** The sport's actions, with the scoring action first. */
export function listActionTypes(sport: Sport): ActionType[] {
  const {scoringAction, nonScoringActions} = SPORT_RULES[sport];
  return [scoringAction, ...nonScoringActions];
}
