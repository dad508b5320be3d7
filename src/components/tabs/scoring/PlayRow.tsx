import isEqual from 'fast-deep-equal';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {isScoringPlay, type Play} from '../../../../domain/scoring/plays';
import {SPORT_RULES} from '../../../../domain/scoring/sports';
import type {Sport} from '../../../../domain/teams/models';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {
  formatPlayTitle,
  formatScore,
  type PlayTextContext,
} from '../../../i18n/scoringText';
import {joinDetails} from '../../../i18n/textFormat';
import {colors, radii, spacing, teamColors} from '../../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';
import {ACTION_ICONS} from './actionIcons';

interface PlayRowProps {
  play: Play;
  /** From `usePlayTextContext`. */
  textContext: PlayTextContext;
  /** Replaces the time of day, for example with an offset in a video. */
  timeLabel?: string;
  /** Names what a press does, in a chip. */
  actionLabel?: string;
  isSelected?: boolean;
  onPress?(play: Play): void;
}

function getPlayIcon({kind, actionType}: Play, sport: Sport) {
  if (kind === 'period') {
    return Timer;
  }
  return kind === 'final'
    ? Trophy
    : ACTION_ICONS[actionType ?? SPORT_RULES[sport].scoringAction];
}

/** Plays are derived again on each change, so a row compares its play by value. */
function arePropsEqual(
  {play: previousPlay, ...previousProps}: PlayRowProps,
  {play, ...props}: PlayRowProps,
) {
  return shallow(previousProps, props) && isEqual(previousPlay, play);
}

function PlayRowContent({
  play,
  textContext,
  timeLabel,
  actionLabel,
  isSelected,
  onPress,
}: PlayRowProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const Icon = getPlayIcon(play, textContext.sport);
  const teamColor = play.side && textContext.matchup[play.side].color;
  const isWithinPeriod = play.kind === 'score' || play.kind === 'action';
  const hasScore = play.kind === 'final' || isScoringPlay(play);
  return (
    <ListRow
      title={formatPlayTitle(t, play, textContext)}
      subtitle={joinDetails(
        isWithinPeriod && play.periodLabel,
        timeLabel ?? formatDate(play.createdAt, 'time'),
      )}
      isSelected={isSelected}
      onPress={onPress && (() => onPress(play))}
      leading={
        <View
          style={[
            styles.icon,
            teamColor && {backgroundColor: teamColors[teamColor]},
          ]}>
          <Icon size={16} color={colors.textPrimary} />
        </View>
      }
      trailing={
        <View style={styles.trailing}>
          {hasScore && (
            <Typography variant="numeral" size={22}>
              {formatScore(play)}
            </Typography>
          )}
          {actionLabel ? <Chip label={actionLabel} tone="info" /> : null}
        </View>
      }
    />
  );
}

export const PlayRow = memo(PlayRowContent, arePropsEqual);

const styles = StyleSheet.create({
  icon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryButton,
  },
  trailing: {alignItems: 'flex-end', gap: spacing.xs},
});
