import type {ScreenDefinitions} from '../routeTypes';

export type ScoringRoutes = {Scoreboard: {eventId: string}};

export const scoringScreens: ScreenDefinitions<ScoringRoutes> = {};
