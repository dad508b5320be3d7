import {randomUUID} from 'node:crypto';
import {SECOND_MS, type EpochMs} from '../../domain/common/time';
import type {CallableRequest} from '../../domain/contract';
import {getRangeAround} from '../../domain/media/replayTimeline';
import {getPlayerName} from '../../domain/roster/players';
import type {PlayerDetails} from '../../domain/roster/playerDetails';
import type {EventDetails} from '../../domain/schedule/eventDetails';
import type {GameResult} from '../../domain/schedule/models';
import type {ApiUser} from '../apiClient';
import {writeSampleRecording} from '../servers/video/writeSampleRecording';

const YOUTUBE_VIDEO_ID_LENGTH = 11;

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
  const firstHalfPlays = plays.filter((_, index) => index % 2 === 0);
  const secondHalfPlays = plays.filter((_, index) => index % 2 === 1);
  const changes: ScoreChange[] = [
    ...firstHalfPlays,
    {type: 'period', step: 1},
    ...secondHalfPlays,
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
  const timedChanges = listTimedChanges(game);
  for (const [expectedVersion, timedChange] of timedChanges.entries()) {
    await scorekeeper.callFunction('applyScoreChange', {
      teamId,
      eventId,
      changeId: randomUUID(),
      expectedVersion,
      ...timedChange,
    });
  }
}

/** The position of `instant` in the game's replay, which starts with the game. */
function getPositionSec({details}: PastGame, instant: EpochMs) {
  return Math.round((instant - details.start) / SECOND_MS);
}

function getDurationSec(game: PastGame) {
  return getPositionSec(game, game.details.end);
}

function listTeamGoals(game: PastGame) {
  return listTimedChanges(game).flatMap(({change, changedAt}) => {
    const scorer = game.players.find(
      ({id}) => change.type === 'playerScore' && change.playerId === id,
    );
    return scorer ? {scorer, positionSec: getPositionSec(game, changedAt)} : [];
  });
}

/** Resolves with the replay's ID. */
async function seedReplay(coach: ApiUser, game: PastGame) {
  const replayId = randomUUID();
  const videoId = replayId.slice(0, YOUTUBE_VIDEO_ID_LENGTH);
  await writeSampleRecording(videoId, getDurationSec(game));
  await coach.callFunction('addLinkedReplay', {
    teamId: game.teamId,
    replayId,
    eventId: game.eventId,
    title: game.details.title,
    videoLink: `https://youtu.be/${videoId}`,
  });
  return replayId;
}

/** Publishes a replay of the game, and a highlight for each of the team's goals. It needs ffmpeg. */
export async function seedVideos(
  coach: ApiUser,
  game: PastGame,
): Promise<void> {
  const {teamId} = game;
  const replayId = await seedReplay(coach, game);
  const mediaItemIds = [replayId];
  for (const {scorer, positionSec} of listTeamGoals(game)) {
    const highlightId = randomUUID();
    await coach.callFunction('saveHighlight', {
      teamId,
      highlightId,
      replayId,
      title: `Goal · ${getPlayerName(scorer)}`,
      range: getRangeAround(positionSec, getDurationSec(game)),
      playerIds: [scorer.id],
    });
    mediaItemIds.push(highlightId);
  }
  await coach.callFunction('publishMediaItems', {teamId, mediaItemIds});
}
