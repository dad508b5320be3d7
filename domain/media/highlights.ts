import type {EpochMs} from '../common/time';
import type {Player} from '../roster/models';
import {getPlayerName} from '../roster/players';
import type {ScoreEvent, Side} from '../scoring/models';
import {isScoringPlay, listEffectiveEvents} from '../scoring/plays';
import {SPORT_RULES} from '../scoring/sports';
import type {Sport} from '../teams/models';
import {findDeclinedPlayer, getInheritedFields} from './mediaItems';
import {
  MAX_HIGHLIGHT_DURATION_SEC,
  MAX_HIGHLIGHTS_PER_REPLAY,
  MAX_MEDIA_TITLE_LENGTH,
  type Highlight,
  type Replay,
  type TimeRange,
} from './models';
import {applySyncOffset, findTapRange} from './replayTimeline';
import {createRange, getEndSec, isOverlapping} from './timeRange';

/** The records of one game that its highlights are derived from. */
export interface GameRecords {
  sport: Sport;
  teamSide: Side;
  scoreEvents: readonly ScoreEvent[];
  players: readonly Player[];
}

interface Clip {
  range: TimeRange;
  plays: ScoreEvent[];
  isMarked: boolean;
}

function formatCount(count: number, noun: string) {
  return count === 1 ? noun : `${count} ${noun}s`;
}

/** The stored title is the team's own text, which a coach can edit, so it is not translated. */
function describePlays(
  plays: readonly ScoreEvent[],
  {sport, players}: GameRecords,
) {
  const scores = plays.filter(isScoringPlay);
  const saves = plays.filter(({actionType}) => actionType === 'save');
  const pointCount = scores.reduce((sum, {delta}) => sum + delta, 0);
  const actions =
    [
      pointCount > 0 && formatCount(pointCount, SPORT_RULES[sport].scoreUnit),
      saves.length > 0 && formatCount(saves.length, 'save'),
    ]
      .filter(Boolean)
      .join(' and ') || 'highlight';
  const creditedPlayers = [
    ...new Set(
      [...scores, ...saves].flatMap(
        ({playerId}) => players.find(({id}) => id === playerId) ?? [],
      ),
    ),
  ];
  const title = [
    actions.charAt(0).toUpperCase() + actions.slice(1),
    creditedPlayers.map(getPlayerName).join(', '),
  ]
    .filter(Boolean)
    .join(' · ');
  return {
    title: title.slice(0, MAX_MEDIA_TITLE_LENGTH),
    playerIds: creditedPlayers.map(({id}) => id),
  };
}

function createClips(
  replay: Replay,
  instant: EpochMs,
  play?: ScoreEvent,
): Clip[] {
  const range = findTapRange(replay, instant);
  return range ? [{range, plays: play ? [play] : [], isMarked: !play}] : [];
}

function mergeOverlappingClips(clips: readonly Clip[]): Clip[] {
  const mergedClips: Clip[] = [];
  for (const clip of [...clips].sort(
    (first, second) => first.range.startSec - second.range.startSec,
  )) {
    const previousClip = mergedClips[mergedClips.length - 1];
    const endSec = getEndSec(clip.range);
    if (
      previousClip &&
      isOverlapping(previousClip.range, clip.range) &&
      endSec - previousClip.range.startSec <= MAX_HIGHLIGHT_DURATION_SEC
    ) {
      mergedClips[mergedClips.length - 1] = {
        range: createRange(previousClip.range.startSec, endSec),
        plays: [...previousClip.plays, ...clip.plays],
        isMarked: previousClip.isMarked || clip.isMarked,
      };
    } else {
      mergedClips.push(clip);
    }
  }
  return mergedClips;
}

/**
 * The draft highlights of `replay`: the team's scores, its saves and the marked moments. A clip that
 * overlaps a play of a "Don't film" player is left out, because it would show that play too.
 */
export function generateHighlights(
  replay: Replay,
  highlightMarks: readonly EpochMs[],
  game: GameRecords,
): Highlight[] {
  const plays = listEffectiveEvents(game.scoreEvents);
  const createPlayClips = (play: ScoreEvent) =>
    createClips(replay, play.createdAt, play);
  const declinedClips = plays
    .filter(
      ({playerId}) => playerId && findDeclinedPlayer([playerId], game.players),
    )
    .flatMap(createPlayClips);
  const clips = [
    ...plays
      .filter(
        play =>
          play.actionType === 'save' ||
          (isScoringPlay(play) && play.side === game.teamSide),
      )
      .flatMap(createPlayClips),
    ...highlightMarks.flatMap(instant => createClips(replay, instant)),
  ].filter(
    clip => !declinedClips.some(({range}) => isOverlapping(range, clip.range)),
  );

  return mergeOverlappingClips(clips)
    .slice(0, MAX_HIGHLIGHTS_PER_REPLAY)
    .map((clip, index) => ({
      ...getInheritedFields(replay),
      ...applySyncOffset(replay, clip.range),
      ...describePlays(clip.plays, game),
      // Firestore breaks ties in `createdAt` by ID, so the padded index keeps the clips in order.
      id: `${replay.id}-${String(index + 1).padStart(3, '0')}`,
      playIds: clip.plays.map(({id}) => id),
      isMarked: clip.isMarked,
      generatedRange: clip.range,
      hasCustomDetails: false,
      createdAt: replay.createdAt,
    }));
}

export interface HighlightCorrections {
  updatedHighlights: Highlight[];
  deletedHighlights: Highlight[];
}

/** What an undo, a deduction or a new credit after the broadcast changes in a game's generated highlights. */
export function getHighlightCorrections(
  highlights: readonly Highlight[],
  game: GameRecords,
): HighlightCorrections {
  const playById = new Map(
    listEffectiveEvents(game.scoreEvents).map(play => [play.id, play]),
  );
  const corrections: HighlightCorrections = {
    updatedHighlights: [],
    deletedHighlights: [],
  };
  for (const highlight of highlights.filter(
    ({hasCustomDetails}) => !hasCustomDetails,
  )) {
    const plays = highlight.playIds.flatMap(id => playById.get(id) ?? []);
    const {title, playerIds} = describePlays(plays, game);
    if (
      (plays.length === 0 && !highlight.isMarked) ||
      findDeclinedPlayer(playerIds, game.players)
    ) {
      corrections.deletedHighlights.push(highlight);
    } else if (
      title !== highlight.title ||
      playerIds.join() !== highlight.playerIds.join()
    ) {
      corrections.updatedHighlights.push({...highlight, title, playerIds});
    }
  }
  return corrections;
}
