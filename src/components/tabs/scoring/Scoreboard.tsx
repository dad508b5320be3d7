import {StyleSheet} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {usePlayerSelection} from '../../../hooks/scoring/usePlayerSelection';
import {useScoreboard} from '../../../hooks/scoring/useScoreboard';
import {useLayout} from '../../../hooks/useLayout';
import {QueryBoundary} from '../../ui/QueryBoundary';
import {FooterButtons} from './FooterButtons';
import {PeriodBar} from './PeriodBar';
import {PeriodScoreTable} from './PeriodScoreTable';
import {PlayByPlay} from './PlayByPlay';
import {PlayerActionCard} from './PlayerActionCard';
import {PlayerTotalsTable} from './PlayerTotalsTable';
import {ScoreboardBanners} from './ScoreboardBanners';
import {ScoreboardHeader} from './ScoreboardHeader';
import {ScoreboardLayout} from './ScoreboardLayout';
import {ScoreboardSkeleton} from './ScoreboardSkeleton';
import {ScorePanels} from './ScorePanels';
import {ScorerSheet} from './ScorerSheet';

export function Scoreboard({event}: {event: TeamEvent}) {
  const {isCompact, isShort, width, height} = useLayout();
  const scoreboard = useScoreboard(event);
  const selection = usePlayerSelection();
  const {gameState, matchup, plays, playsQuery, scorerPrompt, isEditable} =
    scoreboard;
  const isPhone = isCompact || isShort;
  // A banner above the panels would move the score buttons, except where the panels shrink to fit.
  const hasFooter = isPhone || height > width;
  return (
    <>
      <ScoreboardHeader scoreboard={scoreboard} />
      {(!hasFooter || scoreboard.gameStateQuery.isLoading) && (
        <ScoreboardBanners scoreboard={scoreboard} isFullWidth />
      )}
      <QueryBoundary
        query={scoreboard.gameStateQuery}
        skeleton={<ScoreboardSkeleton />}>
        <ScoreboardLayout
          isFinal={gameState.isFinal}
          score={
            <>
              <PeriodBar scoreboard={scoreboard} />
              <ScorePanels scoreboard={scoreboard} />
            </>
          }
          players={
            gameState.isFinal ? (
              <>
                <PeriodScoreTable gameState={gameState} matchup={matchup} />
                <PlayerTotalsTable gameState={gameState} />
              </>
            ) : (
              <PlayerActionCard
                scoreboard={scoreboard}
                selection={selection}
                isPhone={isPhone}
              />
            )
          }
          plays={
            <PlayByPlay
              event={event}
              plays={plays}
              query={playsQuery}
              onCreditPlay={isEditable ? scorerPrompt.openPrompt : undefined}
              style={styles.plays}
            />
          }
          footer={
            hasFooter && (
              <>
                <ScoreboardBanners scoreboard={scoreboard} />
                {isPhone && !gameState.isFinal && (
                  <FooterButtons
                    scoreboard={scoreboard}
                    selection={selection}
                  />
                )}
              </>
            )
          }
        />
      </QueryBoundary>
      <ScorerSheet scoreboard={scoreboard} />
    </>
  );
}

const styles = StyleSheet.create({
  plays: {flexGrow: 1},
});
