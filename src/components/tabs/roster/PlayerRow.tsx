import VideoOff from 'lucide-react-native/icons/video-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {usePlayerSummary} from '../../../hooks/roster/usePlayerSummary';
import {colors} from '../../../styles/tokens';
import {GroupedRow} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';
import {Typography} from '../../ui/Typography';
import {PlayerAvatar} from './PlayerAvatar';

export function JerseyNumber({number}: Pick<Player, 'number'>) {
  return (
    <Typography
      variant="numeral"
      align="center"
      allowFontScaling={false}
      color={number === null ? 'textSecondary' : 'textPrimary'}
      style={styles.number}>
      {number ?? '–'}
    </Typography>
  );
}

export function PlayerBadges({
  isOwnPlayer,
  hasFilmingNotice,
}: {
  isOwnPlayer: boolean;
  hasFilmingNotice: boolean;
}) {
  const {t} = useTranslation();
  return (
    <>
      {hasFilmingNotice && <VideoOff size={18} color={colors.warning} />}
      {isOwnPlayer && <Chip label={t('roster.yourPlayer')} tone="info" />}
    </>
  );
}

interface PlayerRowProps {
  player: Player;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress(playerId: string): void;
}

export const PlayerRow = memo(function PlayerRowContent({
  player,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: PlayerRowProps) {
  const {subtitle, accessibilityLabel, ...badges} = usePlayerSummary(player);
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={getPlayerName(player)}
        subtitle={subtitle}
        accessibilityLabel={accessibilityLabel}
        leading={
          <>
            <JerseyNumber number={player.number} />
            <PlayerAvatar player={player} size={44} />
          </>
        }
        trailing={<PlayerBadges {...badges} />}
        isSelected={isSelected}
        onPress={() => onPress(player.id)}
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  number: {minWidth: 28},
});
