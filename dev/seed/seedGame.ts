import {randomUUID} from 'node:crypto';
import {SECOND_MS} from '../../domain/common/time';
import {getPlayerName} from '../../domain/roster/players';
import type {PlayerDetails} from '../../domain/roster/playerDetails';
import type {EventDetails} from '../../domain/schedule/eventDetails';
import type {GameResult} from '../../domain/schedule/models';
import type {CallableRequest} from '../../domain/contract';
import type {ApiUser} from '../apiClient';
import {writeSampleRecording} from '../servers/video/writeSampleRecording';

const HIGHLIGHT_LEAD_SEC = 20;
const HIGHLIGHT_DURATION_SEC = 25;

export type SeededPlayer = PlayerDetails & {id: string};

export interface PastGame {
  teamId: string;
  eventId: string;
  details: EventDetails;
  result: GameResult;
  players: SeededPlayer[];
}

type ScoreChange = CallableRequest<'applyScoreChange'>['change'];

/** The changes that lead to the game's result, spread evenly over its duration. */
function listTimedChanges({details, result, players}: PastGame) {
  const findPlayerIds = (...positions: string[]) =>
    players
      .filter(({position}) => positions.includes(position ?? ''))
      .map(({id}) => id);
  const plays: ScoreChange[] = [
    ...findPlayerIds('Forward', 'Winger')
      .slice(0, result.teamScore)
      .map(playerId => ({type: 'playerScore', playerId, points: 1}) as const),
    ...findPlayerIds('Goalkeeper').map(
      playerId =>
        ({type: 'playerAction', playerId, actionType: 'save'}) as const,
    ),
    ...Array<ScoreChange>(result.opponentScore).fill({
      type: 'score',
      side: details.isHome ? 'away' : 'home',
      points: 1,
    }),
  ];
  const changes: ScoreChange[] = [
    ...plays.filter((_, index) => index % 2 === 0),
    {type: 'period', step: 1},
    ...plays.filter((_, index) => index % 2 === 1),
    {type: 'final'},
  ];
  const intervalMs = Math.floor((details.end - details.start) / changes.length);
  return changes.map((change, index) => ({
    change,
    changedAt: details.start + (index + 1) * intervalMs,
  }));
}

export async function seedScore(
  scorekeeper: ApiUser,
  game: PastGame,
): Promise<void> {
  const {teamId, eventId} = game;
  for (const [expectedVersion, timedChange] of listTimedChanges(
    game,
  ).entries()) {
    await scorekeeper.callFunction('applyScoreChange', {
      teamId,
      eventId,
      changeId: randomUUID(),
      expectedVersion,
      ...timedChange,
    });
  }
}

/** Publishes a replay of the game, and a highlight for each of the team's goals. It needs ffmpeg. */
export async function seedVideos(
  coach: ApiUser,
  game: PastGame,
): Promise<void> {
  const {teamId, eventId, details, players} = game;
  const replayId = randomUUID();
  const videoId = replayId.slice(0, 11);
  await writeSampleRecording(
    videoId,
    (details.end - details.start) / SECOND_MS,
  );
  await coach.callFunction('addLinkedReplay', {
    teamId,
    replayId,
    eventId,
    title: details.title,
    videoLink: `https://youtu.be/${videoId}`,
  });

  const mediaItemIds = [replayId];
  for (const {change, changedAt} of listTimedChanges(game)) {
    const scorer = players.find(
      ({id}) => change.type === 'playerScore' && change.playerId === id,
    );
    if (scorer) {
      const highlightId = randomUUID();
      const startSec =
        Math.round((changedAt - details.start) / SECOND_MS) -
        HIGHLIGHT_LEAD_SEC;
      await coach.callFunction('saveHighlight', {
        teamId,
        highlightId,
        replayId,
        title: `Goal · ${getPlayerName(scorer)}`,
        range: {startSec, durationSec: HIGHLIGHT_DURATION_SEC},
        playerIds: [scorer.id],
      });
      mediaItemIds.push(highlightId);
    }
  }
  await coach.callFunction('publishMediaItems', {teamId, mediaItemIds});
}
