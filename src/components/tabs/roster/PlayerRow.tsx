import VideoOff from 'lucide-react-native/icons/video-off';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {canActForPlayer, isStaff} from '../../../../domain/teams/permissions';
import {useTeam} from '../../../hooks/contexts';
import {joinDetails} from '../../../i18n/textFormat';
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
      color={number === null ? 'textSecondary' : 'textPrimary'}
      style={styles.number}>
      {number ?? '–'}
    </Typography>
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
  const {t} = useTranslation();
  const {membership} = useTeam();
  const {number, familyUserIds} = player;
  const isOwnPlayer = familyUserIds.includes(membership.userId);
  const hasFilmingNotice =
    player.isFilmingDeclined && canActForPlayer(membership, player);
  const subtitle = joinDetails(
    player.position,
    isStaff(membership) && familyUserIds.length === 0 && t('roster.noFamily'),
  );
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={getPlayerName(player)}
        subtitle={subtitle}
        accessibilityLabel={joinDetails(
          getPlayerName(player),
          number !== null && t('roster.numberLabel', {number}),
          subtitle,
          isOwnPlayer && t('roster.yourPlayer'),
          hasFilmingNotice && t('roster.filming.title'),
        )}
        leading={
          <>
            <JerseyNumber number={number} />
            <PlayerAvatar player={player} size={44} />
          </>
        }
        trailing={
          <>
            {hasFilmingNotice && <VideoOff size={18} color={colors.warning} />}
            {isOwnPlayer && <Chip label={t('roster.yourPlayer')} tone="info" />}
          </>
        }
        isSelected={isSelected}
        onPress={() => onPress(player.id)}
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  number: {minWidth: 28},
});
