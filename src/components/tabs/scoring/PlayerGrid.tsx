import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {useLineup} from '../../../hooks/scoring/useLineup';
import {formatPlayerLabel} from '../../../i18n/scoringText';
import {colors, opacities, radii, spacing} from '../../../styles/tokens';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';

const TILE_HEIGHT = 56;

/** A tile with the gap under it. */
export const PLAYER_ROW_HEIGHT = TILE_HEIGHT + spacing.sm;

interface PlayerTileProps {
  player: Player;
  isSelected: boolean;
  isDisabled: boolean;
  /** Six columns with the number beside the name, rather than four with the number above it. */
  isWide?: boolean;
  onSelect(playerId: string): void;
}

function PlayerTileContent({
  player,
  isSelected,
  isDisabled,
  isWide,
  onSelect,
}: PlayerTileProps) {
  const {t} = useTranslation();
  const color = isSelected ? 'textInverse' : 'textPrimary';
  const hasNumber = player.number !== null;
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Touchable
        role="radio"
        aria-label={formatPlayerLabel(t, player)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(player.id)}
        style={[
          styles.tile,
          isWide && styles.wideTile,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}>
        {hasNumber && (
          <Typography variant="numeral" size={isWide ? 28 : 24} color={color}>
            {player.number}
          </Typography>
        )}
        <Typography
          variant={isWide ? 'body' : 'secondary'}
          color={color}
          align="center"
          numberOfLines={hasNumber ? 1 : 2}
          style={styles.name}>
          {hasNumber ? player.firstName : getPlayerName(player)}
        </Typography>
      </Touchable>
    </View>
  );
}

const PlayerTile = memo(PlayerTileContent);

interface PlayerGridProps extends Omit<
  PlayerTileProps,
  'player' | 'isSelected'
> {
  eventId: string;
  selectedPlayerId: string | null;
}

export function PlayerGrid({
  eventId,
  selectedPlayerId,
  ...tileProps
}: PlayerGridProps) {
  const {t} = useTranslation();
  const {lineup, isLoading} = useLineup(eventId);
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={TILE_HEIGHT} />
      </Skeleton>
    );
  }
  if (lineup.length === 0) {
    return (
      <Typography color="textSecondary">
        {t('scoring.scoreboard.noPlayers')}
      </Typography>
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('scoring.scoreboard.players')}
      style={styles.grid}>
      <FontScaleLimit>
        {lineup.map(player => (
          <PlayerTile
            key={player.id}
            player={player}
            isSelected={player.id === selectedPlayerId}
            {...tileProps}
          />
        ))}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '25%', padding: spacing.xs},
  wideCell: {width: '16.66%'},
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSelected,
  },
  wideTile: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  selected: {backgroundColor: colors.primaryButton},
  disabled: {opacity: opacities.disabled},
  name: {flexShrink: 1, maxWidth: '100%'},
});
