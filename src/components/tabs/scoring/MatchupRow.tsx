import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Matchup} from '../../../../domain/scoring/matchup';
import type {Side, SideScores} from '../../../../domain/scoring/models';
import {spacing} from '../../../styles/tokens';
import {Crest} from '../../ui/Crest';
import {Typography} from '../../ui/Typography';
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

interface MatchupRowProps {
  matchup: Matchup;
  /** `null` shows "VS". */
  scores: SideScores | null;
  isSmall: boolean;
  /** Shown under the score. */
  children: ReactNode;
}

/** The score between the home and away crests. */
export function MatchupRow({
  matchup,
  scores,
  isSmall,
  children,
}: MatchupRowProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <CompetitorColumn matchup={matchup} side="home" isSmall={isSmall} />
      <View style={styles.center}>
        {scores ? (
          <ScoreLine scores={scores} isSmall={isSmall} />
        ) : (
          <Typography
            variant="numeral"
            size={isSmall ? 40 : 56}
            allowFontScaling={false}>
            {t('scoring.versus')}
          </Typography>
        )}
        {children}
      </View>
      <CompetitorColumn matchup={matchup} side="away" isSmall={isSmall} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  competitor: {flex: 1, alignItems: 'center', paddingTop: spacing.xs},
  name: {alignSelf: 'stretch', marginTop: spacing.sm},
  center: {maxWidth: '50%', alignItems: 'center', gap: spacing.xs},
  scoreLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
