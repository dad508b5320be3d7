import type {Sport} from '../teams/models';

export interface SportRules {
  defaultPeriodCount: number;
}

export const SPORT_RULES: Record<Sport, SportRules> = {
  basketball: {defaultPeriodCount: 4},
  soccer: {defaultPeriodCount: 2},
  hockey: {defaultPeriodCount: 3},
  baseball: {defaultPeriodCount: 6},
  volleyball: {defaultPeriodCount: 3},
  other: {defaultPeriodCount: 2},
};
