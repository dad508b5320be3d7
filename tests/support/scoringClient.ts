import {randomUUID} from 'node:crypto';
import type {CallableRequest} from '../../domain/contract';
import {getTeamPath} from '../../domain/paths';
import type {ScoreChange} from '../../domain/scoring/contract';
import type {Team} from '../../domain/teams/models';
import {readDocument, readTeamDocument} from './adminDatabase';
import type {TeamFixture} from './teamFixture';
import {waitUntil} from './waitUntil';

type ScoreChangeRequest = CallableRequest<'applyScoreChange'>;

/** Scores a fixture's game as its scorekeeper, and reads the documents that scoring maintains. */
export function createScoringClient({
  teamId,
  game,
  scorekeeper,
}: Pick<TeamFixture, 'teamId' | 'game' | 'scorekeeper'>) {
  const readGameState = () => readTeamDocument(teamId, 'gameStates', game.id);
  const sendRequest = (request: ScoreChangeRequest) =>
    scorekeeper.callFunction('applyScoreChange', request);

  async function buildRequest(
    change: ScoreChange,
  ): Promise<ScoreChangeRequest> {
    return {
      teamId,
      eventId: game.id,
      changeId: randomUUID(),
      expectedVersion: (await readGameState())?.version ?? 0,
      changedAt: Date.now(),
      change,
    };
  }

  /** Returns the change's `changeId`. */
  async function sendChange(change: ScoreChange): Promise<string> {
    const request = await buildRequest(change);
    await sendRequest(request);
    return request.changeId;
  }

  return {
    buildRequest,
    sendRequest,
    sendChange,
    async sendChanges(...changes: ScoreChange[]) {
      for (const change of changes) {
        await sendChange(change);
      }
    },
    readGameState,
    waitForVersion: (version: number) =>
      waitUntil(async () => {
        const gameState = await readGameState();
        return gameState?.version === version && gameState;
      }),
    readEvent: () => readTeamDocument(teamId, 'events', game.id),
    readSeasonRecord: async () =>
      (await readDocument<Team>(getTeamPath(teamId)))?.record,
    readSeasonTotals: async (playerId: string) =>
      (await readTeamDocument(teamId, 'playerStatistics', playerId))
        ?.totalsByEventId,
  };
}
