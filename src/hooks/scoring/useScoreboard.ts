import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {hasErrorCode} from '../../../domain/common/errors';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {ScoreChange} from '../../../domain/scoring/contract';
import type {Side} from '../../../domain/scoring/models';
import {findDeductiblePlay, listPlays} from '../../../domain/scoring/plays';
import {reduceScoreChange} from '../../../domain/scoring/scoreChanges';
import {getTeamSide} from '../../../domain/scoring/sides';
import {formatGameState} from '../../i18n/scoringText';
import {createId} from '../../services/createId';
import {listPendingChanges} from '../../stores/scoring/scoreChangeQueue';
import {useRuntime, useServices, useSession, useTeam} from '../contexts';
import {useIsOnline} from '../useIsOnline';
import {useChangeAnnouncement} from './useChangeAnnouncement';
import {useMatchup} from './useMatchup';
import {useOptimisticGame} from './useOptimisticGame';

export type ScoreboardModel = ReturnType<typeof useScoreboard>;

/** The state and the commands of a scorekeeper's controls. A command shows its result at once. */
export function useScoreboard(event: TeamEvent) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {serverClock} = useRuntime();
  const {scoreChangeQueue, userId} = useSession();
  const {team} = useTeam();
  const isOnline = useIsOnline();
  const matchup = useMatchup(event);
  const {game, isLoaded, getLatestGame, gameStateQuery, playsQuery} =
    useOptimisticGame(event.id);
  const {gameState, scoreEvents} = game;
  const plays = useMemo(
    () => listPlays(scoreEvents, team),
    [scoreEvents, team],
  );
  const pendingCount = useStore(
    scoreChangeQueue,
    state => listPendingChanges(state, event.id).length,
  );
  const error = useStore(
    scoreChangeQueue,
    state => state.errorByEventId[event.id],
  );
  const teamSide = getTeamSide(event);

  const {isLoading, retryQuery: reloadGameState} = gameStateQuery;
  useChangeAnnouncement(
    isLoading ? null : formatGameState(t, matchup, gameState),
  );
  useEffect(() => {
    if (hasErrorCode(error, 'scoreConflict')) {
      reloadGameState();
    }
  }, [error, reloadGameState]);

  function submitChange(change: ScoreChange) {
    const latestGame = getLatestGame();
    const changeId = createId();
    const changedAt = serverClock.getTime();
    try {
      scoreChangeQueue.enqueueChange({
        update: reduceScoreChange(latestGame, change, {
          format: team,
          teamSide,
          changeId,
          userId,
          changedAt,
        }),
        request: {
          teamId: team.id,
          eventId: event.id,
          changeId,
          expectedVersion: latestGame.gameState.version,
          changedAt,
          change,
        },
      });
      haptics.playEffect(change.type === 'final' ? 'success' : 'impact');
    } catch (changeError) {
      scoreChangeQueue.setError(event.id, changeError);
    }
  }

  function deductPoint(side: Side) {
    const play = findDeductiblePlay(getLatestGame(), side, team);
    if (play) {
      submitChange({type: 'deduct', scoreEventId: play.id});
    }
  }

  function undoLastChange() {
    const {lastScoreEventId} = getLatestGame().gameState;
    if (lastScoreEventId) {
      submitChange({type: 'undo', scoreEventId: lastScoreEventId});
    }
  }

  return {
    event,
    matchup,
    teamSide,
    gameState,
    gameStateQuery,
    plays,
    playsQuery,
    lastScoreEvent: scoreEvents.find(
      ({id}) => id === gameState.lastScoreEventId,
    ),
    isEditable: isOnline && isLoaded && !gameState.isFinal,
    pendingCount,
    error,
    dismissError: scoreChangeQueue.dismissErrors,
    submitChange,
    deductPoint,
    undoLastChange,
  };
}
