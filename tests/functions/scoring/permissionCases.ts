import type {scoringRequestSchemas} from '../../../domain/scoring/contract';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {FINAL, HOME_POINT} from '../../support/localGame';
import {createScoringClient} from '../../support/scoringClient';

export const scoringPermissionCases: PermissionCases<
  typeof scoringRequestSchemas
> = {
  applyScoreChange: {
    allowedActors: [...STAFF, 'scorekeeper'],
    createRequest: fixture =>
      createScoringClient(fixture).buildRequest(HOME_POINT),
  },
  reopenGame: {
    allowedActors: STAFF,
    async createRequest(fixture) {
      await createScoringClient(fixture).sendChange(FINAL);
      return {teamId: fixture.teamId, eventId: fixture.game.id};
    },
  },
  enterGameResult: {
    allowedActors: STAFF,
    createRequest: ({teamId, game}) => ({
      teamId,
      eventId: game.id,
      teamScore: 2,
      opponentScore: 1,
    }),
  },
};
