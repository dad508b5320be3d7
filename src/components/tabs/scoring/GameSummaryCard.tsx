import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {getSideScores} from '../../../../domain/scoring/gameState';
import type {Matchup} from '../../../../domain/scoring/matchup';
import type {Side, SideScores} from '../../../../domain/scoring/models';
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
import {Crest} from '../../ui/Crest';
import {Gradient} from '../../ui/Gradient';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {GameButtons} from './GameButtons';
import {GameSummaryStatus} from './GameSummaryStatus';
import {ScoreNumber} from './ScoreNumber';

interface CompetitorColumnProps {
  matchup: Matchup;
  side: Side;
  isSmall: boolean;
}

function CompetitorColumn({matchup, side, isSmall}: CompetitorColumnProps) {
  const {t} = useTranslation();
  const {name, shortName, color} = matchup[side];
  const displayedName = isSmall ? shortName : name;
  const isOneWord = !displayedName.includes(' ');
  return (
    <View style={styles.competitor}>
      <Crest name={name} color={color} size={isSmall ? 48 : 64} />
      <Typography
        variant={isSmall ? 'bodyStrong' : 'heading'}
        align="center"
        numberOfLines={isOneWord ? 1 : 2}
        adjustsFontSizeToFit={isOneWord}
        style={styles.name}>
        {displayedName}
      </Typography>
      {!isSmall && (
        <Typography variant="secondary" color="textOnGradient">
          {t(`scoring.sides.${side}`)}
        </Typography>
      )}
    </View>
  );
}

function ScoreLine({scores, isSmall}: {scores: SideScores; isSmall: boolean}) {
  const baseSize = isSmall ? 56 : 80;
  const size =
    Math.max(scores.home, scores.away) > 9 ? baseSize * 0.75 : baseSize;
  return (
    <View style={styles.scoreLine}>
      <ScoreNumber score={scores.home} size={size} />
      <Typography
        variant="numeral"
        size={size}
        color="textSecondary"
        allowFontScaling={false}>
        –
      </Typography>
      <ScoreNumber score={scores.away} size={size} />
    </View>
  );
}

interface GameSummaryCardProps {
  event: TeamEvent;
  onPress?(): void;
}

/** A game's crests and score, with the Watch, Keep score and Go live buttons. */
export function GameSummaryCard({event, onPress}: GameSummaryCardProps) {
  const {t} = useTranslation();
  const {isCompact, isShort} = useLayout();
  const teamColor = useTeamColor();
  const matchup = useMatchup(event);
  const {liveGameState, result} = useVisibleScore(event);
  const scores = result
    ? convertToSideScores(result, getTeamSide(event))
    : liveGameState && getSideScores(liveGameState);
  const scoreText = scores && formatNamedScore(t, matchup, scores);
  useChangeAnnouncement(scoreText);
  if (event.type !== 'game') {
    return null;
  }

  const isSmall = isCompact || isShort;
  const accessibilityLabel = [
    scoreText ??
      t('scoring.matchup', {
        homeName: matchup.home.name,
        awayName: matchup.away.name,
      }),
    event.status !== 'scheduled' &&
      (liveGameState?.periodLabel ?? t(`scoring.${event.status}`)),
  ]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <CompetitorColumn matchup={matchup} side="home" isSmall={isSmall} />
      <View style={styles.center}>
        {scores ? (
          <ScoreLine key={event.id} scores={scores} isSmall={isSmall} />
        ) : (
          <Typography
            variant="numeral"
            size={isSmall ? 40 : 56}
            allowFontScaling={false}>
            {t('scoring.versus')}
          </Typography>
        )}
        <GameSummaryStatus
          event={event}
          liveGameState={liveGameState}
          result={result}
        />
      </View>
      <CompetitorColumn matchup={matchup} side="away" isSmall={isSmall} />
    </>
  );
  return (
    <Card style={[styles.card, isSmall && styles.smallCard]}>
      <Gradient color={teamColor} />
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={styles.matchup}>
          {content}
        </Touchable>
      ) : (
        <View
          accessible
          role="summary"
          aria-label={accessibilityLabel}
          style={styles.matchup}>
          {content}
        </View>
      )}
      <GameButtons event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, padding: spacing.xl},
  smallCard: {padding: spacing.lg},
  matchup: {flexDirection: 'row', gap: spacing.sm},
  competitor: {flex: 1, alignItems: 'center', paddingTop: spacing.xs},
  name: {alignSelf: 'stretch', marginTop: spacing.sm},
  center: {maxWidth: '50%', alignItems: 'center', gap: spacing.xs},
  scoreLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
