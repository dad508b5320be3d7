import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {usePlayerSummary} from '../../../hooks/roster/usePlayerSummary';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {PlayerAvatar} from './PlayerAvatar';
import {JerseyNumber, PlayerBadges} from './PlayerRow';

interface PlayerTileProps {
  player: Player;
  onPress(playerId: string): void;
}

/** A player in the grid of a tablet in portrait. */
export const PlayerTile = memo(function PlayerTileContent({
  player,
  onPress,
}: PlayerTileProps) {
  const teamColor = useTeamColor();
  const {subtitle, accessibilityLabel, ...badges} = usePlayerSummary(player);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress(player.id)}
      style={styles.cell}>
      <Card isPadded style={styles.card}>
        <Gradient color={teamColor} startOpacity={0.22} />
        <View style={styles.header}>
          <JerseyNumber number={player.number} />
          <View style={styles.badges}>
            <PlayerBadges {...badges} />
          </View>
        </View>
        <PlayerAvatar player={player} size={88} />
        <View>
          <Typography variant="heading" align="center" numberOfLines={2}>
            {getPlayerName(player)}
          </Typography>
          <Typography
            variant="secondary"
            color="textSecondary"
            align="center"
            numberOfLines={2}>
            {subtitle}
          </Typography>
        </View>
      </Card>
    </Touchable>
  );
});

/** Half of the gap between two tiles. */
export const TILE_MARGIN = spacing.md / 2;

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingHorizontal: TILE_MARGIN,
    paddingBottom: 2 * TILE_MARGIN,
  },
  card: {flexGrow: 1, alignItems: 'center', gap: spacing.sm},
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
