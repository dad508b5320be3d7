import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Replay} from '../../../../domain/media/models';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {convertToSideScores} from '../../../../domain/scoring/results';
import {getTeamSide} from '../../../../domain/scoring/sides';
import {useTeam} from '../../../hooks/contexts';
import {useMatchup} from '../../../hooks/scoring/useMatchup';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {formatScore} from '../../../i18n/scoringText';
import {formatDuration} from '../../../i18n/textFormat';
import {colors, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Crest} from '../../ui/Crest';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {VIDEO_ASPECT_RATIO} from './videoSize';

interface ReplayThumbnailProps {
  replay: Replay;
  game: TeamEvent | null;
  isSmall?: boolean;
}

export function ReplayThumbnail({replay, game, isSmall}: ReplayThumbnailProps) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const teamColor = useTeamColor();
  const {home, away} = useMatchup(game ?? {opponent: null, isHome: null});
  const scores =
    team.features.scorekeeping &&
    game?.result &&
    convertToSideScores(game.result, getTeamSide(game));
  const scoreText = scores
    ? formatScore({homeScore: scores.home, awayScore: scores.away})
    : t('scoring.versus');
  const crestSize = isSmall ? 30 : 40;
  return (
    <Card aria-hidden style={[styles.thumbnail, {gap: crestSize / 4}]}>
      <Gradient color={teamColor} />
      <Crest name={home.name} color={home.color} size={crestSize} />
      <Typography
        variant="numeral"
        size={crestSize * (scoreText.length > 4 ? 0.8 : 1.1)}
        allowFontScaling={false}>
        {scoreText}
      </Typography>
      <Crest name={away.name} color={away.color} size={crestSize} />
      <View style={styles.badge}>
        <Play size={9} color={colors.textPrimary} fill={colors.textPrimary} />
        <Typography
          variant="secondaryStrong"
          size={isSmall ? 11 : 12}
          maxFontSizeMultiplier={1.3}>
          {replay.durationSec > 0
            ? formatDuration(replay.durationSec)
            : t(`common.platforms.${replay.platform}`)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.backdrop,
  },
});
