import {ScoreboardScreen} from '../../screens/tabs/scoring/ScoreboardScreen';
import type {ScreenDefinitions} from '../routeTypes';

export type ScoringRoutes = {Scoreboard: {eventId: string}};

export const scoringScreens: ScreenDefinitions<ScoringRoutes> = {
  Scoreboard: {component: ScoreboardScreen, permission: 'keepScore'},
};
