import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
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
import {useScoreChangeError} from './useScoreChangeError';
import {useScorerPrompt} from './useScorerPrompt';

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
  const scorerPrompt = useScorerPrompt(plays);
  const errorText = useScoreChangeError(event.id, gameStateQuery.retryQuery);
  const teamSide = getTeamSide(event);
  useChangeAnnouncement(
    isLoaded ? formatGameState(t, matchup, gameState) : null,
  );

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
    } catch (error) {
      scoreChangeQueue.setError(event.id, error);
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
    scorerPrompt,
    errorText,
    dismissError: scoreChangeQueue.dismissErrors,
    submitChange,
    deductPoint,
    undoLastChange,
  };
}
