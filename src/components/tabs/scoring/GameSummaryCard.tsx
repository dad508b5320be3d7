import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getSideScores} from '../../../../domain/scoring/gameState';
import {convertToSideScores} from '../../../../domain/scoring/results';
import {getTeamSide} from '../../../../domain/scoring/sides';
import {useChangeAnnouncement} from '../../../hooks/scoring/useChangeAnnouncement';
import {useMatchup} from '../../../hooks/scoring/useMatchup';
import {useVisibleScore} from '../../../hooks/scoring/useVisibleScore';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {formatNamedScore} from '../../../i18n/scoringText';
import {spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Gradient} from '../../ui/Gradient';
import {Touchable} from '../../ui/Touchable';
import {GameButtons} from './GameButtons';
import {GameSummaryStatus} from './GameSummaryStatus';
import {MatchupRow} from './MatchupRow';

interface GameSummaryCardProps {
  event: TeamEvent;
  /** Uses the phone's size on a tablet too. */
  isSmall?: boolean;
  /** Replaces the Watch, Keep score and Go live buttons. */
  footer?: ReactNode;
  onPress?(): void;
}

/** A game's crests, score and status. A screen reader announces each change. */
export function GameSummaryCard({
  event,
  isSmall,
  footer = <GameButtons event={event} />,
  onPress,
}: GameSummaryCardProps) {
  const {t} = useTranslation();
  const {isCompact, isShort} = useLayout();
  const teamColor = useTeamColor();
  const matchup = useMatchup(event);
  const {liveGameState, result} = useVisibleScore(event);
  const scores = result
    ? convertToSideScores(result, getTeamSide(event))
    : liveGameState && getSideScores(liveGameState);
  const matchupText = scores
    ? formatNamedScore(t, matchup, scores)
    : t('scoring.matchup', {
        homeName: matchup.home.name,
        awayName: matchup.away.name,
      });
  const accessibilityLabel =
    event.status === 'scheduled'
      ? matchupText
      : `${matchupText}, ${liveGameState?.periodLabel ?? t(`scoring.${event.status}`)}`;
  const isScoreUnknown = event.status === 'live' && !scores;
  useChangeAnnouncement(isScoreUnknown ? null : accessibilityLabel);

  const isPhoneSize = isSmall || isCompact || isShort;
  const matchupRow = (
    <FontScaleLimit>
      <MatchupRow matchup={matchup} scores={scores} isSmall={isPhoneSize}>
        <GameSummaryStatus
          event={event}
          liveGameState={liveGameState}
          result={result}
        />
      </MatchupRow>
    </FontScaleLimit>
  );
  return (
    <Card style={[styles.card, isPhoneSize && styles.smallCard]}>
      <Gradient color={teamColor} />
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress}>
          {matchupRow}
        </Touchable>
      ) : (
        <View accessible role="summary" aria-label={accessibilityLabel}>
          {matchupRow}
        </View>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
  smallCard: {padding: spacing.lg},
});
